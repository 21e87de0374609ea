import { useNetworkStore } from '@/api/connectivity'
import type { DeviceServices } from '@/device/services'
import { setOwnerPaused } from '@/features/uploads/upload-queue'

import { EXPORT_DIRECTORY } from './asset-content'
import { JOB_KINDS, type JobKind, type PauseReason } from './backup-job'
import { type BackupSettings, useBackupSettings } from './backup-store'
import { removeJobUploads } from './backup-uploads'
import { getPauseReason, JobScheduler } from './job-scheduler'

/** Runs the jobs whenever the network, the settings, the library or the foreground state changes. */
class BackupRunner {
  readonly schedulers: Record<JobKind, JobScheduler>
  private readonly unsubscribers: (() => void)[]
  private pauseReason?: PauseReason | 'starting' = 'starting'
  private unsubscribeFromLibrary?: () => void

  constructor(private readonly services: DeviceServices) {
    const cleanUp = services.files.deletePath(EXPORT_DIRECTORY)
    this.schedulers = {
      photos: new JobScheduler('photos', services, cleanUp),
      contacts: new JobScheduler('contacts', services, cleanUp),
      messenger: new JobScheduler('messenger', services, cleanUp),
    }
    this.unsubscribers = [
      useNetworkStore.subscribe(() => this.applyNetworkRule()),
      useBackupSettings.subscribe((settings, previous) => this.applySettings(settings, previous)),
      services.appLifecycle.subscribe((state) => {
        if (state === 'active') JOB_KINDS.forEach((kind) => this.schedulers[kind].requestRun())
      }),
    ]
    this.setLibraryObserved(useBackupSettings.getState().photos)
    this.applyNetworkRule()
  }

  stop(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe())
    this.setLibraryObserved(false)
    JOB_KINDS.forEach((kind) => this.schedulers[kind].stop())
    setOwnerPaused('backup', true)
  }

  /** Observing prompts for access on iOS, so it waits until the user turns the photo job on. */
  private setLibraryObserved(isObserved: boolean): void {
    this.unsubscribeFromLibrary?.()
    this.unsubscribeFromLibrary = isObserved
      ? this.services.photoLibrary.subscribe(() => this.schedulers.photos.requestRun())
      : undefined
  }

  private applyNetworkRule(): void {
    const reason = getPauseReason()
    if (reason === this.pauseReason) return
    this.pauseReason = reason
    setOwnerPaused('backup', reason !== undefined)
    JOB_KINDS.forEach((kind) => this.schedulers[kind].restart())
  }

  private applySettings(settings: BackupSettings, previous: BackupSettings): void {
    this.applyNetworkRule()
    if (settings.photos !== previous.photos) this.setLibraryObserved(settings.photos)
    for (const kind of JOB_KINDS) {
      if (settings[kind] !== previous[kind]) this.schedulers[kind].restart()
    }
    if (settings.albumIds !== previous.albumIds) {
      this.schedulers.photos.restart()
      // The queue may hold photos from an album that is no longer chosen.
      void removeJobUploads('photos')
    }
  }
}

let sharedRunner: BackupRunner | undefined
let referenceCount = 0

/**
 * Runs the signed-in user's backup until the returned function is called. It needs no React tree, but
 * an upload worker. The app and a background task in the same runtime share one runner.
 */
export function startBackup(services: DeviceServices): () => void {
  sharedRunner ??= new BackupRunner(services)
  referenceCount += 1
  return () => {
    referenceCount -= 1
    if (referenceCount > 0) return
    sharedRunner?.stop()
    sharedRunner = undefined
  }
}

/** Resolves when each of those jobs has run once more and is done, paused or failed. */
export async function runJobs(kinds: readonly JobKind[] = JOB_KINDS): Promise<void> {
  const schedulers = kinds.flatMap((kind) => sharedRunner?.schedulers[kind] ?? [])
  schedulers.forEach((scheduler) => scheduler.requestRun())
  await Promise.all(schedulers.map(({ completion }) => completion))
}

/** Interrupts the job's current run, so that it sees new items at once. */
export function restartJob(kind: JobKind): void {
  sharedRunner?.schedulers[kind].restart()
}
