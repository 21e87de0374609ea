import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

const barHeights = [52, 70, 56, 76, 62, 58]
const itemWidths = [96, 124, 84, 112]

/** The outline of a `BillCard`: its total, chart and line items. */
export function BillSkeleton(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Card accessible aria-busy aria-label={t('loading')} isPadded role="progressbar">
      <View style={[styles.line, styles.month]} />
      <View style={styles.total} />
      <View style={styles.chart}>
        {barHeights.map((height) => (
          <View key={height} style={[styles.bar, { height }]} />
        ))}
      </View>
      {itemWidths.map((width) => (
        <View key={width} style={styles.item}>
          <View style={[styles.line, { width }]} />
          <View style={[styles.line, styles.amount]} />
        </View>
      ))}
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  line: { backgroundColor: colors.fill, borderRadius: radius.full, height: 10 },
  month: { marginTop: spacing.xs, width: 96 },
  total: { backgroundColor: colors.fill, borderRadius: radius.sm, height: 30, width: 132 },
  chart: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.xl,
  },
  bar: { backgroundColor: colors.fill, borderRadius: 6, flex: 1 },
  item: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 3 },
  amount: { width: 52 },
}))
