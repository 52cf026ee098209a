import { useEffect, useImperativeHandle, useRef } from 'react';
import type { WebPageViewProps } from '../../src/platform/views';

/** Gives the page the same message bridge as react-native-webview. */
export function IframePageView({
  ref,
  assetPath,
  accessibilityLabel,
  onMessage,
}: WebPageViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const onMessageRef = useRef(onMessage);
  useEffect(() => {
    onMessageRef.current = onMessage;
  });

  useImperativeHandle(ref, () => ({
    postMessage: message => frameRef.current?.contentWindow?.postMessage(message, location.origin),
  }));

  function injectBridge() {
    Object.assign(frameRef.current?.contentWindow ?? {}, {
      ReactNativeWebView: { postMessage: (message: string) => onMessageRef.current(message) },
    });
  }

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      src={`/bundled/${assetPath}`}
      onLoad={injectBridge}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
