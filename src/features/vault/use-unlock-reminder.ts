import { useTranslation } from 'react-i18next'

import { useUploadStore } from '@/features/uploads/upload-queue'

import { useImports } from './import-store'
import { useWaitingFiles } from './picked-files'

/** Returns what the locked vault tells the user about files that are not encrypted yet. */
export function useUnlockReminder(): string | null {
  const { t } = useTranslation('vault')
  const waitingCount = useWaitingFiles((waitingFiles) => waitingFiles.length)
  const records = useImports()
  const uploads = useUploadStore()
  const unencrypted = Object.values(records).filter(({ id }) => !uploads[id])
  const pickedCount = unencrypted.filter(({ driveFileId }) => !driveFileId).length
  if (waitingCount > 0) return t('reminders.waiting', { count: waitingCount })
  if (pickedCount > 0) return t('reminders.notAdded', { count: pickedCount })
  return unencrypted.length > 0 ? t('reminders.moving', { count: unencrypted.length }) : null
}
