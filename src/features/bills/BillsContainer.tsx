import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'

import { useIsOnline } from '@/api/connectivity'
import { getErrorMessage } from '@/api/error-message'
import { listBillsOptions, listPerksOptions } from '@/api/generated/@tanstack/react-query.gen'
import { getListState } from '@/lib/list-state'

import type { BillsSegment } from './bills-model'
import { BillsView } from './BillsView'
import { useInvoiceControls, usePerkClaim } from './use-billing-actions'

export function BillsContainer(): ReactElement {
  const [segment, setSegment] = useState<BillsSegment>('bills')
  const [selectedMonth, setSelectedMonth] = useState<string>()
  const isOnline = useIsOnline()
  const billsQuery = useQuery(listBillsOptions())
  const perksQuery = useQuery(listPerksOptions())
  const invoices = useInvoiceControls()
  const perkClaim = usePerkClaim()
  return (
    <BillsView
      billList={billsQuery.data}
      billState={getListState(billsQuery)}
      errorMessage={billsQuery.error ? getErrorMessage(billsQuery.error, 'bills') : undefined}
      invoices={invoices}
      isOffline={!isOnline}
      onChangeSegment={setSegment}
      onSelectMonth={setSelectedMonth}
      perks={{ ...perkClaim, items: perksQuery.data?.items ?? [], state: getListState(perksQuery) }}
      segment={segment}
      selectedMonth={selectedMonth}
    />
  )
}
