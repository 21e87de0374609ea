import { type Query, QueryClient, type QueryKey } from '@tanstack/react-query'

import { isTransientError } from './api-error'
import type { EventTopic } from './generated'
import { canRefetchQuery } from './pending-mutations'
import { hasTopic } from './query-topics'

let isRefetchDeferred = false

/** While set, mounting, focus and reconnection do not refetch a query that has data. */
export function setIsRefetchDeferred(isDeferred: boolean): void {
  isRefetchDeferred = isDeferred
}

function shouldRefetchQuery(query: { queryKey: QueryKey }): boolean {
  return !isRefetchDeferred && canRefetchQuery(query)
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Live events invalidate what changes; the stale time only covers a lost connection.
      staleTime: 60_000,
      // query-persistence.ts bounds the cache.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      refetchOnMount: shouldRefetchQuery,
      refetchOnReconnect: shouldRefetchQuery,
      refetchOnWindowFocus: shouldRefetchQuery,
    },
    // A mutation that must wait for the network goes through `enqueueMutation`.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

/** Marks the queries of `topic` as stale, and resolves when the visible ones are refetched. */
export async function invalidateTopic(topic: EventTopic): Promise<void> {
  const predicate = (query: Query): boolean => hasTopic(query, topic) && canRefetchQuery(query)
  // TanStack Query does not restart a first fetch, whose response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined)
  await queryClient.invalidateQueries({ predicate })
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) })
}

export function refetchStaleQueries(): Promise<void> {
  const filters = { type: 'active', stale: true, predicate: canRefetchQuery } as const
  return queryClient.refetchQueries(filters, { cancelRefetch: false })
}
