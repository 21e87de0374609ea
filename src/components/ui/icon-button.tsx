import type { ReactElement } from 'react'
import { View } from 'react-native'

import { type ColorName, minTouchSize, radius } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import type { IconAction } from './action'
import { Icon } from './icon'
import { PressableScale } from './pressable-scale'

interface IconButtonProps extends IconAction {
  variant?: 'plain' | 'filled' | 'primary'
  color?: ColorName
  size?: number
  hasBadge?: boolean
  isIconFilled?: boolean
  isSelected?: boolean
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : undefined,
  size = variant === 'plain' ? 22 : 20,
  hasBadge,
  isIconFilled,
  isSelected,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <PressableScale
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles.filled,
        variant === 'primary' && styles.primary,
        isSelected && styles.selected,
      ]}
    >
      <Icon color={disabled ? 'disabled' : color} icon={icon} isFilled={isIconFilled} size={size} />
      {hasBadge && <View style={styles.badge} />}
    </PressableScale>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.lg,
    height: minTouchSize,
    justifyContent: 'center',
    width: minTouchSize,
  },
  filled: { backgroundColor: colors.fill, height: 48, width: 48 },
  primary: { backgroundColor: colors.textPrimary },
  selected: { backgroundColor: colors.fill },
  badge: {
    backgroundColor: colors.danger,
    borderRadius: radius.full,
    height: 8,
    position: 'absolute',
    right: 8,
    top: 8,
    width: 8,
  },
}))
