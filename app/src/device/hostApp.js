// Only the web build can run inside the phone app.
export const isInWebView = () => false;

export const takeConsoleCode = () => null;
