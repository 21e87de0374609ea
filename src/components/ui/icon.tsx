import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import type { ColorName } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface IconProps {
  icon: LucideIcon
  color?: ColorName
  size?: number
  strokeWidth?: number
  isFilled?: boolean
}

export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
  strokeWidth = 1.75,
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Glyph
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  )
}
