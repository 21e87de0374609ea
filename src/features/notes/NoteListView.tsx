import CloudOff from 'lucide-react-native/icons/cloud-off'
import FileHeadphone from 'lucide-react-native/icons/file-headphone'
import Mic from 'lucide-react-native/icons/mic'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import ScanText from 'lucide-react-native/icons/scan-text'
import SquarePen from 'lucide-react-native/icons/square-pen'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { FloatingButton } from '@/components/ui/floating-button'
import { IconButton } from '@/components/ui/icon-button'
import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { EmptyState, NoResultsState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'

import type { NoteSummary } from './note-model'
import { NoteRow } from './NoteRow'
import type { NoteCreation } from './use-note-creation'

const MAX_SEARCH_LENGTH = 200

export interface NoteListViewProps extends NoteCreation {
  notes: NoteSummary[]
  state: ListState
  searchText: string
  /** The search that `notes` answers, which trails `searchText` while the user types. */
  query: string
  openNoteId?: string
  isOnline: boolean
  hasUnfinishedRecording: boolean
  onChangeSearchText: (text: string) => void
  onOpen: (noteId: string) => void
  onDelete: (noteId: string) => void
}

export function NoteListView(props: NoteListViewProps): ReactElement {
  const { notes, state, query, openNoteId, isOnline, onOpen, onDelete, onWrite } = props
  const { t } = useTranslation('notes')
  const emptyState = (
    <EmptyState
      action={{ label: t('empty.action'), onPress: onWrite }}
      color="accentNotes"
      icon={NotebookPen}
      message={t('empty.message')}
      title={t('empty.title')}
    />
  )
  return (
    <Screen
      actions={
        <>
          <IconButton icon={FileHeadphone} label={t('importAudio')} onPress={props.onImportAudio} />
          <IconButton icon={ScanText} label={t('scanImage')} onPress={props.onScanImage} />
          <IconButton icon={SquarePen} label={t('newNote')} onPress={onWrite} />
        </>
      }
      floatingButton={
        <FloatingButton
          icon={Mic}
          label={t(props.hasUnfinishedRecording ? 'openRecorder' : 'record')}
          onPress={props.onRecord}
        />
      }
      title={t('title')}
      toolbar={
        <SearchField
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={props.onChangeSearchText}
          placeholder={t('search')}
          value={props.searchText}
        />
      }
    >
      {!isOnline && <Banner icon={CloudOff} message={t(query ? 'offlineSearch' : 'offline')} />}
      <PagedList
        empty={query ? <NoResultsState query={query} /> : emptyState}
        getKey={({ id }) => id}
        items={notes}
        renderItem={(note) => (
          <NoteRow
            isSelected={note.id === openNoteId}
            note={note}
            onDelete={onDelete}
            onOpen={onOpen}
            query={query}
          />
        )}
        state={state}
      />
    </Screen>
  )
}
