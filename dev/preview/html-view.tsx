import { type ReactElement, useEffectEvent, useLayoutEffect, useRef } from 'react'

import type { HtmlViewProps } from '@/device/html-view'

/** Precedes the document's policy, as the bridge that a native WebView injects does. */
const bridgeScript = `<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>`

export function PreviewHtmlView({ html, height, label, onMessage }: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null)
  const forwardMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data)
  })

  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>): void => forwardMessage(event)
    window.addEventListener('message', listener)
    return () => window.removeEventListener('message', listener)
  }, [])

  return (
    // A new document needs a new frame, or it would add an entry to the browser's history.
    <iframe
      key={html}
      ref={frameRef}
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${bridgeScript}`)}
      style={{ border: 0, height, width: '100%' }}
      title={label}
    />
  )
}
