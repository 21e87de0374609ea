import type { DeviceServices } from '@/device/services'

import type { JobKind, JobRun } from './backup-job'
import { getPhotoIndex, useBackupSettings } from './backup-store'
import { removeJobUploads, storePhotoResources } from './backup-uploads'
import { backUpContacts } from './contact-job'
import { backUpMessengerFiles, enqueueReceivedFiles, pauseMessengerUploads } from './messenger-job'
import { backUpPhotos, type PhotoJob } from './photo-job'

async function runPhotoJob({ files, photoLibrary }: DeviceServices, run: JobRun): Promise<void> {
  const job: PhotoJob = {
    files,
    photoLibrary,
    index: getPhotoIndex(),
    albumIds: useBackupSettings.getState().albumIds,
    storeResources: (asset, resources, options) =>
      storePhotoResources(files, asset, resources, options),
  }
  await backUpPhotos(job, run)
  // What is left belongs to an interrupted run, and to assets that this one no longer needed.
  await removeJobUploads('photos')
}

/** Runs the job once to its end, or stops its uploads if it is off. */
export async function runJob(kind: JobKind, services: DeviceServices, run: JobRun): Promise<void> {
  if (kind === 'messenger') await enqueueReceivedFiles(services.files, run.signal)
  if (!useBackupSettings.getState()[kind]) {
    run.report({ state: 'idle', reason: undefined })
    return kind === 'messenger' ? pauseMessengerUploads() : removeJobUploads(kind)
  }
  if (kind === 'photos') await runPhotoJob(services, run)
  else if (kind === 'contacts') await backUpContacts(services, run)
  else await backUpMessengerFiles(run)
  run.report({ state: 'done', reason: undefined, lastRunAt: new Date().toISOString() })
}
