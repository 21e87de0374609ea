import { type BackupJob, JOB_KINDS, type JobKind } from './backup-job'

export type BackupJobs = Record<JobKind, BackupJob>

export interface BackupStatus {
  state: 'off' | 'running' | 'paused' | 'failed' | 'incomplete' | 'done'
  /** The job that the status describes. */
  kind: JobKind
}

export function countWaiting({ itemsTotal, itemsDone, itemsFailed }: BackupJob): number {
  return itemsTotal - itemsDone - itemsFailed
}

/** Picks the enabled job that matters most. It is `done` only when nothing is waiting or has failed. */
export function getBackupStatus(
  jobs: BackupJobs,
  isEnabled: Record<JobKind, boolean>,
): BackupStatus {
  const kinds = JOB_KINDS.filter((kind) => isEnabled[kind])
  for (const state of ['running', 'failed', 'paused'] as const) {
    const kind = kinds.find((candidate) => jobs[candidate].state === state)
    if (kind) return { state, kind }
  }
  const startingKind = kinds.find((kind) => jobs[kind].state === 'idle' && kind !== 'messenger')
  if (startingKind) return { state: 'running', kind: startingKind }
  const incompleteKind = kinds.find((kind) => jobs[kind].itemsFailed > 0)
  if (incompleteKind) return { state: 'incomplete', kind: incompleteKind }
  // Messenger files are on from the start, which must not look like a backed-up phone.
  const doneKind = kinds.find((kind) => kind !== 'messenger')
  return doneKind ? { state: 'done', kind: doneKind } : { state: 'off', kind: 'photos' }
}

export interface DayRow<Item> {
  /** The first row of a day has a heading. */
  startsDay: boolean
  items: [Item, ...Item[]]
}

/** Arranges `items`, which are ordered by time, in rows that each stay within one local day. */
export function arrangeByDay<Item>(
  items: Item[],
  getTime: (item: Item) => string | number,
  columnCount: number,
): DayRow<Item>[] {
  const rows: DayRow<Item>[] = []
  let previousDay = ''
  for (const item of items) {
    const day = new Date(getTime(item)).toDateString()
    const lastRow = rows.at(-1)
    if (lastRow && day === previousDay && lastRow.items.length < columnCount)
      lastRow.items.push(item)
    else rows.push({ startsDay: day !== previousDay, items: [item] })
    previousDay = day
  }
  return rows
}
