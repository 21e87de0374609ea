import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { minTouchSize, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

interface HeaderFieldProps {
  label: string
  children: ReactNode
  trailing?: ReactNode
  error?: string
}

/** One labelled row above the body. */
export function HeaderField({ label, children, trailing, error }: HeaderFieldProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={[styles.edge, styles.label]}>
          <Text color="textTertiary" maxFontSizeMultiplier={1.4} variant="label" weight="regular">
            {label}
          </Text>
        </View>
        <View style={styles.content}>{children}</View>
        {!!trailing && <View style={styles.edge}>{trailing}</View>}
      </View>
      {!!error && (
        <Text color="danger" role="alert" style={styles.error} variant="caption">
          {error}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    borderBottomColor: colors.separator,
    borderBottomWidth: 1,
    marginLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 2,
  },
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.sm },
  edge: { justifyContent: 'center', minHeight: minTouchSize },
  label: { minWidth: 58 },
  content: { flex: 1, justifyContent: 'center', minHeight: minTouchSize },
  error: { paddingBottom: spacing.sm },
}))
