import type { QueryClient } from '@tanstack/react-query'
import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import UserRound from 'lucide-react-native/icons/user-round'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'

import type { Note, Segment, SegmentCorrection, Speaker } from '@/api/generated'
import { enqueueMutation } from '@/api/offline-mutations'
import { confirmAction, promptText, showActionSheet } from '@/components/ui/dialogs'
import { i18n } from '@/i18n/i18n'

import { createSpeaker, getSpeakerLabel, type SpokenText } from './note-model'
import { getLiveTranscriptKey, getNoteKey } from './note-queries'

const MAX_NAME_LENGTH = 50
const MAX_SEGMENT_LENGTH = 5000

const t = i18n.getFixedT(null, 'notes')

/** Returns the optimistic update that applies `change` to the note and to its live transcript. */
function createCacheUpdate(
  noteId: string,
  change: (transcript: SpokenText) => Partial<SpokenText>,
): (queryClient: QueryClient) => void {
  return (queryClient) => {
    for (const key of [getNoteKey(noteId), getLiveTranscriptKey(noteId)]) {
      queryClient.setQueryData<SpokenText>(key, (data) => data && { ...data, ...change(data) })
    }
  }
}

export async function promptSpeakerName(noteId: string, speaker: Speaker): Promise<void> {
  const name = await promptText({
    title: t('speakers.rename'),
    label: t('speakers.name'),
    placeholder: getSpeakerLabel(t, { ...speaker, name: '' }),
    initialValue: speaker.name,
    isEmptyAllowed: true,
    maxLength: MAX_NAME_LENGTH,
    confirmLabel: i18n.t('save'),
  })
  if (name === null) return
  await enqueueMutation({
    operation: 'renameSpeaker',
    options: { path: { id: noteId, speaker: speaker.id }, body: { name } },
    topics: ['notes'],
    updateCache: createCacheUpdate(noteId, ({ speakers }) => ({
      speakers: speakers.map((other) => (other.id === speaker.id ? { ...other, name } : other)),
    })),
  })
}

async function confirmMerge(noteId: string, speaker: Speaker, target: Speaker): Promise<void> {
  const labels = { name: getSpeakerLabel(t, speaker), target: getSpeakerLabel(t, target) }
  const isConfirmed = await confirmAction({
    title: t('speakers.mergeTitle'),
    message: t('speakers.mergeMessage', labels),
    confirmLabel: t('speakers.merge'),
  })
  if (!isConfirmed) return
  await enqueueMutation({
    operation: 'mergeSpeaker',
    options: { path: { id: noteId, speaker: speaker.id }, body: { into: target.id } },
    topics: ['notes'],
    updateCache: createCacheUpdate(noteId, ({ speakers, segments }) => ({
      speakers: speakers.filter(({ id }) => id !== speaker.id),
      segments: segments.map((segment) =>
        segment.speaker === speaker.id ? { ...segment, speaker: target.id } : segment,
      ),
    })),
  })
}

/** Offers renaming, and merging once the transcript is final. */
export function showSpeakerMenu({ id, speakers, recording }: Note, speaker: Speaker): void {
  const otherSpeakers = speakers.filter((other) => other.id !== speaker.id)
  const targets = recording?.status === 'ready' ? otherSpeakers : []
  const renameSpeaker = (): void => void promptSpeakerName(id, speaker)
  if (targets.length === 0) return renameSpeaker()
  showActionSheet({
    title: getSpeakerLabel(t, speaker),
    actions: [
      { icon: Pencil, label: t('speakers.rename'), onPress: renameSpeaker },
      ...targets.map((target) => ({
        icon: Merge,
        label: t('speakers.mergeInto', { name: getSpeakerLabel(t, target) }),
        onPress: () => void confirmMerge(id, speaker, target),
      })),
    ],
  })
}

function enqueueCorrection(noteId: string, { startMs }: Segment, body: SegmentCorrection): void {
  void enqueueMutation({
    operation: 'correctSegment',
    options: { path: { id: noteId, startMs }, body },
    topics: ['notes'],
    updateCache: createCacheUpdate(noteId, ({ speakers, segments }) => {
      const isNewSpeaker = body.speaker && !speakers.some(({ id }) => id === body.speaker)
      return {
        speakers: isNewSpeaker ? [...speakers, createSpeaker(speakers)] : speakers,
        segments: segments.map((other) =>
          other.startMs === startMs ? { ...other, ...body } : other,
        ),
      }
    }),
  })
}

async function promptSegmentText(noteId: string, segment: Segment): Promise<void> {
  const text = await promptText({
    title: t('segments.correctText'),
    label: t('segments.text'),
    initialValue: segment.text,
    isEmptyAllowed: true,
    maxLength: MAX_SEGMENT_LENGTH,
    multiline: true,
    confirmLabel: i18n.t('save'),
  })
  if (text !== null) enqueueCorrection(noteId, segment, { text })
}

export function showSegmentMenu({ id, speakers }: Note, segment: Segment): void {
  const assignSpeaker = (speaker: Speaker): void =>
    enqueueCorrection(id, segment, { speaker: speaker.id })
  showActionSheet({
    actions: [
      {
        icon: Pencil,
        label: t('segments.correctText'),
        onPress: () => void promptSegmentText(id, segment),
      },
      ...speakers
        .filter((speaker) => speaker.id !== segment.speaker)
        .map((speaker) => ({
          icon: UserRound,
          label: t('segments.saidBy', { name: getSpeakerLabel(t, speaker) }),
          onPress: () => assignSpeaker(speaker),
        })),
      {
        icon: UserRoundPlus,
        label: t('segments.saidByOther'),
        onPress: () => assignSpeaker(createSpeaker(speakers)),
      },
    ],
  })
}
