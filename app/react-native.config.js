const firebaseFiles = require('./native/firebaseFiles');

// Firebase's iOS build phases fail without a configuration file. A null platform turns autolinking off for it.
const platforms = {
  ...(!firebaseFiles.android && { android: null }),
  ...(!firebaseFiles.ios && { ios: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
