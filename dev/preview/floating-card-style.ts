import type { ViewStyle } from 'react-native'

import { type ColorName, radius, spacing } from '@/theme/tokens'

export function getFloatingCardStyle(colors: Record<ColorName, string>): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.18)',
    gap: spacing.md,
    maxWidth: 380,
    padding: spacing.md,
    position: 'absolute',
    width: '92%',
  }
}
