import { StyleSheet } from 'react-native'

import { spacing } from '@/theme/tokens'

const COLUMN_WIDTH = 440

/** The column that both sign-in steps share. With the screen's gutters, its margin is 24 points. */
export const columnStyles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.xl,
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
  heading: { gap: spacing.sm },
  footer: {
    alignSelf: 'center',
    gap: spacing.md,
    maxWidth: COLUMN_WIDTH - spacing.lg,
    paddingHorizontal: spacing.sm,
    width: '100%',
  },
})
