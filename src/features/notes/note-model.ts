import type { TFunction } from 'i18next'

import type { Note, NoteListItem, Segment, Speaker } from '@/api/generated'
import type { ColorName } from '@/theme/tokens'

export const MAX_TITLE_LENGTH = 200
export const MAX_BODY_LENGTH = 200_000

const speakerColors: ColorName[] = [
  'accentMail',
  'accentNotes',
  'accentDrive',
  'danger',
  'accentBills',
  'textSecondary',
]

export type NoteText = Pick<Note, 'title' | 'body'>
export type SpokenText = Pick<Note, 'speakers' | 'segments'>

/** What this device is still doing with a note. */
export type LocalStatus = 'unsynced' | 'recording' | 'paused' | 'uploading' | 'scanning' | 'failed'

export interface NoteSummary extends Omit<NoteListItem, 'createdAt'> {
  localStatus?: LocalStatus
}

export function createBlankNote(id: string, title = ''): Note {
  const time = new Date().toISOString()
  const content = { title, body: '', speakers: [], segments: [] }
  return { id, ...content, revision: 0, createdAt: time, updatedAt: time }
}

export function isOnServer({ revision, recording }: Note): boolean {
  return revision > 0 || recording !== undefined
}

/** A speaker that is not listed yet is numbered by its ID. */
export function getSpeaker(speakers: Speaker[], id: string): Speaker {
  return speakers.find((speaker) => speaker.id === id) ?? { id, number: Number(id), name: '' }
}

export function getSpeakerLabel(t: TFunction<'notes'>, { name, number }: Speaker): string {
  return name || t('speakerNumber', { number: String(number) })
}

export function getSpeakerColor({ number }: Speaker): ColorName {
  return speakerColors[(number - 1) % speakerColors.length] ?? 'textSecondary'
}

export function createSpeaker(speakers: Speaker[]): Speaker {
  const id = Math.max(0, ...speakers.map((speaker) => Number(speaker.id))) + 1
  const number = Math.max(0, ...speakers.map((speaker) => speaker.number)) + 1
  return { id: String(id), number, name: '' }
}

/** Returns the index of the last segment that has started at `positionMs`, or -1. */
export function findSegmentIndex(segments: Segment[], positionMs: number): number {
  // A player may land a few milliseconds before the position that it was asked for.
  const toleranceMs = 100
  return segments.findLastIndex(({ startMs }) => startMs <= positionMs + toleranceMs)
}

/** Returns everything but the title as plain text. */
export function formatNoteContent(
  t: TFunction<'notes'>,
  formatDuration: (durationMs: number) => string,
  { body, summary, speakers, segments }: Note,
): string {
  const lines = segments
    .filter(({ text }) => text !== '')
    .map(({ speaker, startMs, text }) => {
      const label = getSpeakerLabel(t, getSpeaker(speakers, speaker))
      return `${label} (${formatDuration(startMs)}): ${text}`
    })
  const sections = [
    body.trim(),
    summary && `${t('tabs.minutes')}\n${summary}`,
    lines.length > 0 && [t('tabs.transcript'), ...lines].join('\n'),
  ]
  return sections.filter(Boolean).join('\n\n')
}
