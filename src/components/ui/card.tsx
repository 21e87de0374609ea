import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

interface CardProps extends ViewProps {
  isPadded?: boolean
  /** Takes the remaining height of the screen. */
  isFilling?: boolean
}

export function Card({ isPadded, isFilling, style, ...props }: CardProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      {...props}
      style={[styles.card, isPadded && styles.padded, isFilling && styles.filling, style]}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  filling: { flex: 1 },
}))
