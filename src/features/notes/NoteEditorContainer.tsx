import { type ReactElement, useState } from 'react'

import { getAuthorizedSource } from '@/api/client'
import { useIsOnline } from '@/api/connectivity'
import type { Note } from '@/api/generated'
import { useAudioPlayback } from '@/features/viewer/use-audio-playback'
import { useIsAiBetaMember } from '@/session/use-current-user'

import { useLocalRecordings } from './local-recordings'
import { deleteNoteWithUndo } from './note-deletions'
import { editNote } from './note-drafts'
import { NoteEditorView } from './NoteEditorView'
import { listRecordingNotices } from './recording-notices'
import { useRefusalMessage } from './sync-loop'
import { showSegmentMenu, showSpeakerMenu } from './transcript-commands'
import { useNoteCommands } from './use-note-commands'

interface NoteEditorContainerProps {
  note: Note
  hasUnsyncedText: boolean
  onBack: (() => void) | undefined
  onClose: () => void
  onOpenNote: (noteId: string) => void
}

export function NoteEditorContainer({
  onClose,
  ...viewProps
}: NoteEditorContainerProps): ReactElement {
  const { note } = viewProps
  const isOnline = useIsOnline()
  const isUploading = useLocalRecordings((recordings) => note.id in recordings)
  const isBetaMember = useIsAiBetaMember()
  const refusalMessage = useRefusalMessage(note.id)
  const commands = useNoteCommands(note)

  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false)
  const canPlay = note.audioFileId !== undefined && isOnline && !hasPlaybackFailed
  const audioSource = canPlay ? getAuthorizedSource(`/files/${note.audioFileId}`) : undefined
  const playback = useAudioPlayback(audioSource, () => setHasPlaybackFailed(true))

  return (
    <NoteEditorView
      {...viewProps}
      {...commands}
      hasRecording={isUploading || note.recording !== undefined}
      isBetaMember={isBetaMember}
      isOnline={isOnline}
      notices={listRecordingNotices(note.recording, { isUploading, isOnline })}
      onChangeText={(changes) => editNote(note, changes)}
      onCorrectSegment={(segment) => showSegmentMenu(note, segment)}
      onDelete={() => {
        onClose()
        deleteNoteWithUndo(note.id)
      }}
      onPressSpeaker={(speaker) => showSpeakerMenu(note, speaker)}
      onRetryPlayback={hasPlaybackFailed ? () => setHasPlaybackFailed(false) : undefined}
      playback={canPlay ? playback : undefined}
      refusalMessage={refusalMessage}
    />
  )
}
