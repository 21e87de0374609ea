export interface HtmlViewProps {
  /** A complete document. It calls `window.ReactNativeWebView.postMessage` to reach `onMessage`. */
  html: string
  height: number
  label: string
  onMessage: (data: string) => void
}
