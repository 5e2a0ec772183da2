/** Whether this page is shown in the phone app's WebView. */
export const isInWebView = () => 'ReactNativeWebView' in window;

/** Takes the phone app's sign-in code out of the address. A link in a browser must never change who is signed in. */
export function takeConsoleCode() {
  const code = isInWebView() && new URLSearchParams(window.location.hash.slice(1)).get('code');
  if (code) window.history.replaceState(null, '', window.location.pathname);
  return code;
}
