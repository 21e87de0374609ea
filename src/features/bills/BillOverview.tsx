import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import type { Bill } from '@/api/generated'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { RowGroup } from '@/components/ui/row-group'
import { useIsWide } from '@/components/ui/split-view'
import { EmptyState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useRefreshControl } from '@/components/ui/use-refresh-control'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { BillCard } from './BillCard'
import type { InvoiceControls } from './InvoiceList'

export interface MonthSelection {
  /** Undefined selects the newest bill. */
  selectedMonth: string | undefined
  onSelectMonth: (month: string | undefined) => void
}

interface BillOverviewProps extends MonthSelection {
  bills: Bill[]
  state: ListState
  invoices: InvoiceControls
}

/** The selected month's bill, and the list of earlier months. */
export function BillOverview({
  bills,
  state,
  invoices,
  selectedMonth,
  onSelectMonth,
}: BillOverviewProps): ReactElement {
  const { t } = useTranslation('bills')
  const styles = useStyles()
  const isWide = useIsWide()
  const refreshControl = useRefreshControl(state)
  const scrollRef = useRef<ScrollView>(null)
  const bill = bills.find(({ month }) => month === selectedMonth) ?? bills[0]
  const earlierBills = bills.slice(1)
  const paneStyle = [styles.pane, isWide && styles.widePane]

  function showBill(month: string): void {
    onSelectMonth(month)
    scrollRef.current?.scrollTo({ y: 0 })
  }

  return (
    <ScrollView
      contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      ref={scrollRef}
      refreshControl={refreshControl}
    >
      {bill ? (
        <View style={paneStyle}>
          <BillCard bill={bill} bills={bills} invoices={invoices} onSelectMonth={onSelectMonth} />
        </View>
      ) : (
        <Card isFilling>
          <EmptyState
            color="accentBills"
            icon={ReceiptText}
            message={t('emptyMessage')}
            title={t('emptyTitle')}
          />
        </Card>
      )}
      {earlierBills.length > 0 && (
        <View style={paneStyle}>
          <RowGroup title={isWide ? undefined : t('earlier')}>
            {earlierBills.map((item) => (
              <BillRow bill={item} isSelected={item === bill} key={item.id} onPress={showBill} />
            ))}
          </RowGroup>
        </View>
      )}
    </ScrollView>
  )
}

interface BillRowProps {
  bill: Bill
  isSelected: boolean
  onPress: (month: string) => void
}

function BillRow({ bill, isSelected, onPress }: BillRowProps): ReactElement {
  const { formatMoney, formatMonth } = useFormatters()
  const styles = useStyles()
  return (
    <Pressable
      aria-selected={isSelected}
      onPress={() => onPress(bill.month)}
      role="button"
      style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlighted]}
    >
      <Text style={styles.month} variant="label" weight="regular">
        {formatMonth(bill.month)}
      </Text>
      <Text isMonospace variant="secondary">
        {formatMoney(bill.totalCents)}
      </Text>
      <Icon color="disabled" icon={ChevronRight} size={18} />
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  wideContent: { flexDirection: 'row' },
  pane: { gap: spacing.sm },
  widePane: { flex: 1 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  highlighted: { backgroundColor: colors.inset },
  month: { flex: 1 },
}))
