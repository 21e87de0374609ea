import { onlineManager } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/error-message'
import { sendFeedback } from '@/api/generated'
import type { PickedFile } from '@/device/file-pickers'
import type { FileStorage } from '@/device/file-storage'
import { getUploadErrorMessage } from '@/features/uploads/upload-messages'
import {
  enqueueUpload,
  listUploads,
  removeUpload,
  resumeUpload,
  waitForUpload,
} from '@/features/uploads/upload-queue'
import { i18n } from '@/i18n/i18n'

/** The limit of `screenshotFileId` in `sendFeedback`. */
export const MAX_SCREENSHOT_BYTES = 20 * 1024 * 1024

export interface Feedback {
  /** Also the ID of the screenshot's upload. The server stores a repeated ID once. */
  id: string
  text: string
  screenshot?: PickedFile
}

export function removeScreenshotUploads(): void {
  listUploads('feedback').forEach(({ id }) => void removeUpload(id))
}

/** Resolves to the ID of the uploaded file. Rejects with the user's words as the error's message. */
async function uploadScreenshot(
  files: FileStorage,
  id: string,
  { path, name, mime }: PickedFile,
): Promise<string> {
  const upload = await enqueueUpload(files, {
    id,
    owner: 'feedback',
    path,
    ownsFile: false,
    name,
    mime,
    target: { area: 'temporary' },
  })
    .then(() => resumeUpload(id))
    .then(() => waitForUpload(id))
    .catch(() => null)
  if (upload?.fileId) return upload.fileId
  throw new Error(
    i18n.t('support:feedback.uploadFailed', { reason: getUploadErrorMessage(upload?.errorCode) }),
  )
}

/** Uploads the screenshot and sends the feedback. Rejects with the user's words as the error's message. */
export async function deliverFeedback(
  files: FileStorage,
  { id, text, screenshot }: Feedback,
): Promise<void> {
  // The upload queue would wait for the network indefinitely.
  if (!onlineManager.isOnline()) throw new Error(i18n.t('app:errors.unreachable'))
  const screenshotFileId = screenshot && (await uploadScreenshot(files, id, screenshot))
  await sendFeedback({ body: { id, text, screenshotFileId } }).catch((cause: unknown) => {
    throw new Error(getErrorMessage(cause, 'support'), { cause })
  })
}
