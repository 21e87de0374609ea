import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { useServices } from '@/device/services'
import { palettes, radius, spacing, spring } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { RowContent, type RowContentProps } from './list-row'

const THUMB_TRAVEL = 18

interface SwitchRowProps extends Pick<
  RowContentProps,
  'title' | 'subtitle' | 'subtitleColor' | 'icon' | 'leading'
> {
  value: boolean
  onValueChange: (value: boolean) => void
  disabled?: boolean
}

/** A settings row that toggles when any part of it is pressed. */
export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const { haptics } = useServices()
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, spring) }],
  }))

  function toggleValue(): void {
    haptics.play('selection')
    onValueChange(!value)
  }

  return (
    <Pressable
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      aria-label={contentProps.title}
      disabled={disabled}
      onPress={toggleValue}
      role="switch"
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <View style={styles.content}>
        <RowContent {...contentProps} />
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.lg },
  pressed: { backgroundColor: colors.inset },
  disabled: { opacity: 0.4 },
  content: { flex: 1 },
  track: { backgroundColor: colors.disabled, borderRadius: radius.full, padding: 2, width: 46 },
  checkedTrack: { backgroundColor: colors.barDrive },
  thumb: {
    backgroundColor: palettes.light.surface,
    borderRadius: radius.full,
    height: 24,
    width: 24,
  },
}))
