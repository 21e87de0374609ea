import { observeUserStorage, userStorage } from '@/storage/user-storage'
import { createUserStore } from '@/storage/user-store'

import { type BackupJob, IDLE_JOB, type JobKind } from './backup-job'
import { PhotoIndex } from './photo-index'

export interface BackupSettings extends Record<JobKind, boolean> {
  wifiOnly: boolean
  /** Null means the whole library. */
  albumIds: string[] | null
}

/** Messenger files start on, because the user hands over each of them. */
export const useBackupSettings = createUserStore<BackupSettings>('backupSettings', {
  photos: false,
  contacts: false,
  messenger: true,
  wifiOnly: true,
  albumIds: null,
})

export const useBackupJobs = createUserStore<Record<JobKind, BackupJob>>('backupJobs', {
  photos: IDLE_JOB,
  contacts: IDLE_JOB,
  messenger: IDLE_JOB,
})

export function updateJob(kind: JobKind, changes: Partial<BackupJob>): void {
  useBackupJobs.setState((jobs) => ({ [kind]: { ...jobs[kind], ...changes } }))
}

let photoIndex: PhotoIndex
observeUserStorage(() => {
  photoIndex = new PhotoIndex(userStorage)
})

/** Returns the index of the signed-in user. */
export function getPhotoIndex(): PhotoIndex {
  return photoIndex
}
