import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Segment, Speaker } from '@/api/generated'
import { IconButton } from '@/components/ui/icon-button'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { getTint, radius, spacing } from '@/theme/tokens'
import { createThemedStyles, useTheme } from '@/theme/use-theme'

import { getSpeakerColor, getSpeakerLabel } from './note-model'

export interface SegmentActions {
  onPressSpeaker: (speaker: Speaker) => void
  /** Unset while there is no audio to play. */
  onPlaySegment?: (segment: Segment) => void
  /** Unset until the transcript is final. */
  onCorrectSegment?: (segment: Segment) => void
}

interface SegmentRowProps extends SegmentActions {
  segment: Segment
  speaker: Speaker
  /** The unfinished words that follow the segment's text. */
  pendingText: string
  /** Shown in place of a missing text. */
  placeholder: string
  isPlaying: boolean
}

export function SegmentRow(props: SegmentRowProps): ReactElement {
  const { segment, speaker, pendingText, onPressSpeaker, onPlaySegment, onCorrectSegment } = props
  const { t } = useTranslation('notes')
  const { colors } = useTheme()
  const styles = useStyles()
  const color = getSpeakerColor(speaker)
  const time = useFormatters().formatDuration(segment.startMs)
  const secondaryText = pendingText || (segment.text === '' ? props.placeholder : '')
  const text = (
    <Text>
      {segment.text}
      {segment.text !== '' && secondaryText !== '' && ' '}
      {secondaryText !== '' && <Text color="textTertiary">{secondaryText}</Text>}
    </Text>
  )
  return (
    <View
      aria-selected={props.isPlaying}
      style={[styles.row, props.isPlaying && styles.playing]}
      testID="segment"
    >
      <View style={styles.header}>
        <PressableScale
          accessibilityHint={t('speakers.hint')}
          hitSlop={13}
          onPress={() => onPressSpeaker(speaker)}
          style={styles.speaker}
        >
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Text
            color={color}
            numberOfLines={1}
            style={styles.name}
            variant="caption"
            weight="medium"
          >
            {getSpeakerLabel(t, speaker)}
          </Text>
        </PressableScale>
        <Text color="textTertiary" style={styles.time} variant="mono">
          {time}
        </Text>
        {onCorrectSegment && (
          <View style={styles.correction}>
            <IconButton
              color="textTertiary"
              icon={Pencil}
              label={t('segments.correct', { time })}
              onPress={() => onCorrectSegment(segment)}
              size={15}
            />
          </View>
        )}
      </View>
      {onPlaySegment ? (
        <Pressable
          accessibilityHint={t('segments.playFrom', { time })}
          hitSlop={{ bottom: spacing.lg }}
          onPress={() => onPlaySegment(segment)}
          role="button"
          style={({ pressed }) => pressed && styles.pressed}
        >
          {text}
        </Pressable>
      ) : (
        text
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderRadius: radius.lg,
    gap: spacing.xs,
    marginHorizontal: 6,
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
  playing: { backgroundColor: getTint(colors.barNotes) },
  pressed: { opacity: 0.6 },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  speaker: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6 },
  dot: { borderRadius: radius.full, height: 8, width: 8 },
  name: { flexShrink: 1 },
  time: { flexGrow: 1 },
  correction: { marginRight: -spacing.md, marginVertical: -13 },
}))
