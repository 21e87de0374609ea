import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'

import type { ContentSource, FileStorage, LocalPath } from '@/device/file-storage'

import { standInNetwork } from './network'

/** The simulated phone's files. They outlive a restart of the app in a test, but not a page load. */
export const storedFiles = new Map<LocalPath, Uint8Array<ArrayBuffer>>()

export function readStoredFile(path: LocalPath): Uint8Array<ArrayBuffer> {
  const bytes = storedFiles.get(path)
  if (!bytes) throw new Error(`file path=${path} does not exist`)
  return bytes
}

export async function fetchContent(
  { uri, headers }: ContentSource,
  signal?: AbortSignal,
): Promise<Response> {
  const response = await standInNetwork.fetch(uri, { headers, signal })
  if (!response.ok) throw new Error(`download of uri=${uri} has status ${response.status}`)
  return response
}

export const standInFileStorage: FileStorage = {
  getUri: (path) => `memory:///${path}`,
  getSize: async (path) => storedFiles.get(path)?.length ?? null,
  readRange: async (path, offset, length) => readStoredFile(path).slice(offset, offset + length),
  writeBytes: async (path, bytes) => void storedFiles.set(path, new Uint8Array(bytes)),
  appendBytes: async (path, bytes) => {
    const content = concatBytes(storedFiles.get(path) ?? new Uint8Array(), bytes)
    storedFiles.set(path, new Uint8Array(content))
  },
  copyFile: async (sourcePath, targetPath) =>
    void storedFiles.set(targetPath, readStoredFile(sourcePath)),
  moveFile: async (sourcePath, targetPath) => {
    const bytes = readStoredFile(sourcePath)
    storedFiles.delete(sourcePath)
    storedFiles.set(targetPath, bytes)
  },
  deletePath: async (path) => {
    for (const storedPath of storedFiles.keys()) {
      if (storedPath === path || storedPath.startsWith(`${path}/`)) storedFiles.delete(storedPath)
    }
  },
  computeSha256: async (path) => bytesToHex(sha256(readStoredFile(path))),
  downloadFile: async (source, targetPath, { signal, onProgress } = {}) => {
    const response = await fetchContent(source, signal)
    const bytes = new Uint8Array(await response.arrayBuffer())
    storedFiles.set(targetPath, bytes)
    onProgress?.(bytes.length)
  },
}
