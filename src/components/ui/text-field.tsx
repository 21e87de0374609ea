import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { IconButton } from './icon-button'
import { Text } from './text'
import { TextInput, type TextInputProps } from './text-input'

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean
  error?: string
  hint?: string
  prefix?: ReactNode
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  prefix,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  const message = error ?? hint
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden color="textSecondary" variant="caption" weight="medium">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {prefix}
        <TextInput
          aria-label={label}
          {...inputProps}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            color="textTertiary"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            size={20}
          />
        )}
      </View>
      {!!message && (
        <Text
          aria-live="polite"
          color={error ? 'danger' : 'textTertiary'}
          role={error ? 'alert' : undefined}
          variant="caption"
        >
          {message}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: 46, paddingRight: spacing.md },
  multiline: { minHeight: 120, paddingVertical: spacing.md },
}))
