import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Bill, BillItem } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import { BillChart } from './BillChart'
import { getMonthlyChange, listChartBars } from './bills-model'
import type { InvoiceControls } from './InvoiceList'

interface BillCardProps {
  bill: Bill
  /** Every bill, newest first. */
  bills: Bill[]
  invoices: InvoiceControls
  /** Undefined selects the newest bill. */
  onSelectMonth: (month: string | undefined) => void
}

export function BillCard(props: BillCardProps): ReactElement {
  const { bill, bills, invoices, onSelectMonth } = props
  const { invoice } = bill
  const { t } = useTranslation('bills')
  return (
    <Card isPadded>
      <BillTotal {...props} />
      <BillChart
        bars={listChartBars(bills, bill.month)}
        onSelectMonth={onSelectMonth}
        selectedMonth={bill.month}
      />
      <View style={styles.items}>
        {bill.items.map((item, index) => (
          <LineItem {...item} key={index} />
        ))}
      </View>
      {invoice ? (
        <Button
          icon={Download}
          isLoading={invoices.pendingId !== undefined}
          label={t('invoices.download')}
          onPress={() => invoices.onOpen(invoice.id)}
          style={styles.download}
          variant="secondary"
        />
      ) : (
        <Text color="textTertiary" variant="caption">
          {t('invoices.notIssued')}
        </Text>
      )}
    </Card>
  )
}

function BillTotal({ bill, bills, onSelectMonth }: BillCardProps): ReactElement {
  const { t } = useTranslation('bills')
  const { formatMoney, formatMonth, formatMonthName } = useFormatters()
  const change = getMonthlyChange(bills, bill)

  function describeChange(differenceCents: number, previousMonth: string): string {
    const month = formatMonthName(previousMonth)
    if (differenceCents === 0) return t('change.same', { month })
    const amount = formatMoney(Math.abs(differenceCents))
    return t(differenceCents > 0 ? 'change.more' : 'change.less', { amount, month })
  }

  return (
    <View>
      <View style={styles.row}>
        <Text color="textSecondary" role="heading" style={styles.name} variant="caption">
          {formatMonth(bill.month)}
        </Text>
        {bill !== bills[0] && (
          <Button
            color="accentBills"
            label={t('showLatest')}
            onPress={() => onSelectMonth(undefined)}
            size="small"
            style={styles.showLatest}
            variant="plain"
          />
        )}
      </View>
      <View style={styles.totalRow}>
        <Text style={styles.total} testID="bill-total" variant="largeTitle">
          {formatMoney(bill.totalCents)}
        </Text>
        {change && (
          <Text color="textTertiary" variant="caption">
            {describeChange(change.differenceCents, change.previousMonth)}
          </Text>
        )}
      </View>
    </View>
  )
}

function LineItem({ name, cents }: BillItem): ReactElement {
  const { formatMoney } = useFormatters()
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary" style={styles.name} variant="secondary">
        {name}
      </Text>
      <Text isMonospace variant="secondary">
        {formatMoney(cents)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  name: { flex: 1 },
  showLatest: { marginRight: -spacing.xs, marginVertical: -spacing.sm },
  totalRow: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  total: { fontSize: 34, letterSpacing: -1, lineHeight: 42 },
  items: { gap: spacing.sm, paddingVertical: spacing.xs },
  download: { minHeight: 44 },
})
