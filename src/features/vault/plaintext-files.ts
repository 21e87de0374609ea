/** Every place where the vault puts plaintext. The cache is left out of the system's backups. */
import { hexToBytes } from '@noble/hashes/utils.js'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'

import { type FileStorage, type LocalPath, USER_CACHE_DIRECTORY } from '@/device/file-storage'
import type { DeviceServices } from '@/device/services'
import type { SharedFile } from '@/device/share-sheet'
import { toSafeFileName } from '@/features/viewer/viewer-model'

import { openRemoteSource } from './byte-sources'
import { decryptFile } from './file-format'
import type { ReadableEntry } from './vault-model'
import { requireVaultSession, runWithSystemUi, subscribeToLock } from './vault-session'

const DECRYPTED_DIRECTORY = `${USER_CACHE_DIRECTORY}/vault/decrypted`
const PICKED_DIRECTORY = `${USER_CACHE_DIRECTORY}/vault/picked`
const EXPORTED_DIRECTORY = `${USER_CACHE_DIRECTORY}/vault/exported`

let openExportCount = 0

export function getPickedCopyPath(importId: string): LocalPath {
  return `${PICKED_DIRECTORY}/${importId}`
}

export function deleteDecryptedCopy(files: FileStorage, fileId: string): Promise<void> {
  return files.deletePath(`${DECRYPTED_DIRECTORY}/${fileId}`)
}

export async function deletePlaintextFiles(files: FileStorage): Promise<void> {
  const directories = [DECRYPTED_DIRECTORY, PICKED_DIRECTORY]
  // On Android the export itself causes the lock, before the receiving app has read the file.
  const isExportBeingRead = Platform.OS === 'android' && openExportCount > 0
  if (!isExportBeingRead) directories.push(EXPORTED_DIRECTORY)
  await Promise.all(directories.map((directory) => files.deletePath(directory)))
}

/** Passes `openUi` a separate copy of `file`, so that a lock can delete the decrypted ones at once. */
export async function exportCopy(
  files: FileStorage,
  file: SharedFile,
  openUi: (copy: SharedFile) => Promise<void>,
): Promise<void> {
  const path = `${EXPORTED_DIRECTORY}/${randomUUID()}/${file.path.split('/').at(-1)}`
  try {
    await files.copyFile(file.path, path)
    requireVaultSession()
  } catch (error) {
    await files.deletePath(path)
    throw error
  }
  openExportCount += 1
  try {
    await runWithSystemUi(() => openUi({ ...file, path }))
  } finally {
    openExportCount -= 1
  }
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
