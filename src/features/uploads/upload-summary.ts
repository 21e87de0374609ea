import { isUnfinished, type QueuedUpload } from './upload-queue'

/** Reports whether the upload ended without adding a file, which the user must be told. */
export function hasProblem({ state, isDuplicate }: QueuedUpload): boolean {
  return state === 'failed' || isDuplicate === true
}

export interface UploadSummary {
  status: 'uploading' | 'waitingForNetwork' | 'paused'
  unfinishedUploads: QueuedUpload[]
  uploadedBytes: number
  totalBytes: number
}

function getStatus(unfinishedUploads: QueuedUpload[], isOnline: boolean): UploadSummary['status'] {
  const activeUploads = unfinishedUploads.filter(({ state }) => state !== 'paused')
  if (activeUploads.length === 0) return 'paused'
  const isWaiting = !isOnline || activeUploads.every(({ errorCode }) => errorCode !== undefined)
  return isWaiting ? 'waitingForNetwork' : 'uploading'
}

/** Finished uploads stay in the totals, so that the bar never moves backwards. */
export function summariseUploads(uploads: QueuedUpload[], isOnline: boolean): UploadSummary | null {
  const unfinishedUploads = uploads.filter(isUnfinished)
  if (unfinishedUploads.length === 0) return null
  const countedUploads = uploads.filter(({ state }) => state !== 'failed')
  return {
    status: getStatus(unfinishedUploads, isOnline),
    unfinishedUploads,
    uploadedBytes: countedUploads.reduce((sum, upload) => sum + upload.uploadedBytes, 0),
    totalBytes: countedUploads.reduce((sum, upload) => sum + upload.sizeBytes, 0),
  }
}
