import { create, type StoreApi } from 'zustand'

import { ApiError } from '@/api/api-error'
import { useNetworkStore } from '@/api/connectivity'
import { getErrorMessage } from '@/api/error-message'
import { getBackoffDelayMs } from '@/lib/backoff'

const SYNC_INTERVAL_MS = 1000

/** The server's refusal of the latest attempt, by note ID. The record stays and is tried again. */
const useSyncRefusals = create<Record<string, ApiError | undefined>>(() => ({}))

export function useRefusalMessage(noteId: string): string | undefined {
  const refusal = useSyncRefusals((refusals) => refusals[noteId])
  return refusal && getErrorMessage(refusal, 'notes')
}

function getRefusal(error: unknown): ApiError | undefined {
  return error instanceof ApiError && error.status >= 400 && error.status < 500 ? error : undefined
}

/** Resolves after `delayMs`, or earlier when the network changes or `signal` aborts. */
function waitForNextAttempt(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function finishWaiting(): void {
      clearTimeout(timer)
      unsubscribe()
      signal.removeEventListener('abort', finishWaiting)
      resolve()
    }
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs)
    const unsubscribe = useNetworkStore.subscribe(finishWaiting)
    signal.addEventListener('abort', finishWaiting)
  })
}

/**
 * While online, calls `syncRecord` once a second for each record of `store`, until the record is
 * removed. A record that fails backs off without delaying the others. Returns a function that stops.
 */
export function startSyncLoop<Value>(
  store: StoreApi<Record<string, Value>>,
  syncRecord: (id: string, value: Value, signal: AbortSignal) => Promise<void>,
): () => void {
  const controller = new AbortController()
  const { signal } = controller
  const runningIds = new Set<string>()

  async function syncUntilRemoved(id: string): Promise<void> {
    let failureCount = 0
    for (let value = store.getState()[id]; value && !signal.aborted; value = store.getState()[id]) {
      if (useNetworkStore.getState().type !== 'offline') {
        const error = await syncRecord(id, value, signal).catch((cause: unknown) => cause)
        // Several stores can hold a record of one note, so each clears only its own refusal.
        if (error || failureCount > 0) useSyncRefusals.setState({ [id]: getRefusal(error) })
        failureCount = error ? failureCount + 1 : 0
      }
      const delayMs = failureCount > 0 ? getBackoffDelayMs(failureCount) : SYNC_INTERVAL_MS
      await waitForNextAttempt(delayMs, signal)
    }
    runningIds.delete(id)
  }

  function startNewRecords(): void {
    for (const id of Object.keys(store.getState())) {
      if (runningIds.has(id)) continue
      runningIds.add(id)
      void syncUntilRemoved(id)
    }
  }

  const unsubscribe = store.subscribe(startNewRecords)
  startNewRecords()
  return () => {
    controller.abort()
    unsubscribe()
    useSyncRefusals.setState({}, true)
  }
}
