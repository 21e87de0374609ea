import { isTransientError } from '@/api/api-error'
import { useNetworkStore } from '@/api/connectivity'
import type { DeviceServices } from '@/device/services'
import { throwIfAborted } from '@/lib/abort'
import { getBackoffDelayMs } from '@/lib/backoff'

import {
  type BackupJob,
  JobInterruption,
  type JobKind,
  type JobRun,
  type PauseReason,
} from './backup-job'
import { updateJob, useBackupSettings } from './backup-store'
import { runJob } from './run-job'

export function getPauseReason(): PauseReason | undefined {
  const { type } = useNetworkStore.getState()
  if (type === 'offline') return 'offline'
  return type === 'cellular' && useBackupSettings.getState().wifiOnly ? 'needsWifi' : undefined
}

function describeInterruption(error: unknown): Pick<BackupJob, 'state' | 'reason'> {
  if (error instanceof JobInterruption) return { state: error.state, reason: error.reason }
  if (isTransientError(error)) return { state: 'paused', reason: 'unreachable' }
  return { state: 'failed', reason: 'unknown' }
}

/** Runs one kind of job, one run at a time. */
export class JobScheduler {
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
