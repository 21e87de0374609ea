import type { DriveFile } from '@/api/generated'
import { getUploadErrorMessage } from '@/features/uploads/upload-messages'
import type { QueuedUpload } from '@/features/uploads/upload-queue'

import type { ImportProgress } from './import-store'
import { getVaultErrorMessage } from './vault-error'
import { decryptMetadata, type FileMetadata } from './vault-keys'

export const PIN_LENGTH = 6

type StoredFile = Pick<DriveFile, 'id' | 'sizeBytes' | 'createdAt' | 'encryptedMetadata'>

export interface ReadableEntry {
  kind: 'readable'
  file: StoredFile
  metadata: FileMetadata
}

export type VaultEntry = ReadableEntry | { kind: 'unreadable'; file: StoredFile; message: string }

export type ImportStatus =
  | { stage: 'encrypting' | 'uploading'; fraction: number }
  | { stage: 'waitingForNetwork' | 'verifying' }
  | { stage: 'failed'; message: string; canRetry: boolean }

export interface ImportRow {
  kind: 'import'
  id: string
  metadata: FileMetadata
  status: ImportStatus
}

function decryptEntry(vaultKey: string, file: StoredFile): VaultEntry {
  try {
    const metadata = decryptMetadata(vaultKey, file.id, file.encryptedMetadata ?? '')
    return { kind: 'readable', file, metadata }
  } catch (error) {
    return { kind: 'unreadable', file, message: getVaultErrorMessage(error) }
  }
}

/** The returned function decrypts each file once, however many pages are added after it. */
export function createEntryDecryptor(vaultKey: string): (file: StoredFile) => VaultEntry {
  const entries = new WeakMap<StoredFile, VaultEntry>()
  return (file) => {
    const entry = entries.get(file) ?? decryptEntry(vaultKey, file)
    entries.set(file, entry)
    return entry
  }
}

export function getImportStatus(
  { errorMessage, isSourceDeleted, encryptedFraction = 0 }: ImportProgress,
  upload: QueuedUpload | undefined,
  isOnline: boolean,
): ImportStatus {
  if (errorMessage) return { stage: 'failed', message: errorMessage, canRetry: !isSourceDeleted }
  if (!upload) return { stage: 'encrypting', fraction: encryptedFraction }
  if (upload.state === 'failed') {
    return { stage: 'failed', message: getUploadErrorMessage(upload.errorCode), canRetry: true }
  }
  if (upload.state === 'done') return { stage: 'verifying' }
  if (!isOnline || upload.errorCode) return { stage: 'waitingForNetwork' }
  return { stage: 'uploading', fraction: upload.uploadedBytes / upload.sizeBytes }
}
