import { i18n } from '@/i18n/i18n'

import type { QueuedUpload } from './upload-queue'

/** Returns the user's words for the `errorCode` of a failed upload. */
export function getUploadErrorMessage(errorCode: string | undefined): string {
  switch (errorCode) {
    case 'storageFull':
    case 'fileUnreadable':
      return i18n.t(`uploads:errors.${errorCode}`)
    case 'checksumMismatch':
    case 'partSizeMismatch':
    case 'uploadMismatch':
      return i18n.t('uploads:errors.fileChanged')
    case 'notFound':
      return i18n.t('uploads:errors.destinationGone')
    default:
      return i18n.t('uploads:errors.unknown')
  }
}

/** Returns why an upload added no file. */
export function getProblemMessage({ isDuplicate, errorCode }: QueuedUpload): string {
  return isDuplicate ? i18n.t('uploads:duplicate') : getUploadErrorMessage(errorCode)
}
