import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ColorName, radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface ProgressBarProps {
  label: string
  /** A fraction from 0 to 1. */
  value?: number
  color?: ColorName
  /** Several adjacent fractions, in place of `value` and `color`. */
  segments?: { value: number; color: ColorName }[]
  height?: number
}

function getPercentage(fraction: number): number {
  return Number.isFinite(fraction) ? Math.min(100, Math.max(0, fraction * 100)) : 0
}

export function ProgressBar({
  label,
  value = 0,
  color = 'barDrive',
  segments = [{ value, color }],
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  const total = segments.reduce((sum, segment) => sum + segment.value, 0)
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={Math.round(getPercentage(total))}
      role="progressbar"
      style={[styles.track, { backgroundColor: colors.fill, height }]}
    >
      {segments
        .filter((segment) => segment.value > 0)
        .map((segment) => (
          <View
            key={segment.color}
            style={{
              backgroundColor: colors[segment.color],
              minWidth: height / 2,
              width: `${getPercentage(segment.value)}%`,
            }}
          />
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, flexDirection: 'row', gap: 2, overflow: 'hidden' },
})
