import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { DriveFile } from '@/api/generated'
import type { PickedFile } from '@/device/file-pickers'
import { type FileStorage, type LocalPath, USER_DOCUMENTS_DIRECTORY } from '@/device/file-storage'
import { removeUpload, resumeUpload } from '@/features/uploads/upload-queue'
import { toSafeFileName } from '@/features/viewer/viewer-model'
import { createRecordStore } from '@/storage/record-store'

import { encryptMetadata, type FileMetadata, generateKey } from './vault-keys'
import { requireVaultSession } from './vault-session'

export const IMPORTS_DIRECTORY = `${USER_DOCUMENTS_DIRECTORY}/vault-imports`
const MAX_MIME_LENGTH = 255

/** A file on its way into the vault. The record is persisted, so it holds no name and no key. */
export interface VaultImport {
  /** Also the ID of the upload and of the vault file. */
  id: string
  vaultId: string
  encryptedMetadata: string
  createdAt: string
  /** The drive file to move. Without it, the source is a picker's copy in the import directory. */
  driveFileId?: string
  /** The SHA-256 of the ciphertext when it decrypted to the source. */
  verifiedSha256?: string
}

export interface ImportProgress {
  encryptedFraction?: number
  /** Set while the import waits for a retry. */
  errorMessage?: string
}

const { useRecords, putRecord, removeRecord } = createRecordStore<VaultImport>('vaultImports')

export const useImports = useRecords
export const useImportProgress = create<Record<string, ImportProgress>>(() => ({}))

export function getImportPaths(
  id: string,
): Record<'directory' | 'plaintext' | 'ciphertext', LocalPath> {
  const directory = `${IMPORTS_DIRECTORY}/${id}`
  return { directory, plaintext: `${directory}/plaintext`, ciphertext: `${directory}/ciphertext` }
}

function buildImport({ name, mime, sizeBytes }: Omit<FileMetadata, 'fileKey'>): VaultImport {
  const { vaultId, vaultKey } = requireVaultSession()
  const id = randomUUID()
  const encryptedMetadata = encryptMetadata(vaultKey, id, {
    name: toSafeFileName(name),
    mime: mime.slice(0, MAX_MIME_LENGTH),
    sizeBytes,
    fileKey: generateKey(),
  })
  return { id, vaultId, encryptedMetadata, createdAt: new Date().toISOString() }
}

/** Takes over the picker's copy under a path that does not contain its name. */
export async function importPickedFile(files: FileStorage, file: PickedFile): Promise<void> {
  const record = buildImport(file)
  await files.moveFile(file.path, getImportPaths(record.id).plaintext)
  await putRecord(record.id, record)
}

export async function importDriveFile(file: DriveFile): Promise<void> {
  const records = Object.values(useImports.getState())
  if (records.some(({ driveFileId }) => driveFileId === file.id)) return
  const record = { ...buildImport(file), driveFileId: file.id }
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
  await files.deletePath(getImportPaths(id).directory)
  await removeUpload(id)
}
