const { existsSync } = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');

const NAVY = '#0033A0';
const APP_ID = process.env.HAWSER_APP_ID ?? 'app.hawser';
const CAMERA_REASON = 'Hawser uses the camera to photograph goods, damage and shipping documents.';
const PHOTOS_REASON = 'Hawser opens the photos that you choose, to attach them to requests, deliveries and tickets.';

const ifPresent = (file) => (existsSync(path.join(__dirname, file)) ? `./${file}` : undefined);
const androidFirebase = ifPresent('google-services.json');
const iosFirebase = ifPresent('GoogleService-Info.plist');
// These plugins fail a build that has no Firebase project behind it.
const firebasePlugins =
  androidFirebase || iosFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [];

module.exports = {
  name: 'Hawser',
  slug: 'hawser',
  scheme: 'hawser',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: iosFirebase },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    googleServicesFile: androidFirebase,
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY, lang: 'en' },
  plugins: [
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY }],
    ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_REASON, photosPermission: PHOTOS_REASON, microphonePermission: false },
    ],
    ...firebasePlugins,
  ],
};
