import { useNetworkStore } from '@/api/connectivity'
import { useUploadStore } from '@/features/uploads/upload-queue'
import { getBackoffDelayMs } from '@/lib/backoff'

import { localDrafts, useOpenComposerCount } from './local-drafts'
import { syncOutbox } from './outbox-sync'
import { listQueuedSends, queuedSends } from './queued-sends'

/** Runs `syncOutbox` whenever there may be work, until the returned function is called. */
export function startOutboxScheduler(): () => void {
  const controller = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined
  let isRunning = false
  let hasChanged = false
  let failureCount = 0

  async function runSync(): Promise<void> {
    hasChanged = true
    if (isRunning || controller.signal.aborted || useNetworkStore.getState().type === 'offline')
      return
    clearTimeout(timer)
    isRunning = true
    hasChanged = false
    const startTimeMs = Date.now()
    const isComplete = await syncOutbox(controller.signal).catch(() => false)
    isRunning = false
    failureCount = isComplete ? 0 : failureCount + 1

    const wakeTimesMs = listQueuedSends()
      .map(({ releaseTimeMs }) => releaseTimeMs)
      .filter((timeMs) => timeMs > startTimeMs)
    // A failed run changes the stores too, so only the backoff may repeat it.
    if (!isComplete) wakeTimesMs.push(Date.now() + getBackoffDelayMs(failureCount))
    else if (hasChanged) wakeTimesMs.push(Date.now())
    if (wakeTimesMs.length > 0 && !controller.signal.aborted) {
      timer = setTimeout(() => void runSync(), Math.min(...wakeTimesMs) - Date.now())
    }
  }

  const requestSync = (): void => void Promise.resolve().then(runSync)
  const unsubscribers = [
    queuedSends.useRecords.subscribe(requestSync),
    localDrafts.useRecords.subscribe(requestSync),
    useOpenComposerCount.subscribe(requestSync),
    useNetworkStore.subscribe(requestSync),
    useUploadStore.subscribe(() => {
      if (failureCount === 0) requestSync()
    }),
  ]
  requestSync()
  return () => {
    controller.abort()
    clearTimeout(timer)
    unsubscribers.forEach((unsubscribe) => unsubscribe())
  }
}
