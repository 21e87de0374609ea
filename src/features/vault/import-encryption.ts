import { hexToBytes } from '@noble/hashes/utils.js'

import { getFileDetails } from '@/api/generated'
import type { FileStorage } from '@/device/file-storage'
import type { DeviceServices } from '@/device/services'
import { enqueueUpload } from '@/features/uploads/upload-queue'
import { throwIfAborted } from '@/lib/abort'

import { openLocalSource, openRemoteSource } from './byte-sources'
import { type ByteSource, decryptFile, encryptFile } from './file-format'
import {
  getCiphertextPath,
  saveVerifiedSha256,
  useImportProgress,
  type VaultImport,
} from './import-store'
import { getPickedCopyPath } from './plaintext-files'
import { VaultError } from './vault-error'
import { recordActivity } from './vault-session'

interface EncryptionTask {
  record: VaultImport
  fileKey: string
  signal: AbortSignal
}

interface ImportSource extends ByteSource {
  getSha256: () => Promise<string | undefined>
}

async function openDriveFile(id: string, signal: AbortSignal): Promise<ImportSource> {
  const { file } = (await getFileDetails({ path: { id } })).data
  return { ...openRemoteSource(file, signal), getSha256: async () => file.sha256 }
}

async function openPickedCopy(
  files: FileStorage,
  id: string,
  signal: AbortSignal,
): Promise<ImportSource> {
  const path = getPickedCopyPath(id)
  if ((await files.getSize(path)) === null) {
    await files.deletePath(getCiphertextPath(id))
    throw new VaultError('sourceDeleted', `picked copy path=${path} does not exist`)
  }
  return {
    ...(await openLocalSource(files, path)),
    getSha256: () => files.computeSha256(path, signal),
  }
}

/** Decrypts the ciphertext again, and deletes it unless it is whole and has `expectedSha256`. */
async function verifyCiphertext(
  { files, bulkCrypto }: DeviceServices,
  { record, fileKey, signal }: EncryptionTask,
  expectedSha256: string | undefined,
): Promise<void> {
  const path = getCiphertextPath(record.id)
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
  const path = getCiphertextPath(id)
  throwIfAborted(signal)
  const source = driveFileId
    ? await openDriveFile(driveFileId, signal)
    : await openPickedCopy(files, id, signal)
  await encryptFile({
    crypto: bulkCrypto,
    key: hexToBytes(fileKey),
    source,
    outputOffset: (await files.getSize(path)) ?? 0,
    write: (bytes) => files.appendBytes(path, bytes),
    onProgress: (encryptedFraction) => {
      // The inactivity lock would delete the picked copy.
      if (!driveFileId) recordActivity()
      useImportProgress.setState({ [id]: { encryptedFraction } })
    },
    signal,
  })
  await verifyCiphertext(services, task, await source.getSha256())
  const sha256 = await files.computeSha256(path, signal)
  throwIfAborted(signal)
  await saveVerifiedSha256(record, sha256)
  throwIfAborted(signal)
  await enqueueUpload(files, {
    id,
    owner: 'vault',
    path,
    ownsFile: true,
    name: id,
    mime: 'application/octet-stream',
    target: { area: 'vault', encryptedMetadata },
    sha256,
  })
  await files.deletePath(getPickedCopyPath(id))
}
