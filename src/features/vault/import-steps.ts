import { hexToBytes } from '@noble/hashes/utils.js'

import { getErrorCode } from '@/api/api-error'
import { deleteFile, getFileDetails, getVaultStatus, purgeFiles } from '@/api/generated'
import { invalidateTopic, queryClient } from '@/api/query-client'
import { hasTopic } from '@/api/query-topics'
import type { DeviceServices } from '@/device/services'
import { toViewableFile } from '@/features/drive/drive-model'
import { enqueueUpload } from '@/features/uploads/upload-queue'
import { deleteLocalCopies } from '@/features/viewer/file-cache'
import { throwIfAborted } from '@/lib/abort'

import { openLocalSource, openRemoteSource } from './byte-sources'
import { decryptFile, encryptFile } from './file-format'
import {
  getImportPaths,
  removeImport,
  saveVerifiedSha256,
  useImportProgress,
  type VaultImport,
} from './import-store'
import { VaultError } from './vault-error'

interface EncryptionTask {
  record: VaultImport
  fileKey: string
  signal: AbortSignal
}

/** Decrypts the ciphertext again, and deletes it unless it is whole and has `expectedSha256`. */
async function verifyCiphertext(
  { files, bulkCrypto }: DeviceServices,
  { record, fileKey, signal }: EncryptionTask,
  expectedSha256: string | undefined,
): Promise<void> {
  const path = getImportPaths(record.id).ciphertext
  const hash = bulkCrypto.createSha256()
  try {
    await decryptFile({
      crypto: bulkCrypto,
      key: hexToBytes(fileKey),
      source: await openLocalSource(files, path),
      outputOffset: 0,
      write: hash.update,
      signal,
    })
    if (hash.digestHex() !== expectedSha256) {
      throw new VaultError('copyMismatch', `import id=${record.id} differs from its source`)
    }
  } catch (error) {
    if (!signal.aborted) await files.deletePath(path)
    throw error
  }
}

/** Continues the encryption where an earlier run stopped, and queues the verified ciphertext. */
export async function encryptImport(services: DeviceServices, task: EncryptionTask): Promise<void> {
  const { files, bulkCrypto } = services
  const { record, fileKey, signal } = task
  const { id, driveFileId, encryptedMetadata } = record
  const paths = getImportPaths(id)
  throwIfAborted(signal)
  const driveFile = driveFileId
    ? (await getFileDetails({ path: { id: driveFileId } })).data.file
    : null
  await encryptFile({
    crypto: bulkCrypto,
    key: hexToBytes(fileKey),
    source: driveFile
      ? openRemoteSource(driveFile, signal)
      : await openLocalSource(files, paths.plaintext),
    outputOffset: (await files.getSize(paths.ciphertext)) ?? 0,
    write: (bytes) => files.appendBytes(paths.ciphertext, bytes),
    onProgress: (encryptedFraction) => useImportProgress.setState({ [id]: { encryptedFraction } }),
    signal,
  })
  const sourceSha256 = driveFile
    ? driveFile.sha256
    : await files.computeSha256(paths.plaintext, signal)
  await verifyCiphertext(services, task, sourceSha256)
  const sha256 = await files.computeSha256(paths.ciphertext, signal)
  throwIfAborted(signal)
  await saveVerifiedSha256(record, sha256)
  throwIfAborted(signal)
  await enqueueUpload(files, {
    id,
    owner: 'vault',
    path: paths.ciphertext,
    ownsFile: true,
    name: id,
    mime: 'application/octet-stream',
    target: { area: 'vault', encryptedMetadata },
    sha256,
  })
  await files.deletePath(paths.directory)
}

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
  if (details) await deleteLocalCopies(files, toViewableFile(details.data.file))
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
