import { create } from 'zustand'

import type { NewUpload } from '@/api/generated'
import { type FileStorage, type LocalPath, USER_DOCUMENTS_DIRECTORY } from '@/device/file-storage'
import { createRecordStore } from '@/storage/record-store'

export type UploadOwner = 'composer' | 'notes' | 'feedback' | 'drive' | 'vault' | 'backup'

/** Where the server puts the file. Empty means the root of the drive. */
export type UploadTarget = Omit<NewUpload, 'id' | 'name' | 'mime' | 'sizeBytes' | 'sha256'>

export interface UploadRequest {
  /** A new UUID. It also becomes the ID of the file, unless the folder already has the content. */
  id: string
  owner: UploadOwner
  path: LocalPath
  /** The queue moves the file into its own storage, and deletes it after the upload. */
  ownsFile: boolean
  name: string
  mime: string
  target: UploadTarget
  /** Saves a pass over the file when the owner already knows its hash. */
  sha256?: string
}

export interface QueuedUpload extends UploadRequest {
  /** `removed` lasts until the worker has released the local file and the server's reservation. */
  state: 'queued' | 'uploading' | 'paused' | 'done' | 'failed' | 'removed'
  sequenceNumber: number
  sizeBytes: number
  uploadedBytes: number
  /** Set when `state` is `done`. */
  fileId?: string
  /** The folder already held this content, and `fileId` names that file. */
  isDuplicate?: boolean
  /** Why the upload failed, or why a `queued` upload waits for another attempt. */
  errorCode?: string
}

const { useRecords, putRecord, removeRecord } = createRecordStore<QueuedUpload>('uploads')

/** The uploads by ID. Outside React, use `getState` and `subscribe`. */
export const useUploadStore = useRecords

/** Backup starts paused on every launch, so that it cannot use cellular data before it checks. */
export const usePausedOwners = create<Partial<Record<UploadOwner, boolean>>>(() => ({
  backup: true,
}))

export function getOwnedPath(id: string): LocalPath {
  return `${USER_DOCUMENTS_DIRECTORY}/uploads/${id}`
}

export function isUnfinished({ state }: QueuedUpload): boolean {
  return state === 'queued' || state === 'uploading' || state === 'paused'
}

export function getUpload(id: string): QueuedUpload | undefined {
  return useUploadStore.getState()[id]
}

/** Returns the uploads of `owner` in the order in which they were enqueued. */
export function listUploads(
  owner: UploadOwner,
  uploads = useUploadStore.getState(),
): QueuedUpload[] {
  return Object.values(uploads)
    .filter((upload) => upload.owner === owner && upload.state !== 'removed')
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
}

/** Applies `changes` only while the upload is in one of `expectedStates`. */
export async function updateUpload(
  id: string,
  expectedStates: QueuedUpload['state'][],
  changes: Partial<QueuedUpload>,
): Promise<void> {
  const upload = getUpload(id)
  if (upload && expectedStates.includes(upload.state))
    await putRecord(id, { ...upload, ...changes })
}

export const deleteUploadRecord = removeRecord

/** Resolves once the upload would survive a restart. A repeat with the same ID has no effect. */
export async function enqueueUpload(files: FileStorage, request: UploadRequest): Promise<void> {
  if (getUpload(request.id)) return
  const path = request.ownsFile ? getOwnedPath(request.id) : request.path
  // A launch that ended before it saved the record has already moved the file.
  if (request.ownsFile && (await files.getSize(request.path)) !== null)
    await files.moveFile(request.path, path)
  const sizeBytes = await files.getSize(path)
  if (sizeBytes === null) throw new Error(`upload source path=${request.path} does not exist`)
  const lastSequenceNumber = Object.values(useUploadStore.getState()).reduce(
    (maximum, upload) => Math.max(maximum, upload.sequenceNumber),
    0,
  )
  await putRecord(request.id, {
    ...request,
    path,
    state: 'queued',
    sequenceNumber: lastSequenceNumber + 1,
    sizeBytes,
    uploadedBytes: 0,
  })
}

export function pauseUpload(id: string): Promise<void> {
  return updateUpload(id, ['queued', 'uploading'], { state: 'paused', errorCode: undefined })
}

/** Continues a paused upload, or starts a failed one again. */
export function resumeUpload(id: string): Promise<void> {
  return updateUpload(id, ['paused', 'failed'], { state: 'queued', errorCode: undefined })
}

/** Cancels an unfinished upload, or forgets a finished one. The uploaded file stays. */
export function removeUpload(id: string): Promise<void> {
  return updateUpload(id, ['queued', 'uploading', 'paused', 'done', 'failed'], { state: 'removed' })
}

/** Stops or continues every upload of `owner`, also in mid-file. */
export function setOwnerPaused(owner: UploadOwner, isPaused: boolean): void {
  usePausedOwners.setState({ [owner]: isPaused })
}

/** Resolves to the upload once it is done or has failed, or to null once it is removed. */
export function waitForUpload(id: string): Promise<QueuedUpload | null> {
  return new Promise((resolve) => {
    function checkUpload(): void {
      const upload = getUpload(id)
      if (upload && isUnfinished(upload)) return
      unsubscribe()
      resolve(upload && upload.state !== 'removed' ? upload : null)
    }
    const unsubscribe = useUploadStore.subscribe(checkUpload)
    checkUpload()
  })
}
