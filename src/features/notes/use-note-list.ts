import { useShallow } from 'zustand/react/shallow'

import { useUploadStore } from '@/features/uploads/upload-queue'
import { type ListState, markReadyIfRowsExist } from '@/lib/list-state'
import { containsAllWords } from '@/lib/text-match'

import { useLocalRecordings } from './local-recordings'
import { useNoteDeletions } from './note-deletions'
import { useNoteDrafts } from './note-drafts'
import { getImportFailure, useNoteImports } from './note-imports'
import {
  createSnippet,
  getSearchableText,
  mergeSummaries,
  type SummaryOverride,
} from './note-list-model'
import type { NoteSummary } from './note-model'
import { getCachedNote, useNoteItems } from './note-queries'
import { useRecorder } from './recorder'

function useLocalOverrides(): SummaryOverride[] {
  const captureStatus = useRecorder(({ pauseReason }) => (pauseReason ? 'paused' : 'recording'))
  const recordings = Object.entries(useLocalRecordings())
  const imports = Object.entries(useNoteImports())
  const uploads = useUploadStore(useShallow((records) => imports.map(([id]) => records[id])))
  const drafts = useNoteDrafts()
  return [
    ...Object.entries(drafts).map(([id, { title, body, updatedAt }]): SummaryOverride => {
      const snippet = body === '' ? {} : { snippet: createSnippet(body) }
      return { id, title, ...snippet, updatedAt, localStatus: 'unsynced' }
    }),
    ...recordings.map(([id, { title, createdAt, isStopped }]): SummaryOverride => {
      const localStatus = isStopped ? 'uploading' : captureStatus
      return { id, title, updatedAt: createdAt, localStatus }
    }),
    ...imports.map(([id, noteImport], index): SummaryOverride => {
      const { kind, title, createdAt } = noteImport
      const progressStatus = kind === 'image' ? 'scanning' : 'uploading'
      const localStatus = getImportFailure(noteImport, uploads[index]) ? 'failed' : progressStatus
      return { id, title, updatedAt: createdAt, localStatus }
    }),
  ]
}

function matchesLocally({ id, title, snippet }: NoteSummary, searchText: string): boolean {
  const note = getCachedNote(id)
  const texts = [
    title,
    snippet,
    useNoteDrafts.getState()[id]?.body,
    note && getSearchableText(note),
  ]
  return containsAllWords(texts.join('\n'), searchText)
}

interface NoteList {
  notes: NoteSummary[]
  state: ListState
  /** The server is unreachable, so the search covers only the cached notes. */
  isOfflineSearch: boolean
}

/** Returns the server's notes that match `searchText`, under this device's changes. */
export function useNoteList(searchText: string): NoteList {
  const allItems = useNoteItems()
  const matchingItems = useNoteItems(searchText)
  const isOfflineSearch = searchText !== '' && matchingItems.isUnreachable
  const { items = [], state } = isOfflineSearch ? allItems : matchingItems
  const overrides = useLocalOverrides()
  const deletions = useNoteDeletions()

  const serverMatchIds = new Set(isOfflineSearch ? [] : items.map(({ id }) => id))
  const isMatch = (note: NoteSummary): boolean =>
    searchText === '' || serverMatchIds.has(note.id) || matchesLocally(note, searchText)
  const notes = mergeSummaries(items, overrides).filter(
    (note) => !deletions[note.id]?.isDeleted && isMatch(note),
  )
  return { notes, state: markReadyIfRowsExist(state, notes.length), isOfflineSearch }
}
