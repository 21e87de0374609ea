import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import type { NoteSummary } from './note-model'
import { NoteListView, type NoteListViewProps } from './NoteListView'
import { sampleRecording } from './sample-notes'

function createSummaries(notes: Partial<NoteSummary>[]): NoteSummary[] {
  return notes.map((note, index) => ({
    id: `note-${index}`,
    title: '',
    snippet: '',
    updatedAt: getPastTime({ hours: index * index * 9, minutes: 40 }),
    ...note,
  }))
}

const notes = createSummaries([
  {
    title: 'Weekly sync',
    snippet: 'Let’s start with the launch date. Are we still on track for the third of March?',
    recording: sampleRecording,
  },
  {
    title: 'Questions for the landlord',
    snippet: 'Who pays for the kitchen’s safety check? Can the sign go up before the lease starts?',
  },
  { title: '周末采购', snippet: '龙井茶两盒、电池、打印纸，顺路取快递。' },
  {
    title: 'Supplier call',
    snippet: 'We can deliver the shelves a week before the launch.',
    recording: { ...sampleRecording, durationMs: 412_000 },
  },
  {
    title: 'Scan, 2 Jan 16:20',
    snippet: 'The lifts will be serviced on Thursday from 9:00 to 12:00.',
  },
  {
    title: 'Ideas for the opening weekend, the window display and the tasting table',
    snippet: 'Free tea for the first fifty visitors',
  },
])

export const noteListProps: NoteListViewProps = {
  notes,
  state: { status: 'ready' },
  searchText: '',
  query: '',
  isOnline: true,
  hasUnfinishedRecording: false,
  onChangeSearchText: noop,
  onDelete: noop,
  onImportAudio: noop,
  onOpen: noop,
  onRecord: noop,
  onScanImage: noop,
  onWrite: noop,
}

const noNotes = { ...noteListProps, notes: [] }

export const fixtures = defineFixtures(
  NoteListView,
  {
    list: noteListProps,
    statuses: {
      ...noteListProps,
      hasUnfinishedRecording: true,
      notes: createSummaries([
        { title: 'Recording, 10 Jan 14:05', localStatus: 'recording' },
        { title: 'Scan, 10 Jan 09:12', localStatus: 'scanning' },
        { title: 'Scan, 9 Jan 18:40', localStatus: 'failed' },
        { title: 'Interview', recording: { ...sampleRecording, status: 'processing' } },
        { title: 'Site visit', recording: { ...sampleRecording, transcriptionFailed: true } },
        { snippet: 'Paint, brushes, tape', conflictOfId: 'note-9' },
      ]),
    },
    offline: {
      ...noteListProps,
      isOnline: false,
      notes: notes.map((note, index): NoteSummary =>
        index === 1 ? { ...note, localStatus: 'unsynced' } : note,
      ),
    },
    search: {
      ...noteListProps,
      searchText: 'launch',
      query: 'launch',
      notes: notes.filter(({ snippet }) => snippet.includes('launch')),
    },
    noResults: { ...noNotes, searchText: 'invoice', query: 'invoice' },
    empty: noNotes,
    loading: { ...noNotes, state: { status: 'loading' } },
    error: { ...noNotes, state: { status: 'error' } },
  },
  { tab: 'notes' },
)
