import type { ReactElement } from 'react'
import { View } from 'react-native'

import { radius } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { PressableScale } from './pressable-scale'
import { Text } from './text'

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <PressableScale
            aria-selected={isSelected}
            hitSlop={{ bottom: 6, top: 6 }}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="tab"
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              adjustsFontSizeToFit
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              variant="secondary"
              weight="medium"
            >
              {option.label}
            </Text>
          </PressableScale>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    backgroundColor: colors.fill,
    borderRadius: radius.md,
    flexDirection: 'row',
    padding: 2,
  },
  segment: {
    alignItems: 'center',
    borderRadius: radius.sm,
    flex: 1,
    justifyContent: 'center',
    minHeight: 32,
    paddingHorizontal: 2,
  },
  selected: { backgroundColor: colors.raised, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)' },
}))
