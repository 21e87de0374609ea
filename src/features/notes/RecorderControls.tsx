import Mic from 'lucide-react-native/icons/mic'
import Pause from 'lucide-react-native/icons/pause'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { LevelMeter } from './LevelMeter'
import type { PauseReason } from './recorder'

export interface RecorderControlsProps {
  pauseReason: PauseReason | null
  elapsedMs: number
  levels: number[]
  isBetaMember: boolean
  onPause: () => void
  onResume: () => void
  onStop: () => void
}

export function RecorderControls(props: RecorderControlsProps): ReactElement {
  const { pauseReason, elapsedMs, levels, isBetaMember, onPause, onResume, onStop } = props
  const { t } = useTranslation('notes')
  const { formatDuration } = useFormatters()
  const styles = useStyles()
  const isPaused = pauseReason !== null
  return (
    <>
      <LevelMeter isActive={!isPaused} levels={levels} />
      <View style={styles.controls}>
        <View style={[styles.dot, isPaused && styles.pausedDot]} />
        <View style={styles.time}>
          <Text isMonospace maxFontSizeMultiplier={1.2} role="timer" variant="title">
            {formatDuration(elapsedMs)}
          </Text>
        </View>
        <IconButton
          color={isPaused ? 'danger' : undefined}
          icon={isPaused ? Mic : Pause}
          label={t(isPaused ? 'recorder.resume' : 'recorder.pause')}
          onPress={isPaused ? onResume : onPause}
          variant="filled"
        />
        <Button
          accessibilityLabel={t(isBetaMember ? 'recorder.stopWithMinutes' : 'recorder.stop')}
          icon={Square}
          label={t('recorder.stop')}
          onPress={onStop}
          style={styles.stop}
        />
      </View>
      {isBetaMember && (
        <View style={styles.notice}>
          <Icon color="accentAi" icon={Sparkles} size={14} />
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.noticeText}
            variant="caption"
          >
            {t('recorder.minutesNotice')}
          </Text>
        </View>
      )}
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  dot: { backgroundColor: colors.danger, borderRadius: radius.full, height: 8, width: 8 },
  pausedDot: { backgroundColor: colors.disabled },
  time: { flex: 1 },
  stop: { minWidth: 104 },
  notice: { alignItems: 'center', flexDirection: 'row', gap: 6, justifyContent: 'flex-end' },
  noticeText: { flexShrink: 1 },
}))
