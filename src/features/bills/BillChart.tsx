import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import type { ChartBar } from './bills-model'

const MAX_BAR_HEIGHT = 76
const MIN_BAR_HEIGHT = 3

interface BillChartProps {
  bars: ChartBar[]
  selectedMonth: string
  onSelectMonth: (month: string) => void
}

export function BillChart({ bars, selectedMonth, onSelectMonth }: BillChartProps): ReactElement {
  const { t } = useTranslation('bills')
  const { formatMoney, formatMonth, formatShortMonth } = useFormatters()
  const styles = useStyles()
  return (
    <View aria-label={t('chart')} role="radiogroup" style={styles.chart}>
      {bars.map(({ month, totalCents, heightRatio }) => {
        const isSelected = month === selectedMonth
        const total = totalCents === undefined ? t('noBill') : formatMoney(totalCents)
        const height = Math.max(MIN_BAR_HEIGHT, heightRatio * MAX_BAR_HEIGHT)
        return (
          <PressableScale
            aria-checked={isSelected}
            aria-label={`${formatMonth(month)}, ${total}`}
            disabled={totalCents === undefined}
            key={month}
            onPress={() => onSelectMonth(month)}
            role="radio"
            style={styles.column}
          >
            <View style={styles.track}>
              <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            </View>
            <Text
              align="center"
              color={isSelected ? 'textPrimary' : 'textTertiary'}
              maxFontSizeMultiplier={1.3}
              variant="mono"
            >
              {formatShortMonth(month)}
            </Text>
          </PressableScale>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', marginHorizontal: -6 },
  column: { flex: 1, gap: spacing.sm },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: 6 },
  bar: { backgroundColor: colors.fill, borderRadius: 6 },
  selectedBar: { backgroundColor: colors.barBills },
}))
