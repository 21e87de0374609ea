import { type ReactElement, useEffect, useEffectEvent } from 'react'

import { useIsOnline } from '@/api/connectivity'
import { useUploadStore } from '@/features/uploads/upload-queue'

import { ImportView } from './ImportView'
import { getUnfinishedRecordingId, useLocalRecordings } from './local-recordings'
import { useLatestConflict } from './note-drafts'
import { discardImport, getImportFailure, retryImport, useNoteImports } from './note-imports'
import { NoteEditorContainer } from './NoteEditorContainer'
import { NoteUnavailableView } from './NoteUnavailableView'
import { RecorderContainer } from './RecorderContainer'
import { useNoteCreation } from './use-note-creation'
import { useOpenNote } from './use-open-note'

interface NoteContainerProps {
  noteId: string
  hasBackButton?: boolean
  onClose: () => void
  /** Shows another note in place of this one. */
  onReplace: (noteId: string) => void
}

/** Shows a note as an import in progress, as the live recorder, or as the editor. */
export function NoteContainer(props: NoteContainerProps): ReactElement {
  const { noteId, hasBackButton, onClose, onReplace } = props
  const noteImport = useNoteImports((imports) => imports[noteId])
  const upload = useUploadStore((uploads) => uploads[noteId])
  const isOnline = useIsOnline()
  const { onImportAudio, onScanImage } = useNoteCreation((nextId) => {
    onReplace(nextId)
    discardImport(noteId)
  })
  if (!noteImport) return <StoredNoteContainer {...props} />

  return (
    <ImportView
      failure={getImportFailure(noteImport, upload)}
      isOnline={isOnline}
      kind={noteImport.kind}
      onBack={hasBackButton ? onClose : undefined}
      onChooseAnother={noteImport.kind === 'image' ? onScanImage : onImportAudio}
      onDiscard={() => {
        onClose()
        discardImport(noteId)
      }}
      onRetry={() => retryImport(noteId, noteImport)}
      title={noteImport.title}
      uploadedFraction={
        upload?.state === 'done' ? 1 : (upload?.uploadedBytes ?? 0) / (upload?.sizeBytes || 1)
      }
    />
  )
}

function StoredNoteContainer(props: NoteContainerProps): ReactElement {
  const { noteId, hasBackButton, onClose, onReplace } = props
  const { note, state, isDeleted, hasUnsyncedText } = useOpenNote(noteId)
  const isRecording = useLocalRecordings(getUnfinishedRecordingId) === noteId
  const openConflictCopy = useEffectEvent(onReplace)
  useEffect(
    () =>
      useLatestConflict.subscribe((conflict) => {
        if (conflict.noteId === noteId && conflict.copyId) openConflictCopy(conflict.copyId)
      }),
    [noteId],
  )

  const onBack = hasBackButton ? onClose : undefined
  if (!note) return <NoteUnavailableView isDeleted={isDeleted} onBack={onBack} state={state} />
  if (isRecording) return <RecorderContainer note={note} onBack={onBack} onClose={onClose} />
  return (
    <NoteEditorContainer
      hasUnsyncedText={hasUnsyncedText}
      note={note}
      onBack={onBack}
      onClose={onClose}
      onOpenNote={onReplace}
    />
  )
}
