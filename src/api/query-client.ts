import { type Query, QueryClient } from '@tanstack/react-query'

import { isTransientError } from './api-error'
import type { EventTopic } from './generated'
import { canRefetchQuery } from './pending-mutations'
import { hasTopic } from './query-topics'

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Live events invalidate what changes; the stale time only covers a lost connection.
      staleTime: 60_000,
      // query-persistence.ts bounds the cache.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      refetchOnMount: canRefetchQuery,
      refetchOnReconnect: canRefetchQuery,
      refetchOnWindowFocus: canRefetchQuery,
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
