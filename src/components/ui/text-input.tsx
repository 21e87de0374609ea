import type { ReactElement, Ref } from 'react'
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native'

import { getMaxFontScale, type TextVariant, typography } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant
  ref?: Ref<NativeTextInput>
}

/** An input with the theme's font and colours, and no frame or label. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme()
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...font } = typography[variant]
  return (
    <NativeTextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textTertiary}
      {...props}
      style={[
        styles.input,
        font,
        { color: colors.textPrimary },
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineStyle: 'solid', outlineWidth: 0, padding: 0 },
})
