import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { spacing } from '@/theme/tokens'

import { Text } from './text'

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text
      color="textSecondary"
      role="heading"
      style={styles.heading}
      variant="caption"
      weight="medium"
    >
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
