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
  listNotesInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { cursorPagination, joinPages } from '@/api/pagination'
import { queryClient } from '@/api/query-client'
import { useIsUnreachable } from '@/api/use-is-unreachable'
import { getListState, type ListState } from '@/lib/list-state'

import { putListItem } from './note-list-model'

interface NoteItems {
  items: NoteListItem[] | undefined
  state: ListState
  isUnreachable: boolean
}

/** Lists the notes that match `searchText`, or all of them if it is empty. */
export function useNoteItems(searchText = ''): NoteItems {
  const query = useInfiniteQuery({
    ...listNotesInfiniteOptions({ query: { q: searchText || undefined } }),
    ...cursorPagination,
    select: joinPages,
    // While a search loads, the rows of the previous text stay in place.
    placeholderData: searchText ? keepPreviousData : undefined,
  })
  const isUnreachable = useIsUnreachable(query)
  return { items: query.data, state: getListState(query), isUnreachable }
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

/** Shows `note` in the cached list of all notes, whether or not the next refetch succeeds. */
export function setCachedListItem(note: Note): void {
  queryClient.setQueryData<InfiniteData<NotePage>>(
    listNotesInfiniteQueryKey({ query: {} }),
    (data) => data && { ...data, pages: putListItem(data.pages, note) },
  )
}
