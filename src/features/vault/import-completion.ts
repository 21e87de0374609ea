import { getErrorCode } from '@/api/api-error'
import { deleteFile, getFileDetails, getVaultStatus, purgeFiles } from '@/api/generated'
import { invalidateTopic, queryClient } from '@/api/query-client'
import { hasTopic } from '@/api/query-topics'
import type { DeviceServices } from '@/device/services'
import { excludeFileFromBackup } from '@/features/backup/backup-exclusion'
import { toViewableFile } from '@/features/drive/drive-model'
import { deleteLocalCopies } from '@/features/viewer/file-cache'

import { removeImport, type VaultImport } from './import-store'
import { VaultError } from './vault-error'

function ignoreNotFound(error: unknown): null {
  if (getErrorCode(error) !== 'notFound') throw error
  return null
}

/**
 * Deletes the vault file unless it is the verified ciphertext. The upload's own hash proves nothing:
 * a retry hashes the queued file again, which a power loss may have truncated.
 */
async function verifyServerCopy(record: VaultImport): Promise<void> {
  const { id, verifiedSha256, encryptedMetadata } = record
  const file = (await getFileDetails({ path: { id } }).catch(ignoreNotFound))?.data.file
  const isSameContent = verifiedSha256 !== undefined && file?.sha256 === verifiedSha256
  if (isSameContent && file?.encryptedMetadata === encryptedMetadata) return
  await deleteFile({ path: { id } }).catch(ignoreNotFound)
  throw new VaultError('copyMismatch', `vault file id=${id} lacks sha256=${verifiedSha256}`)
}

/** Deletes the file for good, with the downloads, thumbnails and cached listings that show it. */
async function purgeDriveFile({ files, media }: DeviceServices, id: string): Promise<void> {
  const details = await getFileDetails({ path: { id } }).catch(ignoreNotFound)
  if (details) {
    await excludeFileFromBackup(details.data.file)
    await deleteLocalCopies(files, toViewableFile(details.data.file))
  }
  await deleteFile({ path: { id } }).catch(ignoreNotFound)
  await purgeFiles({ body: { ids: [id] } }).catch(ignoreNotFound)
  await media.clearImageCache()
  queryClient.removeQueries({
    type: 'inactive',
    predicate: (query) =>
      hasTopic(query, 'files') && JSON.stringify(query.state.data ?? null).includes(id),
  })
}

/** Ends an uploaded import. It needs no key, so it also runs while the vault is locked. */
export async function finishImport(services: DeviceServices, record: VaultImport): Promise<void> {
  const { vault } = (await getVaultStatus()).data
  if (vault?.id !== record.vaultId) {
    // The vault was reset on another device, so no key can open this file.
    await deleteFile({ path: { id: record.id } }).catch(ignoreNotFound)
  } else {
    await verifyServerCopy(record)
    if (record.driveFileId) await purgeDriveFile(services, record.driveFileId)
  }
  await invalidateTopic('files')
  await removeImport(services.files, record.id)
}
