import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { minTouchSize, radius, spacing } from '@/theme/tokens'
import { createThemedStyles, useTheme } from '@/theme/use-theme'

import type { AudioPlayback } from './use-audio-playback'

const SKIP_MS = 15_000

function Scrubber({ positionMs, durationMs, onSeek }: AudioPlayback): ReactElement {
  const { t } = useTranslation('viewer')
  const { formatDuration } = useFormatters()
  const styles = useStyles()
  const [trackWidth, setTrackWidth] = useState(1)
  const [draggedMs, setDraggedMs] = useState<number | null>(null)
  const shownMs = draggedMs ?? positionMs
  const toPositionMs = (x: number): number => Math.min(Math.max(x / trackWidth, 0), 1) * durationMs

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => setDraggedMs(toPositionMs(x)))
    .onUpdate(({ x }) => setDraggedMs(toPositionMs(x)))
    .onFinalize(({ x }) => {
      onSeek(toPositionMs(x))
      setDraggedMs(null)
    })

  return (
    <View>
      <GestureDetector gesture={dragGesture}>
        <View
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          accessible
          aria-label={t('playbackPosition')}
          aria-valuetext={formatDuration(shownMs)}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionMs + (nativeEvent.actionName === 'increment' ? SKIP_MS : -SKIP_MS))
          }
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          role="slider"
          style={styles.scrubber}
        >
          <View style={styles.track}>
            <View style={[styles.elapsed, { width: `${(100 * shownMs) / (durationMs || 1)}%` }]} />
            <View style={styles.thumb} />
          </View>
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <Text color="textTertiary" variant="mono">
          {formatDuration(shownMs)}
        </Text>
        <Text color="textTertiary" variant="mono">
          {formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  )
}

export function AudioControls(playback: AudioPlayback): ReactElement {
  const { state, positionMs, onPlay, onPause, onSeek } = playback
  const { t } = useTranslation('viewer')
  const { colors } = useTheme()
  const styles = useStyles()
  const isPlaying = state === 'playing'
  return (
    <View style={styles.controls}>
      <Scrubber {...playback} />
      <View style={styles.buttons}>
        <IconButton
          icon={RotateCcw}
          label={t('skipBack')}
          onPress={() => onSeek(positionMs - SKIP_MS)}
        />
        <PressableScale
          aria-label={t(isPlaying ? 'pause' : 'play')}
          onPress={isPlaying ? onPause : onPlay}
          style={styles.playButton}
        >
          {state === 'loading' ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon color="onPrimary" icon={isPlaying ? Pause : Play} isFilled size={24} />
          )}
        </PressableScale>
        <IconButton
          icon={RotateCw}
          label={t('skipForward')}
          onPress={() => onSeek(positionMs + SKIP_MS)}
        />
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: spacing.sm, width: '100%' },
  scrubber: { height: minTouchSize, justifyContent: 'center' },
  track: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.full,
    flexDirection: 'row',
    height: 4,
    pointerEvents: 'none',
  },
  elapsed: { backgroundColor: colors.textPrimary, borderRadius: radius.full, height: 4 },
  thumb: {
    backgroundColor: colors.textPrimary,
    borderRadius: radius.full,
    height: 14,
    marginHorizontal: -7,
    width: 14,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.sm },
  buttons: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xl,
    justifyContent: 'center',
  },
  playButton: {
    alignItems: 'center',
    backgroundColor: colors.textPrimary,
    borderRadius: radius.full,
    height: 60,
    justifyContent: 'center',
    width: 60,
  },
}))
