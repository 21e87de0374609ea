import AudioLines from 'lucide-react-native/icons/audio-lines'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import type { Note, Segment, Speaker } from '@/api/generated'
import { EmptyState } from '@/components/ui/states'
import type { AudioPlayback } from '@/features/viewer/use-audio-playback'

import { findSegmentIndex } from './note-model'
import { TranscriptList } from './TranscriptList'

export interface TranscriptPaneProps {
  note: Note
  /** Unset while there is no audio to play. */
  playback?: AudioPlayback
  onPressSpeaker: (speaker: Speaker) => void
  onCorrectSegment: (segment: Segment) => void
}

export function TranscriptPane(props: TranscriptPaneProps): ReactElement {
  const { note, playback, onPressSpeaker, onCorrectSegment } = props
  const { t } = useTranslation('notes')
  const { recording, segments, speakers } = note
  const isFinal = recording?.status === 'ready'
  if (segments.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          color="accentNotes"
          icon={AudioLines}
          title={t(isFinal ? 'noSpeech' : 'noTranscriptYet')}
        />
      </ScrollView>
    )
  }

  const hasStarted = playback && (playback.state === 'playing' || playback.positionMs > 0)
  function playSegment({ startMs }: Segment): void {
    playback?.onSeek(startMs)
    playback?.onPlay()
  }
  return (
    <TranscriptList
      onCorrectSegment={isFinal ? onCorrectSegment : undefined}
      onPlaySegment={playback && playSegment}
      onPressSpeaker={onPressSpeaker}
      placeholder={isFinal ? t('statuses.notTranscribed') : '…'}
      playingIndex={hasStarted ? findSegmentIndex(segments, playback.positionMs) : undefined}
      segments={segments}
      speakers={speakers}
    />
  )
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
})
