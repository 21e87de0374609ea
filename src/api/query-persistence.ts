import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query'

import { userStorage } from '@/storage/user-storage'

import { hasTopic } from './query-topics'

export const QUERY_KEY_PREFIX = 'query/'
export const MAX_QUERY_COUNT = 300
const MAX_TOTAL_LENGTH = 4_000_000
// Android reads at most 2 MB per entry, and a Chinese character takes three bytes.
const MAX_ENTRY_LENGTH = 600_000
const MAX_PAGE_COUNT = 2
const UNSAVED_QUERY_LIFETIME_MS = 5 * 60_000
const SAVE_DELAY_MS = 300

interface StoredQuery {
  queryKey: QueryKey
  data: unknown
  updatedAt: number
}

function isPersistable(query: Query): boolean {
  const [parameters] = query.queryKey as [{ query?: { q?: string } } | undefined]
  const isSearch = Boolean(parameters?.query?.q)
  return query.meta?.persist !== false && !isSearch && !hasTopic(query, 'vault')
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data
}

function saveQuery({ queryKey, queryHash, state }: Query): Promise<void> {
  let { data } = state
  if (isInfiniteData(data)) {
    const [firstCursor] = data.pageParams
    // A list that dropped its first page keeps the entry that starts at the top.
    if (typeof firstCursor === 'string' && firstCursor !== '') return Promise.resolve()
    data = {
      pages: data.pages.slice(0, MAX_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
    }
  }
  const storedQuery: StoredQuery = { queryKey, data, updatedAt: state.dataUpdatedAt }
  const json = JSON.stringify(storedQuery)
  return json.length > MAX_ENTRY_LENGTH
    ? userStorage.removeItem(QUERY_KEY_PREFIX + queryHash)
    : userStorage.setItem(QUERY_KEY_PREFIX + queryHash, json)
}

/** Removes the least recently updated unobserved queries that exceed the limits. */
function evictQueries(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache()
  const queries = cache.getAll().sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
  let queryCount = 0
  let totalLength = 0
  for (const query of queries) {
    const json = userStorage.getItem(QUERY_KEY_PREFIX + query.queryHash)
    queryCount += json ? 1 : 0
    totalLength += json?.length ?? 0
    const isEvictable = json
      ? queryCount > MAX_QUERY_COUNT || totalLength > MAX_TOTAL_LENGTH
      : Date.now() - query.state.dataUpdatedAt > UNSAVED_QUERY_LIFETIME_MS
    const isInUse = query.getObserversCount() > 0 || query.state.fetchStatus !== 'idle'
    if (isEvictable && !isInUse) cache.remove(query)
  }
}

/**
 * Restores the open user's queries, then saves each change as one entry per query. Returns a
 * function that saves the outstanding changes and stops.
 */
export function startQueryPersistence(queryClient: QueryClient): () => void {
  for (const [, json] of userStorage.listItems(QUERY_KEY_PREFIX)) {
    const { queryKey, data, updatedAt } = JSON.parse(json) as StoredQuery
    queryClient.setQueryData(queryKey, data, { updatedAt })
  }

  const changedQueries = new Set<Query>()
  let saveTimer: ReturnType<typeof setTimeout> | undefined
  function saveChanges(): void {
    clearTimeout(saveTimer)
    saveTimer = undefined
    // A failed write loses only a copy of what the server holds.
    void Promise.allSettled([...changedQueries].map(saveQuery))
    changedQueries.clear()
    evictQueries(queryClient)
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query
    if (event.type === 'removed') {
      changedQueries.delete(query)
      void userStorage.removeItem(QUERY_KEY_PREFIX + query.queryHash)
    } else if (event.type === 'updated' && event.action.type === 'success') {
      if (isPersistable(query)) changedQueries.add(query)
      saveTimer ??= setTimeout(saveChanges, SAVE_DELAY_MS)
    }
  })
  return () => {
    saveChanges()
    unsubscribe()
  }
}
