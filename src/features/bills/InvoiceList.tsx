import FileText from 'lucide-react-native/icons/file-text'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

import type { Bill, Invoice } from '@/api/generated'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { PagedList } from '@/components/ui/paged-list'
import { EmptyState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'
import { minTouchSize } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export interface InvoiceControls {
  /** The invoice whose PDF is being fetched. */
  pendingId: string | undefined
  onOpen: (invoiceId: string) => void
  onShare: (invoiceId: string) => void
}

type InvoicedBill = Bill & { invoice: Invoice }

interface InvoiceListProps {
  bills: Bill[]
  state: ListState
  invoices: InvoiceControls
}

export function InvoiceList({ bills, state, invoices }: InvoiceListProps): ReactElement {
  const { t } = useTranslation('bills')
  return (
    <PagedList
      empty={
        <EmptyState
          color="accentBills"
          icon={FileText}
          message={t('invoices.emptyMessage')}
          title={t('invoices.emptyTitle')}
        />
      }
      getKey={(bill) => bill.id}
      items={bills.filter((bill): bill is InvoicedBill => bill.invoice !== undefined)}
      renderItem={(bill) => <InvoiceRow {...invoices} bill={bill} />}
      state={state}
    />
  )
}

function InvoiceRow({
  bill: { invoice, ...bill },
  pendingId,
  onOpen,
  onShare,
}: InvoiceControls & { bill: InvoicedBill }): ReactElement {
  const { t } = useTranslation(['bills', 'common'])
  const { formatDate, formatMoney, formatMonth } = useFormatters()
  const { colors } = useTheme()
  const month = formatMonth(bill.month)
  const isPending = pendingId === invoice.id
  const trailing = isPending ? (
    <ActivityIndicator
      aria-label={t('common:loading')}
      color={colors.textTertiary}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      color="textSecondary"
      disabled={pendingId !== undefined}
      icon={Share}
      label={t('invoices.share', { month })}
      onPress={() => onShare(invoice.id)}
      size={20}
    />
  )
  return (
    <ListRow
      disabled={pendingId !== undefined && !isPending}
      leading={<IconTile color="accentBills" icon={FileText} />}
      onPress={() => onOpen(invoice.id)}
      subtitle={t('invoices.details', {
        amount: formatMoney(bill.totalCents),
        date: formatDate(invoice.issuedAt),
      })}
      title={month}
      trailing={trailing}
    />
  )
}

const styles = StyleSheet.create({
  spinner: { width: minTouchSize },
})
