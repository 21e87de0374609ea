import NotebookPen from 'lucide-react-native/icons/notebook-pen'

import { SplitView } from '@/components/ui/split-view'
import { EmptyState } from '@/components/ui/states'
import { defineFixtures } from '@/lib/fixtures'

import { playingNoteProps } from './note-editor.fixtures'
import { NoteEditorView } from './NoteEditorView'
import { NoteListView } from './NoteListView'
import { noteListProps } from './notes.fixtures'

const placeholder = (
  <EmptyState color="accentNotes" icon={NotebookPen} title="Choose a note to open" />
)

export const fixtures = defineFixtures(
  SplitView,
  {
    open: {
      list: <NoteListView {...noteListProps} openNoteId="note-0" />,
      detail: <NoteEditorView {...playingNoteProps} onBack={undefined} />,
      placeholder,
    },
    nothingOpen: { list: <NoteListView {...noteListProps} />, detail: undefined, placeholder },
  },
  { tab: 'notes' },
)
