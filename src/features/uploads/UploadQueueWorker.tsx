import { useEffect } from 'react'

import { useServices } from '@/device/services'
import { useReportUnsentWork } from '@/session/unsent-work'

import { type QueuedUpload, useUploadStore } from './upload-queue'
import { startUploadWorker } from './upload-worker'

/** The other owners report their own drafts and recordings, or can upload their files again. */
function isUnsentFile({ owner, state }: QueuedUpload): boolean {
  return (owner === 'drive' || owner === 'vault') && state !== 'done' && state !== 'removed'
}

/** Runs the upload queue while a user is signed in. */
export function UploadQueueWorker(): null {
  const { files } = useServices()
  const unsentCount = useUploadStore(
    (uploads) => Object.values(uploads).filter(isUnsentFile).length,
  )
  useReportUnsentWork('uploads', unsentCount)
  useEffect(() => startUploadWorker(files), [files])
  return null
}
