export const JOB_KINDS = ['photos', 'contacts', 'messenger'] as const

export type JobKind = (typeof JOB_KINDS)[number]

export type PauseReason = 'needsWifi' | 'offline' | 'unreachable'
export type FailureReason = 'accessDenied' | 'storageFull' | 'unknown'

/** The state of one kind of backup on this phone. */
export interface BackupJob {
  state: 'idle' | 'running' | 'paused' | 'failed' | 'done'
  reason?: PauseReason | FailureReason
  itemsTotal: number
  itemsDone: number
  itemsFailed: number
  /** The user permitted only some of the items. */
  isLimited?: boolean
  secondsLeft?: number
  /** When the job last ran to its end. */
  lastRunAt?: string
}

export const IDLE_JOB: BackupJob = { state: 'idle', itemsTotal: 0, itemsDone: 0, itemsFailed: 0 }

/** Ends a run as `paused` or `failed`. */
export class JobInterruption extends Error {
  constructor(
    readonly state: 'paused' | 'failed',
    readonly reason: PauseReason | FailureReason,
  ) {
    super(`backup job state=${state} reason=${reason}`)
  }
}

/** What the runner gives to one run of a job. */
export interface JobRun {
  signal: AbortSignal
  /** Pauses the job, by throwing, unless it may use the current network. */
  requireConnection: () => void
  report: (changes: Partial<BackupJob>) => void
}

/** An item that a job skipped. `errorCode` is that of the upload queue. */
export interface ItemFailure {
  id: string
  kind: JobKind
  name: string
  errorCode: string
}
