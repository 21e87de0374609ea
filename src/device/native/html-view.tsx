import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'

import type { HtmlViewProps } from '../html-view'

/** Shows one document with no storage, file access or navigation. */
export function NativeHtmlView({ html, height, label, onMessage }: HtmlViewProps): ReactElement {
  // The system may end the web process of a background app, and only a new view starts another.
  const [restartCount, setRestartCount] = useState(0)
  const restartView = (): void => setRestartCount(restartCount + 1)
  return (
    <View style={{ height }}>
      <WebView
        accessibilityLabel={label}
        allowFileAccess={false}
        allowsLinkPreview={false}
        automaticallyAdjustContentInsets={false}
        dataDetectorTypes="none"
        domStorageEnabled={false}
        incognito
        key={restartCount}
        onContentProcessDidTerminate={restartView}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onRenderProcessGone={restartView}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        // The library opens any URL outside this list in another app, without asking.
        originWhitelist={['*']}
        scrollEnabled={false}
        setBuiltInZoomControls={false}
        source={{ html }}
        style={styles.webView}
        textZoom={100}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
})
