/**
 * Names a local file. A path in the app's own storage starts with `documents/` (kept) or `cache/`
 * (evictable) and stays valid across app updates, which move the iOS container. Any other value is
 * a system URI, such as a photo library asset.
 */
export type LocalPath = string

/** Everything under these two directories is deleted at sign-out. */
export const USER_DOCUMENTS_DIRECTORY = 'documents/user'
export const USER_CACHE_DIRECTORY = 'cache/user'

/** A URI with the request headers that authorise reading it. */
export interface ContentSource {
  uri: string
  headers?: Record<string, string>
}

export interface DownloadOptions {
  signal?: AbortSignal
  onProgress?: (receivedBytes: number) => void
}

/** Local files. Every write creates missing parent directories and replaces an existing file. */
export interface FileStorage {
  /** Returns the URI that images, players and other apps can open. Do not persist it. */
  getUri: (path: LocalPath) => string
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize: (path: LocalPath) => Promise<number | null>
  /** Reads at most `length` bytes at `offset`, without loading the rest of the file. */
  readRange: (path: LocalPath, offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>
  writeBytes: (path: LocalPath, bytes: Uint8Array) => Promise<void>
  /** Appends to the file, and creates it when it does not exist. */
  appendBytes: (path: LocalPath, bytes: Uint8Array) => Promise<void>
  copyFile: (sourcePath: LocalPath, targetPath: LocalPath) => Promise<void>
  moveFile: (sourcePath: LocalPath, targetPath: LocalPath) => Promise<void>
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath: (path: LocalPath) => Promise<void>
  /** Returns the lower-case hex SHA-256, computed in constant memory. Rejects for a missing file. */
  computeSha256: (path: LocalPath, signal?: AbortSignal) => Promise<string>
  /** Rejects on a non-2xx status or an abort, and then leaves no file at `targetPath`. */
  downloadFile: (
    source: ContentSource,
    targetPath: LocalPath,
    options?: DownloadOptions,
  ) => Promise<void>
}
