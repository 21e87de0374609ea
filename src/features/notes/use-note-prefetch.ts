import { useEffect } from 'react'

import { useIsOnline } from '@/api/connectivity'
import type { NoteListItem } from '@/api/generated'
import { getNoteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/api/query-client'

import { getCachedNote, useNoteItems } from './note-queries'

const PREFETCHED_NOTE_COUNT = 50

function isCached({ id, updatedAt, recording }: NoteListItem): boolean {
  const note = getCachedNote(id)
  return note?.updatedAt === updatedAt && note.recording?.status === recording?.status
}

/** Fetches one note at a time, so that a note the user opens does not wait behind them. */
async function prefetchNotes(items: NoteListItem[], signal: AbortSignal): Promise<void> {
  for (const item of items.slice(0, PREFETCHED_NOTE_COUNT)) {
    if (signal.aborted) return
    if (isCached(item)) continue
    await queryClient.prefetchQuery({ ...getNoteOptions({ path: { id: item.id } }), staleTime: 0 })
  }
}

/** Keeps the list and the latest notes in the cache, where they can be read offline. */
export function useNotePrefetch(): void {
  const isOnline = useIsOnline()
  const { items } = useNoteItems()
  useEffect(() => {
    if (!isOnline || !items) return undefined
    const controller = new AbortController()
    void prefetchNotes(items, controller.signal)
    return () => controller.abort()
  }, [isOnline, items])
}
