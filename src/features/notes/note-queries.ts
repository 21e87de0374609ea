import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import type { InfiniteData, QueryKey } from '@tanstack/react-query'

import type { Note, NotePage } from '@/api/generated'
import { getNoteQueryKey, listNotesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/api/query-client'

/** Lists the notes that match `searchText`, or all of them if it is empty. */
export function useNotePages(
  searchText = '',
): UseInfiniteQueryResult<InfiniteData<NotePage>, unknown> {
  return useInfiniteQuery({
    ...listNotesInfiniteOptions(searchText ? { query: { q: searchText } } : undefined),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
  })
}

export function getNoteKey(id: string): QueryKey {
  return getNoteQueryKey({ path: { id } })
}

export function getLiveTranscriptKey(id: string): QueryKey {
  return [{ _id: 'liveTranscript', id }]
}

export function getCachedNote(id: string): Note | undefined {
  return queryClient.getQueryData<Note>(getNoteKey(id))
}

/** Also cancels a fetch in progress, whose response may be older than `note`. */
export function setCachedNote(note: Note): void {
  void queryClient.cancelQueries({ queryKey: getNoteKey(note.id) })
  queryClient.setQueryData(getNoteKey(note.id), note)
}
