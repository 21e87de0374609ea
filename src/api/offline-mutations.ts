import { onlineManager, type QueryClient } from '@tanstack/react-query'

import { getBackoffDelayMs } from '@/lib/backoff'

import { isTransientError } from './api-error'
import type { EventTopic } from './generated'
import * as sdk from './generated/sdk.gen'
import { invalidateUnlessEventArrives } from './live-events'
import {
  listPendingMutations,
  type PendingMutation,
  pendingMutations,
  type Sdk,
} from './pending-mutations'
import { queryClient } from './query-client'
import { hasTopic } from './query-topics'

interface OfflineMutation<Operation extends keyof Sdk> {
  /** The SDK function to call. It must be idempotent, because a lost response repeats it. */
  operation: Operation
  /** The argument of that function; it is stored as JSON. */
  options: Parameters<Sdk[Operation]>[0]
  /** The topics that are refetched once the server has answered. */
  topics: EventTopic[]
  /** The optimistic update. If the server refuses the call, the refetch rolls it back. */
  updateCache?: (queryClient: QueryClient) => void
}

/** Applies a change at once, and sends it in order when the server is reachable, also after a restart. */
export function enqueueMutation<Operation extends keyof Sdk>({
  updateCache,
  ...mutation
}: OfflineMutation<Operation>): Promise<void> {
  void queryClient.cancelQueries({
    predicate: (query) =>
      query.state.data !== undefined && mutation.topics.some((topic) => hasTopic(query, topic)),
  })
  updateCache?.(queryClient)
  const sequenceNumber = (listPendingMutations().at(-1)?.sequenceNumber ?? 0) + 1
  return pendingMutations.putRecord(String(sequenceNumber), { ...mutation, sequenceNumber })
}

async function sendMutation({ operation, options }: PendingMutation): Promise<void> {
  const callOperation = sdk[operation] as (options: unknown) => Promise<unknown>
  await callOperation(options)
}

/** Sends the pending mutations one at a time until the returned function is called. */
export function startMutationQueue(onRefused: (error: unknown) => void): () => void {
  let isStopped = false
  let isSending = false
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function sendNextMutation(): Promise<void> {
    const [mutation] = listPendingMutations()
    if (!mutation || isStopped || isSending || !onlineManager.isOnline()) return
    clearTimeout(retryTimer)
    isSending = true
    const error = await sendMutation(mutation).catch((cause: unknown) => cause)
    isSending = false
    if (isStopped) return
    if (isTransientError(error)) {
      failureCount += 1
      retryTimer = setTimeout(() => void sendNextMutation(), getBackoffDelayMs(failureCount))
      return
    }
    failureCount = 0
    if (error) onRefused(error)
    void pendingMutations.removeRecord(String(mutation.sequenceNumber))
    mutation.topics.forEach(invalidateUnlessEventArrives)
  }

  const unsubscribeFromQueue = pendingMutations.useRecords.subscribe(() => void sendNextMutation())
  const unsubscribeFromNetwork = onlineManager.subscribe(() => void sendNextMutation())
  void sendNextMutation()
  return () => {
    isStopped = true
    clearTimeout(retryTimer)
    unsubscribeFromQueue()
    unsubscribeFromNetwork()
  }
}
