export const restartApp = () => window.location.assign('/');
