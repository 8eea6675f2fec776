import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../services';
import { buildHostPage, MEASURE_SCRIPT } from './hostPage';

/** Any URL outside this list would be opened by the WebView itself, without asking the handler. */
const ALL_ORIGINS = ['*'];
/** A taller native view exhausts graphics memory, so longer content scrolls inside it. */
const MAX_HEIGHT = 20_000;
/** The system can end the WebView's process, which leaves it blank. So can a document, at each load. */
const MAX_RESTART_COUNT = 3;

export function SandboxedWebView({ html, label, onLinkPress }: HtmlViewProps): ReactElement {
  const [contentHeight, setContentHeight] = useState(1);
  const [restartCount, setRestartCount] = useState(0);
  const source = useMemo(() => ({ html: buildHostPage(html) }), [html]);
  const isScrollable = contentHeight > MAX_HEIGHT;

  function restartProcess(): void {
    setRestartCount((count) => Math.min(count + 1, MAX_RESTART_COUNT));
  }

  return (
    <View style={{ height: Math.min(contentHeight, MAX_HEIGHT) }}>
      <WebView
        key={restartCount}
        aria-label={label}
        source={source}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:')}
        // Android allows a navigation that JavaScript has not refused within 250 ms. A new window never loads.
        onOpenWindow={({ nativeEvent }) => onLinkPress(nativeEvent.targetUrl)}
        onContentProcessDidTerminate={restartProcess}
        onRenderProcessGone={restartProcess}
        injectedJavaScript={MEASURE_SCRIPT}
        onMessage={({ nativeEvent }) => setContentHeight(Number(nativeEvent.data) || 1)}
        scrollEnabled={isScrollable}
        nestedScrollEnabled={isScrollable}
        incognito
        thirdPartyCookiesEnabled={false}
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
