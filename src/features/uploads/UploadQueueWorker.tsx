import { useEffect } from 'react'

import { invalidateTopic } from '@/api/query-client'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'
import { useReportUnsentWork } from '@/session/unsent-work'

import {
  isUnfinished,
  listUploads,
  type QueuedUpload,
  removeUpload,
  useUploadStore,
} from './upload-queue'
import { hasProblem } from './upload-summary'
import { startUploadWorker } from './upload-worker'

/** The other owners report their own drafts and recordings, or can upload their files again. */
function isUnsentFile({ owner, state }: QueuedUpload): boolean {
  return (owner === 'drive' || owner === 'vault') && state !== 'done' && state !== 'removed'
}

/** Returns how many drive uploads succeeded, once no other is under way. */
function countFinishedBatch(uploads: Record<string, QueuedUpload>): number {
  const driveUploads = listUploads('drive', uploads)
  if (driveUploads.some(isUnfinished)) return 0
  return driveUploads.filter((upload) => !hasProblem(upload)).length
}

function clearFinishedBatch(count: number): void {
  for (const upload of listUploads('drive')) {
    if (upload.state === 'done' && !hasProblem(upload)) void removeUpload(upload.id)
  }
  void invalidateTopic('files')
  showToast({ message: i18n.t('uploads:uploadedCount', { count }) })
}

/** Runs the upload queue while a user is signed in. */
export function UploadQueueWorker(): null {
  const { files } = useServices()
  const unsentCount = useUploadStore(
    (uploads) => Object.values(uploads).filter(isUnsentFile).length,
  )
  const finishedCount = useUploadStore(countFinishedBatch)
  useReportUnsentWork('uploads', unsentCount)
  useEffect(() => startUploadWorker(files), [files])
  useEffect(() => {
    if (finishedCount > 0) clearFinishedBatch(finishedCount)
  }, [finishedCount])
  return null
}
