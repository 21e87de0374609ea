import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { createHash } from 'react-native-quick-crypto'

import type { FileStorage, LocalPath } from '../file-storage'

const HASH_CHUNK_BYTES = 8 * 1024 * 1024

function getUri(path: LocalPath): string {
  const [root, ...segments] = path.split('/')
  if (root === 'documents') return Paths.join(Paths.document, ...segments)
  if (root === 'cache') return Paths.join(Paths.cache, ...segments)
  return path
}

function getFile(path: LocalPath): File {
  return new File(getUri(path))
}

function prepareTarget(path: LocalPath): File {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

/** Uses a file handle, because `File.slice` loads the whole file. */
function readRange(path: LocalPath, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const handle = getFile(path).open(FileMode.ReadOnly)
  try {
    handle.offset = offset
    return handle.readBytes(length)
  } finally {
    handle.close()
  }
}

function deletePath(path: LocalPath): void {
  const uri = getUri(path)
  const { exists, isDirectory } = Paths.info(uri)
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete()
}

async function computeSha256(path: LocalPath, signal?: AbortSignal): Promise<string> {
  const { exists, size: sizeBytes } = getFile(path)
  // A missing file reports a size of 0, and would get the hash of an empty one.
  if (!exists) throw new Error(`file path=${path} does not exist`)
  const hash = createHash('sha256')
  for (let offset = 0; offset < sizeBytes; offset += HASH_CHUNK_BYTES) {
    // Reading and hashing are synchronous, so yield to input events between chunks.
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve))
    if (signal?.aborted) throw new Error(`SHA-256 of path=${path} was aborted`)
    hash.update(readRange(path, offset, HASH_CHUNK_BYTES))
  }
  return hash.digest('hex')
}

export const nativeFileStorage: FileStorage = {
  getUri,
  computeSha256,
  getSize: async (path) => {
    const file = getFile(path)
    return file.exists ? file.size : null
  },
  readRange: async (path, offset, length) => readRange(path, offset, length),
  writeBytes: async (path, bytes) => {
    const file = getFile(path)
    file.create({ intermediates: true, overwrite: true })
    file.write(bytes)
  },
  appendBytes: async (path, bytes) => {
    const file = getFile(path)
    if (!file.exists) file.create({ intermediates: true })
    file.write(bytes, { append: true })
  },
  copyFile: async (sourcePath, targetPath) =>
    getFile(sourcePath).copy(prepareTarget(targetPath), { overwrite: true }),
  moveFile: async (sourcePath, targetPath) =>
    getFile(sourcePath).move(prepareTarget(targetPath), { overwrite: true }),
  deletePath: async (path) => deletePath(path),
  downloadFile: async ({ uri, headers }, targetPath, { signal, onProgress } = {}) => {
    // Android writes straight to the destination, so an interrupted download would look complete.
    const partialPath = `${targetPath}.partial`
    try {
      const file = await File.downloadFileAsync(uri, prepareTarget(partialPath), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      })
      await file.move(getFile(targetPath), { overwrite: true })
    } finally {
      deletePath(partialPath)
    }
  },
}
