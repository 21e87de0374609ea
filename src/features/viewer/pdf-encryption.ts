import type { FileStorage, LocalPath } from '@/device/file-storage'

const WINDOW_BYTES = 4096

async function readAscii(
  files: Pick<FileStorage, 'readRange'>,
  path: LocalPath,
  offset: number,
): Promise<string> {
  return String.fromCharCode(...(await files.readRange(path, offset, WINDOW_BYTES)))
}

/**
 * Reports whether the PDF's trailer has an `Encrypt` entry. The trailer is at the end of the file,
 * at the start of a linearized file, or in the cross-reference stream that `startxref` points to.
 */
export async function isEncryptedPdf(
  files: Pick<FileStorage, 'getSize' | 'readRange'>,
  path: LocalPath,
): Promise<boolean> {
  const sizeBytes = (await files.getSize(path)) ?? 0
  const tail = await readAscii(files, path, Math.max(0, sizeBytes - WINDOW_BYTES))
  const xrefOffset = Number([...tail.matchAll(/startxref\s+(\d+)/g)].at(-1)?.[1] ?? 0)
  const head = await readAscii(files, path, 0)
  const xref = xrefOffset < sizeBytes ? await readAscii(files, path, xrefOffset) : ''
  return [head, xref, tail].some((text) => /\/Encrypt\b/.test(text))
}
