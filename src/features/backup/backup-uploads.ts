import { randomUUID } from 'expo-crypto'

import type { FileSource } from '@/api/generated'
import type { FileStorage } from '@/device/file-storage'
import type { LibraryAsset } from '@/device/photo-library'
import {
  enqueueUpload,
  listUploads,
  type QueuedUpload,
  removeUpload,
  type UploadTarget,
  waitForUpload,
} from '@/features/uploads/upload-queue'
import { throwIfAborted } from '@/lib/abort'

import { EXPORT_DIRECTORY, type HashedResource } from './asset-content'
import { checkHashes } from './backup-hashes'
import { JobInterruption, type JobKind } from './backup-job'
import type { BackedUpEntry } from './photo-index'
import { type StoreOptions, UploadFailure } from './photo-job'

const sources: Record<JobKind, FileSource> = {
  photos: 'backup_photo',
  contacts: 'backup_contact',
  messenger: 'messenger',
}

export function listJobUploads(
  kind: JobKind,
  uploads?: Record<string, QueuedUpload>,
): QueuedUpload[] {
  return listUploads('backup', uploads).filter(({ target }) => target.source === sources[kind])
}

export async function removeJobUploads(kind: JobKind): Promise<void> {
  await Promise.all(listJobUploads(kind).map(({ id }) => removeUpload(id)))
}

/** An abort leaves the upload in the queue, so that the next run continues it in mid-file. */
export function waitUntilFinished(id: string, signal: AbortSignal): Promise<QueuedUpload | null> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal)
    const rejectWait = (): void => reject(new Error(`the wait for upload id=${id} was aborted`))
    signal.addEventListener('abort', rejectWait)
    void waitForUpload(id)
      .then(resolve)
      .finally(() => signal.removeEventListener('abort', rejectWait))
  })
}

/** Resolves to the file's ID once the server has verified it. Its name determines its type. */
export async function uploadResource(
  files: FileStorage,
  { path, name, sha256 }: Omit<HashedResource, 'sizeBytes'>,
  target: UploadTarget,
  signal: AbortSignal,
): Promise<string> {
  throwIfAborted(signal)
  const earlierUpload = listUploads('backup').find(
    (upload) => upload.sha256 === sha256 && upload.target.source === target.source,
  )
  const id = earlierUpload?.id ?? randomUUID()
  // Any other path is the user's own file in the photo library, which the queue must never move.
  const ownsFile = path.startsWith(`${EXPORT_DIRECTORY}/`)
  await enqueueUpload(files, {
    id,
    owner: 'backup',
    path,
    ownsFile,
    name,
    mime: '',
    target,
    sha256,
  })
  const upload = await waitUntilFinished(id, signal)
  await removeUpload(id)
  if (upload?.state === 'done') return upload.fileId ?? id
  if (upload?.errorCode === 'storageFull') throw new JobInterruption('failed', 'storageFull')
  throw new UploadFailure(upload?.errorCode ?? 'unknown')
}

/** Uploads the resources that the drive lacks. */
export async function storePhotoResources(
  files: FileStorage,
  asset: LibraryAsset,
  resources: HashedResource[],
  { includesDeleted, signal }: StoreOptions,
): Promise<Pick<BackedUpEntry, 'isInVault'>> {
  const hashes = resources.map(({ sha256 }) => sha256)
  const { storedHashes, deletedHashes, excludedHashes } = await checkHashes(hashes, signal)
  const skippedHashes = [
    ...storedHashes,
    ...excludedHashes,
    ...(includesDeleted ? [] : deletedHashes),
  ]
  const target = { source: sources.photos, capturedAt: new Date(asset.capturedAtMs).toISOString() }
  for (const resource of resources.filter(({ sha256 }) => !skippedHashes.includes(sha256))) {
    await uploadResource(files, resource, target, signal)
  }
  return excludedHashes.length > 0 ? { isInVault: true } : {}
}
