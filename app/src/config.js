import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 4000;

// In development the server runs on the machine that serves Metro.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
const address = process.env.EXPO_PUBLIC_SERVER_URL || `http://${metroHost}:${DEVELOPMENT_PORT}`;

export const serverUrl = new URL(address).origin;
