import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'

export interface ListState {
  /** `error` and `offline` apply only while no rows are cached. */
  status: 'loading' | 'error' | 'offline' | 'ready'
  hasRefreshError?: boolean
  isPaused?: boolean
  isLoadingMore?: boolean
  onRefresh?: () => Promise<unknown>
  /** Set only while earlier pages exist that the list has dropped. */
  onStartReached?: () => void
  onEndReached?: () => void
}

type ListQuery = UseQueryResult<unknown, unknown> | UseInfiniteQueryResult<unknown, unknown>

function getStatus(query: ListQuery): ListState['status'] {
  if (query.data !== undefined) return 'ready'
  if (query.isPaused) return 'offline'
  return query.isError ? 'error' : 'loading'
}

/** Converts a plain or infinite query to the `state` prop of `PagedList`. */
export function getListState(query: ListQuery): ListState {
  const state: ListState = {
    status: getStatus(query),
    hasRefreshError: query.isError && query.data !== undefined,
    isPaused: query.isPaused,
    onRefresh: () => query.refetch(),
  }
  if (!('fetchNextPage' in query)) return state

  const loadPreviousPage = (): void => {
    if (!query.isFetchingPreviousPage) void query.fetchPreviousPage()
  }
  return {
    ...state,
    isLoadingMore: query.isFetchingNextPage,
    onStartReached: query.hasPreviousPage ? loadPreviousPage : undefined,
    onEndReached: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage()
    },
  }
}

/** Rows from the device show even while the server's rows are unavailable. */
export function markReadyIfRowsExist(state: ListState, rowCount: number): ListState {
  return rowCount > 0 ? { ...state, status: 'ready' } : state
}
