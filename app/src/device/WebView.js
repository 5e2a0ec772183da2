import { useImperativeHandle, useRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import { serverUrl } from '../config';

/**
 * A page of our own server; other addresses open in the browser. `ref.current.post(text)` raises a `message` event on
 * the page's window, and the page answers with `(window.ReactNativeWebView ?? window.parent).postMessage(text)`.
 */
export function WebView({ ref, path, title, onMessage, onLoad, onError }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => ({
    // The WebView's own postMessage goes to the window on iOS and to the document on Android.
    post: (text) => view.current.injectJavaScript(`window.postMessage(${JSON.stringify(text)}); true;`),
  }));

  return (
    <NativeWebView
      ref={view}
      source={{ uri: serverUrl + path }}
      originWhitelist={[serverUrl]}
      accessibilityLabel={title}
      onMessage={({ nativeEvent }) => onMessage?.(nativeEvent.data)}
      onLoad={onLoad}
      onError={onError}
      startInLoadingState
    />
  );
}
