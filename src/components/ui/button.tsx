import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { type ColorName, radius, reducedMaxFontScale, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { Action } from './action'
import { Icon } from './icon'
import { PressableScale } from './pressable-scale'
import { Text } from './text'

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'ai' | 'plain'

const variantColors: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'textPrimary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'textPrimary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  ai: { background: 'accentAi', foreground: 'onPrimary' },
  plain: { foreground: 'textPrimary' },
}

interface ButtonProps extends Action {
  variant?: ButtonVariant
  size?: 'regular' | 'small'
  /** Overrides the colour of the label and icon. */
  color?: ColorName
  isLoading?: boolean
  disabled?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  color,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  // A faded accent colour would leave its label unreadable in the dark theme.
  const isNeutral = disabled && variant !== 'plain'
  const { background, foreground } = variantColors[isNeutral ? 'secondary' : variant]
  const contentColor = color ?? foreground
  const isSmall = size === 'small'
  return (
    <PressableScale
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? 5 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.plain,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} size="small" />}
      {!isLoading && icon && <Icon color={contentColor} icon={icon} size={isSmall ? 16 : 18} />}
      <Text
        align="center"
        color={contentColor}
        maxFontSizeMultiplier={reducedMaxFontScale}
        style={styles.label}
        variant={isSmall ? 'secondary' : 'label'}
        weight="medium"
      >
        {label}
      </Text>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  regular: {
    borderRadius: radius.lg,
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  small: {
    borderRadius: radius.sm,
    gap: 6,
    minHeight: 34,
    minWidth: 34,
    paddingHorizontal: spacing.md,
  },
  plain: { paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
})
