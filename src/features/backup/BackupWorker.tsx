import { useEffect } from 'react'

import { useServices } from '@/device/services'
import { useUploadStore } from '@/features/uploads/upload-queue'
import { useReportUnsentWork } from '@/session/unsent-work'

import { startBackup } from './backup-runner'
import { useBackupSettings } from './backup-store'
import { listJobUploads } from './backup-uploads'

/** Runs the backup while a user is signed in, and schedules it for when the app is closed. */
export function BackupWorker(): null {
  const services = useServices()
  const { photos, contacts, messenger } = useBackupSettings()
  // The chat may have deleted its copies of these files.
  const unsentCount = useUploadStore((uploads) => listJobUploads('messenger', uploads).length)
  const hasBackgroundWork = photos || contacts || (messenger && unsentCount > 0)
  useReportUnsentWork('backup', unsentCount)
  useEffect(() => startBackup(services), [services])
  useEffect(() => {
    void services.backgroundTask.setScheduled(hasBackgroundWork)
  }, [services, hasBackgroundWork])
  return null
}
