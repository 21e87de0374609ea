import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import {
  type ColorName,
  fontFamilies,
  getMaxFontScale,
  type TextVariant,
  typography,
} from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: 'regular' | 'medium' | 'semibold'
  isMonospace?: boolean
  align?: 'left' | 'center' | 'right'
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isMonospace,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme()
  const font = isMonospace ? 'mono' : weight
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        font && { fontFamily: fontFamilies[font] },
        style,
      ]}
    />
  )
}
