import { useEffect, useImperativeHandle, useRef } from 'react';

const FILL = { flex: 1, width: '100%', border: 0 };

export function WebView({ ref, path, title, onMessage, onLoad }) {
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({ post: (text) => frame.current.contentWindow.postMessage(text) }));

  useEffect(() => {
    function handleMessage({ source, origin, data }) {
      if (source === frame.current?.contentWindow && origin === window.location.origin) onMessage?.(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frame} src={path} title={title} onLoad={onLoad} style={FILL} />;
}
