import type { LocalPath } from '@/device/file-storage'

interface FileDescription {
  name: string
  mime: string
  sizeBytes: number
}

export interface RemoteFile extends FileDescription {
  /** The API path of the content, which must never change: downloads are cached under it. */
  apiPath: string
  /** The API path of a JPEG of an image whose own format not every device can decode. */
  previewApiPath?: string
}

export type ViewableFile = RemoteFile | (FileDescription & { localPath: LocalPath })

export type ViewerKind = 'image' | 'video' | 'audio' | 'pdf' | 'text' | 'other'

export const MAX_TEXT_BYTES = 2 * 1024 * 1024
const MAX_LINE_LENGTH = 2000
// File systems allow 255 bytes, and a download in progress adds a suffix.
const MAX_NAME_BYTES = 200

/** Extensions cover senders that declare `application/octet-stream`. */
const kindPatterns: { kind: ViewerKind; mime: RegExp; extension: RegExp }[] = [
  { kind: 'image', mime: /^image\/(?!svg)/, extension: /\.(jpe?g|png|gif|heic|webp)$/i },
  { kind: 'video', mime: /^video\//, extension: /\.(mp4|m4v|mov)$/i },
  { kind: 'audio', mime: /^audio\//, extension: /\.(mp3|m4a|wav|aac|flac)$/i },
  { kind: 'pdf', mime: /^application\/pdf/, extension: /\.pdf$/i },
  { kind: 'text', mime: /^text\/|^application\/(json|xml)/, extension: /\.(txt|md|csv|log)$/i },
]

export function getViewerKind({ name, mime, sizeBytes }: FileDescription): ViewerKind {
  const match =
    kindPatterns.find((pattern) => pattern.mime.test(mime.toLowerCase())) ??
    kindPatterns.find((pattern) => pattern.extension.test(name))
  if (!match || (match.kind === 'text' && sizeBytes > MAX_TEXT_BYTES)) return 'other'
  return match.kind
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length
}

/** Returns `name` as a single path segment that any file system accepts, with its extension. */
export function toSafeFileName(name: string): string {
  const cleanName = name.replace(/[\p{Cc}\p{Bidi_Control}/\\:*?"<>|]/gu, '_').replace(/^\.+/, '_')
  const extension = /\.\w{1,10}$/.exec(cleanName)?.[0] ?? ''
  let stem = ''
  for (const character of cleanName.slice(0, cleanName.length - extension.length)) {
    if (countUtf8Bytes(stem + character + extension) > MAX_NAME_BYTES) break
    stem += character
  }
  return (stem.trim() || '_') + extension
}

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  return Array.from({ length: Math.floor(bytes.length / 2) - 1 }, (_, index) =>
    String.fromCharCode(view.getUint16((index + 1) * 2, isLittleEndian)),
  ).join('')
}

/**
 * Decodes UTF-8, or UTF-16 with a byte order mark, into lines short enough to lay out. Throws for
 * any other encoding, which would show as wrong characters.
 */
export function decodeTextLines(bytes: Uint8Array): string[] {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe
  const isBigEndian = bytes[0] === 0xfe && bytes[1] === 0xff
  const text =
    isLittleEndian || isBigEndian
      ? decodeUtf16(bytes, isLittleEndian)
      : new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  const chunkPattern = new RegExp(`[^]{1,${MAX_LINE_LENGTH}}`, 'gu')
  return text.split(/\r\n|\r|\n/).flatMap((line) => line.match(chunkPattern) ?? [''])
}
