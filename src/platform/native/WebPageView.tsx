import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageViewProps } from '../views';
import { getAssetPageUri } from './bundledAssets';
import { getParentDirectory } from './fileUris';

/** Every other link opens in the system browser. */
const ALLOWED_ORIGINS = ['file://*'];

export function WebPageView({
  ref,
  assetPath,
  accessibilityLabel,
  onMessage,
  onTerminated,
}: WebPageViewProps) {
  const webViewRef = useRef<WebView>(null);
  const uri = getAssetPageUri(assetPath);

  useImperativeHandle(
    ref,
    () => ({ postMessage: message => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      style={styles.page}
      originWhitelist={ALLOWED_ORIGINS}
      allowingReadAccessToURL={`${getParentDirectory(uri)}/`}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // Android would apply the system font scale to text in pins of a fixed size.
      textZoom={100}
      allowsLinkPreview={false}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onTerminated()}
      onRenderProcessGone={() => onTerminated()}
    />
  );
}

const styles = StyleSheet.create({
  // The default white would flash until the page has painted.
  page: { backgroundColor: 'transparent' },
});
