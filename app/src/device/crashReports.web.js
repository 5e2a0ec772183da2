// Crashlytics has no web client.
export const recordError = (error) => console.warn(error);
