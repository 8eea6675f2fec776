import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { HtmlViewProps } from '../services';
import { buildHostPage, MEASURE_SCRIPT } from './hostPage';

/** Any URL outside this list would be opened by the WebView itself, without asking the handler. */
const ALL_ORIGINS = ['*'];
/** A taller native view exhausts graphics memory, so longer content scrolls inside it. */
const MAX_HEIGHT = 20_000;

export function SandboxedWebView({ html, label, onLinkPress }: HtmlViewProps): ReactElement {
  const [contentHeight, setContentHeight] = useState(1);
  const source = useMemo(() => ({ html: buildHostPage(html) }), [html]);
  const isScrollable = contentHeight > MAX_HEIGHT;

  function shouldStartLoad({ url, isTopFrame }: WebViewNavigation & { isTopFrame?: boolean }): boolean {
    if (url.startsWith('about:')) return true;
    // Only a tap navigates the top frame. Android does not report `isTopFrame`.
    if (isTopFrame !== false) onLinkPress(url);
    return false;
  }

  return (
    <View style={{ height: Math.min(contentHeight, MAX_HEIGHT) }}>
      <WebView
        aria-label={label}
        source={source}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={shouldStartLoad}
        injectedJavaScript={MEASURE_SCRIPT}
        onMessage={({ nativeEvent }) => setContentHeight(Number(nativeEvent.data) || 1)}
        scrollEnabled={isScrollable}
        nestedScrollEnabled={isScrollable}
        incognito
        domStorageEnabled={false}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        // The document already carries the app's text size.
        textZoom={100}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
