import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { spacing } from '@/theme/tokens'

import { Text } from './text'

/** A remark between cards, aligned with their content. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text color="textTertiary" style={styles.footnote} variant="caption">
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
