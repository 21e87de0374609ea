import { isTransientError } from '@/api/api-error'
import { useNetworkStore } from '@/api/connectivity'
import type { DeviceServices } from '@/device/services'
import { setOwnerPaused } from '@/features/uploads/upload-queue'
import { throwIfAborted } from '@/lib/abort'
import { getBackoffDelayMs } from '@/lib/backoff'

import { EXPORT_DIRECTORY } from './asset-content'
import {
  type BackupJob,
  JOB_KINDS,
  JobInterruption,
  type JobKind,
  type JobRun,
  type PauseReason,
} from './backup-job'
import { type BackupSettings, getPhotoIndex, updateJob, useBackupSettings } from './backup-store'
import { removeJobUploads, storePhotoResources } from './backup-uploads'
import { backUpContacts } from './contact-job'
import { backUpMessengerFiles, enqueueReceivedFiles, pauseMessengerUploads } from './messenger-job'
import { backUpPhotos, type PhotoJob } from './photo-job'

function getPauseReason(): PauseReason | undefined {
  const { type } = useNetworkStore.getState()
  if (type === 'offline') return 'offline'
  return type === 'cellular' && useBackupSettings.getState().wifiOnly ? 'needsWifi' : undefined
}

function describeInterruption(error: unknown): Pick<BackupJob, 'state' | 'reason'> {
  if (error instanceof JobInterruption) return { state: error.state, reason: error.reason }
  if (isTransientError(error)) return { state: 'paused', reason: 'unreachable' }
  return { state: 'failed', reason: 'unknown' }
}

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

async function runJob(kind: JobKind, services: DeviceServices, run: JobRun): Promise<void> {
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

/** Runs one kind of job, one run at a time. */
class JobScheduler {
  private controller?: AbortController
  private isRunRequested = false
  private failureCount = 0
  private retryTimer?: ReturnType<typeof setTimeout>

  /** `completion` resolves when the runs that were requested so far have ended. */
  constructor(
    private readonly kind: JobKind,
    private readonly services: DeviceServices,
    public completion: Promise<void>,
  ) {}

  requestRun(): void {
    if (this.isRunRequested) return
    this.isRunRequested = true
    this.completion = this.completion.then(() => this.runIfRequested())
  }

  stop(): void {
    this.isRunRequested = false
    this.controller?.abort()
    clearTimeout(this.retryTimer)
  }

  restart(): void {
    this.stop()
    this.requestRun()
  }

  private async runIfRequested(): Promise<void> {
    if (!this.isRunRequested) return
    this.stop()
    this.controller = new AbortController()
    const run = this.createRun(this.controller.signal)
    try {
      await runJob(this.kind, this.services, run)
      this.failureCount = 0
    } catch (error) {
      run.report(describeInterruption(error))
      if (run.signal.aborted || !isTransientError(error)) return
      this.failureCount += 1
      this.retryTimer = setTimeout(() => this.requestRun(), getBackoffDelayMs(this.failureCount))
    }
  }

  private createRun(signal: AbortSignal): JobRun {
    let isRunning = false
    const report = (changes: Partial<BackupJob>): void => {
      if (!signal.aborted) updateJob(this.kind, changes)
    }
    // A run that finds nothing to upload never shows as running, and needs no network.
    const requireConnection = (): void => {
      throwIfAborted(signal)
      const reason = getPauseReason()
      if (reason) throw new JobInterruption('paused', reason)
      if (!isRunning) report({ state: 'running', reason: undefined, secondsLeft: undefined })
      isRunning = true
    }
    return { signal, report, requireConnection }
  }
}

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
