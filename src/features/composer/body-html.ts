import { escapeHtml } from '@/lib/escape-html'

// The editor writes each line as a paragraph. Mail clients put a margin around a paragraph, so a
// mail's body holds each line in a div, which they show as the sender saw it.

export function toEditorHtml(bodyHtml: string): string {
  return bodyHtml === '' ? '' : `<html>${bodyHtml.replace(/<(\/?)div\b/g, '<$1p')}</html>`
}

export function fromEditorHtml(editorHtml: string): string {
  return editorHtml
    .replace(/<\/?html>|\n/g, '')
    .replaceAll('<p></p>', '<br>')
    .replace(/<(\/?)p\b/g, '<$1div')
}

export function convertTextToHtml(text: string): string {
  if (text.trim() === '') return ''
  return text
    .trim()
    .split(/\r?\n/)
    .map((line) => (line.trim() === '' ? '<br>' : `<div>${escapeHtml(line)}</div>`))
    .join('')
}

/** Returns the characters of `html` without its tags and white space. */
export function removeMarkup(html: string): string {
  return html.replace(/<[^>]*>|&nbsp;|\s/g, '')
}

export function hasText(bodyHtml: string): boolean {
  return removeMarkup(bodyHtml) !== ''
}

/** Returns the body above its signature, and whether it still ends with that signature. */
function splitSignature(bodyHtml: string, signature: string): [string, boolean] {
  const signatureHtml = convertTextToHtml(signature)
  const isSigned = bodyHtml.endsWith(signatureHtml)
  const unsignedHtml = isSigned
    ? bodyHtml.slice(0, bodyHtml.length - signatureHtml.length)
    : bodyHtml
  return [unsignedHtml.replace(/(<br>)+$/, ''), isSigned]
}

export function appendSignature(bodyHtml: string, signature: string): string {
  const signatureHtml = convertTextToHtml(signature)
  return signatureHtml === '' ? bodyHtml : `${bodyHtml || '<br>'}<br>${signatureHtml}`
}

/** Swaps the signature, unless the user has edited or removed the old one. */
export function replaceSignature(
  bodyHtml: string,
  oldSignature: string,
  newSignature: string,
): string {
  const [unsignedHtml, isSigned] = splitSignature(bodyHtml, oldSignature)
  return isSigned ? appendSignature(unsignedHtml, newSignature) : bodyHtml
}

/** Adds plain text after what the user wrote, and above the signature. */
export function appendText(bodyHtml: string, text: string, signature: string): string {
  const [unsignedHtml, isSigned] = splitSignature(bodyHtml, signature)
  const extendedHtml =
    (hasText(unsignedHtml) ? `${unsignedHtml}<br>` : '') + convertTextToHtml(text)
  return isSigned ? appendSignature(extendedHtml, signature) : extendedHtml
}

/** Returns the URL that typed text means, or null if it is not a web or mail link. */
export function normalizeLinkUrl(text: string): string | null {
  if (/^(https?:\/\/|mailto:)\S+$/i.test(text)) return text
  if (/^[^\s@/:]+@[^\s@/]+\.[^\s@/]+$/.test(text)) return `mailto:${text}`
  return /^[^\s/:]+\.[^\s/]+(\/\S*)?$/.test(text) ? `https://${text}` : null
}
