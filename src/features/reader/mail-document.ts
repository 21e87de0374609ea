import { z } from 'zod'

import type { Mail } from '@/api/generated'
import { type Colors, palettes } from '@/theme/tokens'

/**
 * The only script that the page runs. It scales wide content to fit, reports the resulting height,
 * and hands link taps to the app. It is a string because Hermes keeps no function source.
 */
const pageScript = `
const frame = document.getElementById('frame')
const sizer = frame.firstElementChild
const content = sizer.firstElementChild
const post = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message))

function fitContent() {
  const frameWidth = frame.offsetWidth
  if (frameWidth === 0) return
  content.style.width = frameWidth + 'px'
  const width = Math.max(frameWidth, content.scrollWidth)
  const scale = 'fit' in frame.dataset ? frameWidth / width : 1
  content.style.width = width + 'px'
  content.style.transform = 'scale(' + scale + ')'
  const height = Math.ceil(content.scrollHeight * scale)
  sizer.style.width = Math.floor(width * scale) + 'px'
  sizer.style.height = height + 'px'
  post({ type: 'layout', height, isWide: width > frameWidth * 1.1 })
}

// A view that gets its first size after the page has loaded fires no resize event.
new ResizeObserver(fitContent).observe(frame)
document.addEventListener('load', fitContent, true)
document.addEventListener('error', fitContent, true)
document.addEventListener('toggle', fitContent, true)
document.addEventListener('click', (event) => {
  const link = event.target.closest('a[href]')
  if (!link) return
  event.preventDefault()
  post({ type: 'link', url: link.getAttribute('href') })
})
fitContent()
`

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('layout'), height: z.number().nonnegative(), isWide: z.boolean() }),
  z.object({ type: z.literal('link'), url: z.string() }),
])

export type MailDocumentMessage = z.infer<typeof messageSchema>

export function parseMailDocumentMessage(data: string): MailDocumentMessage {
  return messageSchema.parse(JSON.parse(data))
}

function createStyleSheet(colors: Colors, fontScale: number): string {
  return `
html { background: ${colors.surface}; color: ${colors.textPrimary}; -webkit-text-size-adjust: 100% }
body { margin: 0; font: ${16 * fontScale}px/1.5 -apple-system, Roboto, 'Noto Sans CJK SC', sans-serif }
#frame { position: fixed; inset: 0; overflow: auto; scrollbar-width: none }
#frame > div { overflow: hidden }
#frame > div > div { display: flow-root; transform-origin: 0 0; overflow-wrap: break-word }
#frame > div > div > :first-child { margin-top: 0 }
#frame > div > div > :last-child { margin-bottom: 0 }
a { color: ${colors.accentMail}; overflow-wrap: anywhere }
img { max-width: 100%; object-fit: contain }
img[src^='data:'] { height: auto }
pre { white-space: pre-wrap }
blockquote { margin: 12px 0; padding-left: 12px; border-left: 2px solid ${colors.disabled}; color: ${colors.textSecondary} }`
}

interface MailDocumentOptions extends Pick<Mail, 'bodyHtml' | 'hasOwnColors'> {
  /** An unguessable value that the sender cannot know. */
  nonce: string
  areRemoteImagesAllowed?: boolean
  isDark?: boolean
  isActualSize?: boolean
  fontScale?: number
  /** Moves the content up by this many points, to show one tile of a screenshot. */
  offsetTop?: number
}

/** Wraps a sanitised body in a page whose policy admits no request and no script but `pageScript`. */
export function createMailDocument({
  bodyHtml,
  hasOwnColors,
  nonce,
  areRemoteImagesAllowed = false,
  isDark = false,
  isActualSize = false,
  fontScale = 1,
  offsetTop = 0,
}: MailDocumentOptions): string {
  const policy = [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
    "style-src 'unsafe-inline'",
    areRemoteImagesAllowed ? 'img-src data: https: http:' : 'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ')
  // A mail that sets colours was designed for a light page, and may be unreadable on a dark one.
  const colors = isDark && !hasOwnColors ? palettes.dark : palettes.light

  return `<!doctype html><html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${createStyleSheet(colors, fontScale)}</style>
<script nonce="${nonce}">addEventListener('DOMContentLoaded', () => {${pageScript}})</script>
</head><body><div id="frame" style="top: ${-offsetTop}px"${isActualSize ? '' : ' data-fit'}><div><div>${bodyHtml}</div></div></div></body></html>`
}
