import type { Composition } from '@/api/generated'
import { type QueuedUpload, useUploadStore } from '@/features/uploads/upload-queue'

export type UploadState = 'done' | 'uploading' | 'failed'

/** An attachment that the upload queue does not hold is already on the server. */
export function getUploadState(
  { attachments }: Composition,
  uploads: Record<string, QueuedUpload> = useUploadStore.getState(),
): UploadState {
  const states = attachments.map(({ id }) => uploads[id]?.state ?? 'done')
  if (states.includes('failed')) return 'failed'
  return states.every((state) => state === 'done' || state === 'removed') ? 'done' : 'uploading'
}

/** Replaces each upload's ID with its file's, which differs when the drive already had the content. */
export function resolveUploadIds(composition: Composition): Composition {
  const uploads = useUploadStore.getState()
  const attachments = composition.attachments.map((attachment) => ({
    ...attachment,
    id: uploads[attachment.id]?.fileId ?? attachment.id,
  }))
  return { ...composition, attachments }
}
