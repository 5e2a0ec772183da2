function openCrashlytics() {
  try {
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    return (error) => recordError(crashlytics, error);
  } catch {
    // A build without Firebase files has no native module, or no project for it.
    return () => {};
  }
}

// Opened at start, since Crashlytics then also reports the errors that nothing catches.
export const recordError = openCrashlytics();
