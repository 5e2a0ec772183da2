const firebaseFiles = require('./native/firebaseFiles');
const { version } = require('./package.json');

const NAVY = '#0033A0';
const APP_ID = process.env.HAWSER_APP_ID ?? 'app.hawser';
const CAMERA_REASON = 'Hawser uses the camera to photograph goods, damage and shipping documents.';
const PHOTOS_REASON = 'Hawser opens the photos that you choose, to attach them to requests, deliveries and tickets.';

// These plugins fail a build that has no Firebase configuration file.
const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // The Firebase SDK is a Swift package, and `pod install` rejects it with the default static linkage.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

// Expo's template and modules declare these. The system's photo and document pickers need no permission.
const UNUSED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];

module.exports = {
  name: 'Hawser',
  slug: 'hawser',
  scheme: 'hawser',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebaseFiles.ios },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    googleServicesFile: firebaseFiles.android,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY, lang: 'en' },
  plugins: [
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_REASON, photosPermission: PHOTOS_REASON, microphonePermission: false },
    ],
    ['./native/withAsyncStorageSize', { megabytes: 200 }],
    ...(firebaseFiles.android || firebaseFiles.ios ? FIREBASE_PLUGINS : []),
  ],
};
