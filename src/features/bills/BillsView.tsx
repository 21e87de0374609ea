import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillList } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { PendingState } from '@/components/ui/pending-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'

import { BillOverview, type MonthSelection } from './BillOverview'
import { type BillsSegment, billsSegments } from './bills-model'
import { BillSkeleton } from './BillSkeleton'
import { type InvoiceControls, InvoiceList } from './InvoiceList'
import { PerkList, type PerkListProps } from './PerkList'

export interface BillsViewProps extends MonthSelection {
  segment: BillsSegment
  /** Undefined until bills are loaded or cached. */
  billList: BillList | undefined
  billState: ListState
  errorMessage?: string
  isOffline: boolean
  invoices: InvoiceControls
  perks: PerkListProps
  onChangeSegment: (segment: BillsSegment) => void
}

export function BillsView(props: BillsViewProps): ReactElement {
  const { segment, perks, onChangeSegment } = props
  const { t } = useTranslation('bills')
  const options = billsSegments.map((value) => ({ value, label: t(`segments.${value}`) }))
  return (
    <Screen
      title={t('title')}
      toolbar={<SegmentedControl onChange={onChangeSegment} options={options} value={segment} />}
    >
      {segment === 'perks' ? <PerkList {...perks} /> : <BillContent {...props} />}
    </Screen>
  )
}

function BillContent(props: BillsViewProps): ReactElement {
  const { segment, billList, billState, errorMessage } = props
  if (!billList && segment === 'bills' && billState.status === 'loading') return <BillSkeleton />
  if (!billList) {
    return (
      <Card isFilling>
        <PendingState
          errorMessage={errorMessage}
          onRetry={billState.onRefresh}
          status={billState.status}
        />
      </Card>
    )
  }
  const Content = segment === 'bills' ? BillOverview : InvoiceList
  // CacheBanner reports a failed refresh with the date, in place of the list's own banner.
  const state = { ...billState, hasRefreshError: false }
  return (
    <>
      <CacheBanner {...props} billList={billList} />
      <Content {...props} bills={billList.items} state={state} />
    </>
  )
}

function CacheBanner({
  billList,
  billState,
  isOffline,
}: BillsViewProps & { billList: BillList }): ReactElement | null {
  const { t } = useTranslation(['bills', 'common'])
  const time = useFormatters().formatDateTime(billList.fetchedAt)
  if (isOffline) return <Banner icon={CloudOff} message={t('cache.offline', { time })} />
  if (!billList.isStale && !billState.hasRefreshError) return null
  return (
    <Banner
      action={{ label: t('common:retry'), onPress: () => void billState.onRefresh?.() }}
      message={t(billState.hasRefreshError ? 'cache.refreshFailed' : 'cache.carrierFailed', {
        time,
      })}
    />
  )
}
