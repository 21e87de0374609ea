import { type ReactElement, useState } from 'react'

import { useIsOnline } from '@/api/connectivity'

import {
  listUploads,
  pauseUpload,
  type QueuedUpload,
  removeUpload,
  resumeUpload,
  type UploadOwner,
  useUploadStore,
} from './upload-queue'
import { UploadListView } from './UploadListView'
import { UploadStatusView } from './UploadStatusView'

function applyToEach(operation: (id: string) => Promise<void>): (uploads: QueuedUpload[]) => void {
  return (uploads) => uploads.forEach(({ id }) => void operation(id))
}

const handlers = {
  onPause: applyToEach(pauseUpload),
  onResume: applyToEach(resumeUpload),
  onRemove: applyToEach(removeUpload),
}

export function UploadStatusContainer({ owner }: { owner: UploadOwner }): ReactElement {
  const uploads = listUploads(owner, useUploadStore())
  const isOnline = useIsOnline()
  const [isListOpen, setIsListOpen] = useState(false)
  if (isListOpen && uploads.length === 0) setIsListOpen(false)

  const props = { ...handlers, uploads, isOnline }
  return (
    <>
      <UploadStatusView {...props} onShowAll={() => setIsListOpen(true)} />
      {isListOpen && <UploadListView {...props} onClose={() => setIsListOpen(false)} />}
    </>
  )
}
