import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { DriveFile } from '@/api/generated'
import { type FileStorage, type LocalPath, USER_DOCUMENTS_DIRECTORY } from '@/device/file-storage'
import { removeUpload, resumeUpload } from '@/features/uploads/upload-queue'
import { toSafeFileName } from '@/features/viewer/viewer-model'
import { createRecordStore } from '@/storage/record-store'

import { getPickedCopyPath } from './plaintext-files'
import { encryptMetadata, type FileMetadata, generateKey } from './vault-keys'
import { requireVaultSession } from './vault-session'

const IMPORTS_DIRECTORY = `${USER_DOCUMENTS_DIRECTORY}/vault-imports`
const MAX_MIME_LENGTH = 255

/** A file on its way into the vault. The record is persisted, so it holds no name and no key. */
export interface VaultImport {
  /** Also the ID of the upload and of the vault file. */
  id: string
  vaultId: string
  encryptedMetadata: string
  createdAt: string
  /** The drive file to move. Without it, the source is a picker's copy, which lasts until a lock. */
  driveFileId?: string
  /** The SHA-256 of the ciphertext when it decrypted to the source. */
  verifiedSha256?: string
}

type SourceDescription = Omit<FileMetadata, 'fileKey'>

export interface ImportProgress {
  encryptedFraction?: number
  /** Set while the import waits for a retry. */
  errorMessage?: string
  /** The error is that the picked copy is gone, so no retry can succeed. */
  isSourceDeleted?: boolean
}

const { useRecords, putRecord, removeRecord } = createRecordStore<VaultImport>('vaultImports')

export const useImports = useRecords
export const useImportProgress = create<Record<string, ImportProgress>>(() => ({}))

export function getCiphertextPath(id: string): LocalPath {
  return `${IMPORTS_DIRECTORY}/${id}`
}

function buildImport(id: string, { name, mime, sizeBytes }: SourceDescription): VaultImport {
  const { vaultId, vaultKey } = requireVaultSession()
  const encryptedMetadata = encryptMetadata(vaultKey, id, {
    name: toSafeFileName(name),
    mime: mime.slice(0, MAX_MIME_LENGTH),
    sizeBytes,
    fileKey: generateKey(),
  })
  return { id, vaultId, encryptedMetadata, createdAt: new Date().toISOString() }
}

/** Expects the picker's copy at `getPickedCopyPath(id)`. */
export function importPickedFile(id: string, file: SourceDescription): Promise<void> {
  return putRecord(id, buildImport(id, file))
}

export async function importDriveFile(file: DriveFile): Promise<void> {
  const records = Object.values(useImports.getState())
  if (records.some(({ driveFileId }) => driveFileId === file.id)) return
  const record = { ...buildImport(randomUUID(), file), driveFileId: file.id }
  await putRecord(record.id, record)
}

export function saveVerifiedSha256(record: VaultImport, verifiedSha256: string): Promise<void> {
  return putRecord(record.id, { ...record, verifiedSha256 })
}

export function retryImport(id: string): void {
  useImportProgress.setState({ [id]: {} })
  void resumeUpload(id)
}

/** Cancels an import, or forgets a finished one. A drive file stays where it is. */
export async function removeImport(files: FileStorage, id: string): Promise<void> {
  await removeRecord(id)
  await files.deletePath(getPickedCopyPath(id))
  await files.deletePath(getCiphertextPath(id))
  await removeUpload(id)
}
