import type { ReactElement } from 'react'
import { View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { LEVEL_COUNT } from './audio-level'

const RECENT_BAR_COUNT = 10
const BAR_WIDTH = 3
const MAX_BAR_HEIGHT = 36

interface LevelMeterProps {
  /** Fractions from 0 to 1, oldest first. */
  levels: number[]
  isActive: boolean
}

export function LevelMeter({ levels, isActive }: LevelMeterProps): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => {
        const age = LEVEL_COUNT - index
        const height = Math.max(BAR_WIDTH, (levels.at(-age) ?? 0) * MAX_BAR_HEIGHT)
        const isRecent = isActive && age <= RECENT_BAR_COUNT
        return <View key={index} style={[styles.bar, isRecent && styles.recent, { height }]} />
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  meter: {
    alignItems: 'center',
    flexDirection: 'row',
    height: MAX_BAR_HEIGHT + spacing.sm,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  bar: { backgroundColor: colors.disabled, borderRadius: radius.full, width: BAR_WIDTH },
  recent: { backgroundColor: colors.accentNotes },
}))
