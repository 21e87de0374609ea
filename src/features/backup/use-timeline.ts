import { useInfiniteQuery } from '@tanstack/react-query'

import type { DriveFile, FileSource } from '@/api/generated'
import { listTimelineInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { cursorPagination, joinPages } from '@/api/pagination'
import { getListState, type ListState } from '@/lib/list-state'

/** The user's files of one source, from every folder, newest first. */
export function useTimeline(source: FileSource): { files: DriveFile[]; listState: ListState } {
  const timeline = useInfiniteQuery({
    ...listTimelineInfiniteOptions({ query: { source } }),
    ...cursorPagination,
    initialPageParam: { query: { source } },
    select: joinPages,
  })
  return { files: timeline.data ?? [], listState: getListState(timeline) }
}
