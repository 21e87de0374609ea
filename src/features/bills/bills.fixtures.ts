import { addDays } from 'date-fns/addDays'

import type { Bill, BillList, Perk } from '@/api/generated'
import { i18n } from '@/i18n/i18n'
import { defineFixtures, failedListState, getPastTime, noop } from '@/lib/fixtures'

import { BillsView, type BillsViewProps } from './BillsView'

function createBill(month: string, totalCents: number): Bill {
  const items = [
    { name: 'Monthly plan', cents: 9800 },
    { name: 'Extra data, 3 GB', cents: 3000 },
    { name: 'Calls abroad', cents: totalCents - 11_800 },
    { name: 'Loyalty discount', cents: -1000 },
  ]
  const invoice = { id: month, billId: month, issuedAt: `${month}-28T08:00:00Z` }
  return { id: month, month, totalCents, items, invoice }
}

function createPerk(title: string, description: string, dayCount: number, claimed = false): Perk {
  const expiresAt = addDays(Date.now(), dayCount).toISOString()
  return { id: title, title, description, expiresAt, claimed }
}

const billList: BillList = {
  fetchedAt: getPastTime({ days: 2 }),
  isStale: false,
  items: [
    createBill('2026-12', 12_860),
    createBill('2026-11', 13_800),
    createBill('2026-10', 16_420),
    createBill('2026-09', 12_100),
    createBill('2026-08', 15_240),
    createBill('2026-07', 11_920),
  ],
}

const firstBill: Bill = {
  id: 'first',
  month: '2026-12',
  totalCents: 1_284_000,
  items: [
    { name: '全球通尊享套餐（含国内通用流量一百二十吉字节及语音两千分钟）', cents: 58_800 },
    { name: 'International roaming data outside your plan’s destinations', cents: 1_225_200 },
  ],
}

const perkItems = [
  createPerk('5 GB of extra data', 'Added to this month’s plan.', 12),
  createPerk('100 minutes abroad', 'For calls to 40 countries.', 40, true),
  createPerk(
    '视频会员月卡，适用于合作平台的手机和电视端',
    '领取后七天内通过短信中的链接激活。',
    90,
  ),
]

const props: BillsViewProps = {
  segment: 'bills',
  billList,
  billState: { status: 'ready' },
  isOffline: false,
  invoices: { pendingId: undefined, onOpen: noop, onShare: noop },
  perks: { items: perkItems, state: { status: 'ready' }, pendingId: undefined, onClaim: noop },
  selectedMonth: undefined,
  onChangeSegment: noop,
  onSelectMonth: noop,
}
const noBills = { ...props, billList: { ...billList, items: [] } }
const notLoaded = { ...props, billList: undefined }

function createPerkProps(changes: Partial<BillsViewProps['perks']>): BillsViewProps {
  return { ...props, segment: 'perks', perks: { ...props.perks, ...changes } }
}

export const fixtures = defineFixtures(
  BillsView,
  {
    latest: props,
    earlierMonth: { ...props, selectedMonth: '2026-10' },
    carrierFailed: { ...props, billList: { ...billList, isStale: true } },
    offlineCached: { ...props, isOffline: true },
    firstBill: { ...props, billList: { ...billList, items: [firstBill] } },
    invoices: { ...props, segment: 'invoices' },
    invoiceLoading: {
      ...props,
      segment: 'invoices',
      invoices: { ...props.invoices, pendingId: '2026-11' },
    },
    perks: createPerkProps({}),
    perkClaiming: createPerkProps({ pendingId: '5 GB of extra data' }),
    perksEmpty: createPerkProps({ items: [] }),
    perksError: createPerkProps({ items: [], state: { status: 'error' } }),
    invoicesEmpty: { ...noBills, segment: 'invoices' },
    empty: noBills,
    loading: { ...notLoaded, billState: { status: 'loading' } },
    offline: { ...notLoaded, billState: { status: 'offline' }, isOffline: true },
    error: {
      ...notLoaded,
      billState: failedListState,
      errorMessage: i18n.t('bills:errors.carrierUnavailable'),
    },
  },
  { tab: 'bills' },
)
