import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query'

import type { Note, NoteListItem, NotePage } from '@/api/generated'
import {
  getNoteQueryKey,
  listNotesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/api/query-client'
import { getListState, type ListState } from '@/lib/list-state'

/** Lists the notes that match `searchText`, or all of them if it is empty. */
export function useNoteItems(searchText = ''): {
  items: NoteListItem[] | undefined
  state: ListState
} {
  const query = useInfiniteQuery({
    ...listNotesInfiniteOptions({ query: { q: searchText || undefined } }),
    initialPageParam: {},
    getNextPageParam: (page: NotePage) => page.nextCursor,
    select: ({ pages }: InfiniteData<NotePage>) => pages.flatMap((page) => page.items),
    // While a search loads, the rows of the previous text stay in place.
    placeholderData: searchText ? keepPreviousData : undefined,
  })
  return { items: query.data, state: getListState(query) }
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
