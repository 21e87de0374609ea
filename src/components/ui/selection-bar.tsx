import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { minTouchSize, spacing } from '@/theme/tokens'

import type { IconAction } from './action'
import { Card } from './card'
import { Icon } from './icon'
import { PressableScale } from './pressable-scale'
import { Text } from './text'

interface SelectionBarProps {
  actions: (IconAction & { isDestructive?: boolean })[]
  disabled?: boolean
}

/** The commands for the selected rows. Pass it as the `footer` of a `Screen`. */
export function SelectionBar({ actions, disabled }: SelectionBarProps): ReactElement {
  return (
    <Card role="toolbar" testID="selection-bar" style={[styles.bar, disabled && styles.disabled]}>
      {actions.map(({ icon, label, onPress, isDestructive }) => {
        const color = isDestructive ? 'danger' : 'textPrimary'
        return (
          <PressableScale
            aria-label={label}
            disabled={disabled}
            key={label}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon color={color} icon={icon} />
            <Text align="center" color={color} maxFontSizeMultiplier={1.3} variant="tab">
              {label}
            </Text>
          </PressableScale>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.xs,
  },
  disabled: { opacity: 0.4 },
  action: { alignItems: 'center', flex: 1, gap: 3, minHeight: minTouchSize, paddingTop: 3 },
})
