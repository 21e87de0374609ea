import type { Note, Recording, Segment, Speaker } from '@/api/generated'
import { getPastTime } from '@/lib/fixtures'

export const sampleRecording: Recording = {
  status: 'ready',
  receivedBytes: 0,
  durationMs: 1_458_000,
  limitReached: false,
  transcriptionFailed: false,
  audioStatus: 'stored',
  minutesStatus: 'none',
}

export const sampleSpeakers: Speaker[] = [
  { id: '1', number: 1, name: 'Lin Wei' },
  { id: '2', number: 2, name: '' },
]

export const sampleSegments: Segment[] = [
  {
    speaker: '1',
    startMs: 4000,
    endMs: 10_000,
    text: 'Let’s start with the launch date. Are we still on track for the third of March?',
  },
  {
    speaker: '2',
    startMs: 11_000,
    endMs: 22_000,
    text: 'Mostly. The payment review takes one more week, but it doesn’t block the beta.',
  },
  {
    speaker: '1',
    startMs: 23_000,
    endMs: 30_000,
    text: 'Good. Then I’ll send the invitations on Monday.',
  },
  { speaker: '2', startMs: 31_000, endMs: 38_000, text: 'I’ll have the list ready by Friday' },
]

export const sampleTextNote: Note = {
  id: 'note-1',
  title: 'Questions for the landlord',
  body: 'Who pays for the kitchen’s safety check?\nCan the sign go up before the lease starts?\n\nAsk for the floor plan with the new measurements, and for a second key to the loading door.',
  revision: 3,
  speakers: [],
  segments: [],
  createdAt: getPastTime({ days: 2 }),
  updatedAt: getPastTime({ hours: 3 }),
}

export const sampleMeetingNote: Note = {
  ...sampleTextNote,
  id: 'note-0',
  title: 'Weekly sync',
  body: '',
  recording: sampleRecording,
  speakers: sampleSpeakers,
  segments: sampleSegments,
  updatedAt: getPastTime({ minutes: 40 }),
}
