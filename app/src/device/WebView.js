import { useImperativeHandle, useRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import { serverUrl } from '../config';

// `originWhitelist` matches by prefix, so it would also admit `https://our-server.example.other-host.example`.
const isServerRequest = ({ url }) => url.startsWith(`${serverUrl}/`);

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
      onShouldStartLoadWithRequest={isServerRequest}
      accessibilityLabel={title}
      onMessage={({ nativeEvent }) => onMessage?.(nativeEvent.data)}
      onLoad={onLoad}
      onError={onError}
      // The system may end the page's process to free memory, which leaves a blank view.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      startInLoadingState
    />
  );
}
