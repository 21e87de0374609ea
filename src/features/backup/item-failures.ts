import { resumeUpload } from '@/features/uploads/upload-queue'

import type { ItemFailure } from './backup-job'
import { restartJob } from './backup-runner'
import { getPhotoIndex, useBackupSettings } from './backup-store'
import { listJobUploads } from './backup-uploads'
import { isBackedUp } from './photo-index'

/** Lists the failures of the jobs that are on. */
export function listFailures(): ItemFailure[] {
  const photoFailures = getPhotoIndex()
    .listEntries()
    .flatMap(([id, entry]): ItemFailure[] =>
      isBackedUp(entry)
        ? []
        : [{ id, kind: 'photos', name: entry.name, errorCode: entry.errorCode }],
    )
  const fileFailures = listJobUploads('messenger')
    .filter(({ state }) => state === 'failed')
    .map(({ id, name, errorCode = 'unknown' }): ItemFailure => ({
      id,
      kind: 'messenger',
      name,
      errorCode,
    }))
  return [...fileFailures, ...photoFailures].filter(
    ({ kind }) => useBackupSettings.getState()[kind],
  )
}

export async function retryFailures(failures: ItemFailure[]): Promise<void> {
  const photoIds = failures.filter(({ kind }) => kind === 'photos').map(({ id }) => id)
  const uploadIds = failures.filter(({ kind }) => kind === 'messenger').map(({ id }) => id)
  await Promise.all([getPhotoIndex().removeEntries(photoIds), ...uploadIds.map(resumeUpload)])
  new Set(failures.map(({ kind }) => kind)).forEach(restartJob)
}
