import { hexToBytes } from '@noble/hashes/utils.js'

import { type FileStorage, type LocalPath, USER_CACHE_DIRECTORY } from '@/device/file-storage'
import type { DeviceServices } from '@/device/services'
import { toSafeFileName } from '@/features/viewer/viewer-model'

import { openRemoteSource } from './byte-sources'
import { decryptFile } from './file-format'
import type { ReadableEntry } from './vault-model'
import { subscribeToLock } from './vault-session'

const DECRYPTED_DIRECTORY = `${USER_CACHE_DIRECTORY}/vault`

/** Deletes the decrypted copy of `fileId`, or every decrypted copy. */
export function deleteDecryptedFiles(files: FileStorage, fileId?: string): Promise<void> {
  return files.deletePath(fileId ? `${DECRYPTED_DIRECTORY}/${fileId}` : DECRYPTED_DIRECTORY)
}

/** Resolves to a copy that lasts until the vault locks. A repeat continues an interrupted one. */
export async function decryptToCache(
  { files, bulkCrypto }: DeviceServices,
  { file, metadata }: ReadableEntry,
  controller: AbortController,
  onProgress: (fraction: number) => void,
): Promise<LocalPath> {
  const path = `${DECRYPTED_DIRECTORY}/${file.id}/${toSafeFileName(metadata.name)}`
  // Stops before the screen unmounts, so that no chunk is written after the lock's clean-up.
  const unsubscribe = subscribeToLock(() => controller.abort())
  try {
    await decryptFile({
      crypto: bulkCrypto,
      key: hexToBytes(metadata.fileKey),
      source: openRemoteSource(file, controller.signal),
      outputOffset: (await files.getSize(path)) ?? 0,
      write: (bytes) => files.appendBytes(path, bytes),
      onProgress,
      signal: controller.signal,
    })
    return path
  } finally {
    unsubscribe()
  }
}
