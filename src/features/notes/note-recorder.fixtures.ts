import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { LEVEL_COUNT } from './audio-level'
import { RecorderView, type RecorderViewProps } from './RecorderView'
import { sampleRecording, sampleSegments, sampleSpeakers } from './sample-notes'

const transcript = {
  recording: sampleRecording,
  speakers: sampleSpeakers,
  segments: sampleSegments,
  pendingText: 'and share it with the',
}

const props: RecorderViewProps = {
  title: 'Weekly sync',
  transcript,
  pauseReason: null,
  elapsedMs: 38_000,
  levels: Array.from(
    { length: LEVEL_COUNT },
    (_, index) => 0.2 + 0.8 * Math.abs(Math.sin(index * 1.7) * Math.cos(index / 4)),
  ),
  isBetaMember: false,
  isOnline: true,
  onBack: noop,
  onGrantAccess: noop,
  onPause: noop,
  onPressSpeaker: noop,
  onRename: noop,
  onResume: noop,
  onStop: noop,
}

const startProps = { ...props, transcript: undefined, elapsedMs: 0, levels: [] }

export const fixtures = defineFixtures(RecorderView, {
  live: props,
  betaMember: { ...props, isBetaMember: true, elapsedMs: 3_725_000 },
  starting: startProps,
  paused: { ...props, pauseReason: 'user' },
  denied: { ...startProps, pauseReason: 'denied' },
  microphoneLost: { ...props, pauseReason: 'unavailable' },
  appClosed: { ...props, pauseReason: 'appClosed' },
  offline: { ...props, transcript: undefined, isOnline: false },
  storageFull: {
    ...props,
    transcript: undefined,
    refusalMessage: i18n.t('notes:errors.storageFull'),
  },
  engineDown: {
    ...props,
    transcript: {
      ...transcript,
      recording: { ...sampleRecording, transcriptionFailed: true },
      segments: sampleSegments.map((segment) => ({ ...segment, text: '' })),
      pendingText: '',
    },
  },
})
