import type { Note, Recording } from '@/api/generated'
import { defineFixtures, noop } from '@/lib/fixtures'

import { createBlankNote } from './note-model'
import { NoteEditorView, type NoteEditorViewProps } from './NoteEditorView'
import { listRecordingNotices } from './recording-notices'
import { sampleMeetingNote, sampleRecording, sampleSegments, sampleTextNote } from './sample-notes'

const textProps: NoteEditorViewProps = {
  note: sampleTextNote,
  notices: [],
  hasRecording: false,
  hasUnsyncedText: false,
  isBetaMember: true,
  isOnline: true,
  onBack: noop,
  onChangeText: noop,
  onCorrectSegment: noop,
  onDelete: noop,
  onOpenNote: noop,
  onPressSpeaker: noop,
  onRequestMinutes: noop,
  onRetry: noop,
  onShare: noop,
  onStopElsewhere: noop,
}

function createMeetingProps(
  changes: Partial<Recording>,
  note?: Partial<Note>,
): NoteEditorViewProps {
  const recording = { ...sampleRecording, ...changes }
  return {
    ...textProps,
    hasRecording: true,
    note: { ...sampleMeetingNote, ...note, recording },
    notices: listRecordingNotices(recording, { isUploading: false, isOnline: true }),
  }
}

export const playingNoteProps: NoteEditorViewProps = {
  ...createMeetingProps({}),
  playback: {
    state: 'playing',
    positionMs: 14_000,
    durationMs: 38_000,
    onPause: noop,
    onPlay: noop,
    onSeek: noop,
  },
}

const noSpeech = { speakers: [], segments: [] }
const summary =
  'Summary\nThe launch stays on 3 March.\n\nDecisions\n• The payment review does not block the beta.\n\nAction items\n• Lin Wei: send the invitations on Monday.\n• Speaker 2: finish the list by Friday.'

export const fixtures = defineFixtures(NoteEditorView, {
  text: textProps,
  blank: { ...textProps, note: createBlankNote('note-2'), onShare: undefined },
  longTitle: {
    ...textProps,
    note: {
      ...sampleTextNote,
      title: 'Questions for the landlord before we renew the lease in March',
    },
  },
  offline: { ...textProps, isOnline: false, hasUnsyncedText: true },
  conflict: { ...textProps, note: { ...sampleTextNote, conflictOfId: 'note-3' } },
  playing: playingNoteProps,
  minutes: {
    ...createMeetingProps({ minutesStatus: 'ready' }, { summary }),
    initialTab: 'minutes',
  },
  minutesPending: { ...createMeetingProps({ minutesStatus: 'pending' }), initialTab: 'minutes' },
  minutesFailed: { ...createMeetingProps({ minutesStatus: 'failed' }), initialTab: 'minutes' },
  processing: { ...createMeetingProps({ status: 'processing' }), isBetaMember: false },
  waitingForNetwork: {
    ...createMeetingProps({ status: 'recording' }, noSpeech),
    notices: ['waitingForNetwork'],
  },
  transcriptionFailed: createMeetingProps(
    { transcriptionFailed: true },
    { segments: sampleSegments.map((segment) => ({ ...segment, text: '' })) },
  ),
  recordingElsewhere: createMeetingProps({ status: 'recording' }),
  storageFullAtLimit: createMeetingProps({ audioStatus: 'storageFull', limitReached: true }),
  unsupportedAudio: createMeetingProps({ audioStatus: 'unsupported' }, noSpeech),
  playbackFailed: { ...createMeetingProps({}), onRetryPlayback: noop },
})
