import { router } from 'expo-router'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/api/connectivity'
import { SplitView, useIsWide } from '@/components/ui/split-view'
import { EmptyState } from '@/components/ui/states'

import { getUnfinishedRecordingId, useLocalRecordings } from './local-recordings'
import { deleteNoteWithUndo } from './note-deletions'
import { NoteContainer } from './NoteContainer'
import { NoteListView } from './NoteListView'
import { useNoteCreation } from './use-note-creation'
import { useNoteList } from './use-note-list'

/** The Notes tab. A note opens beside the list in a wide window, and on the stack otherwise. */
export function NotesTabContainer(): ReactElement {
  const { t } = useTranslation('notes')
  const isWide = useIsWide()
  const isOnline = useIsOnline()
  const [selectedId, setSelectedId] = useState<string>()
  const [searchText, setSearchText] = useState('')
  const query = searchText.trim()
  const { notes, state, isOfflineSearch } = useNoteList(query)
  const hasUnfinishedRecording = useLocalRecordings(getUnfinishedRecordingId) !== undefined
  const openNoteId = isWide ? selectedId : undefined

  function openNote(noteId: string): void {
    if (isWide) setSelectedId(noteId)
    else router.navigate(`/note/${noteId}`)
  }

  function deleteNote(noteId: string): void {
    if (noteId === selectedId) setSelectedId(undefined)
    deleteNoteWithUndo(noteId)
  }

  const creation = useNoteCreation(openNote)
  return (
    <SplitView
      detail={
        openNoteId && (
          <NoteContainer
            key={openNoteId}
            noteId={openNoteId}
            onClose={() => setSelectedId(undefined)}
            onReplace={setSelectedId}
          />
        )
      }
      list={
        <NoteListView
          {...creation}
          hasUnfinishedRecording={hasUnfinishedRecording}
          isOnline={isOnline && !isOfflineSearch}
          notes={notes}
          onChangeSearchText={setSearchText}
          onDelete={deleteNote}
          onOpen={openNote}
          openNoteId={openNoteId}
          query={query}
          searchText={searchText}
          state={state}
        />
      }
      placeholder={<EmptyState color="accentNotes" icon={NotebookPen} title={t('noNoteOpen')} />}
    />
  )
}
