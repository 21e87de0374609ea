import { getMonthlyChange, listChartBars } from './bills-model'

function createBill(month: string, totalCents = 10_000) {
  return { id: month, month, totalCents, items: [] }
}

it('charts six calendar months across a new year, with gaps for months without a bill', () => {
  const bills = [createBill('2027-02', 5000), createBill('2026-12', 10_000)]

  expect(listChartBars(bills, '2026-12')).toEqual([
    { month: '2026-09', totalCents: undefined, heightRatio: 0 },
    { month: '2026-10', totalCents: undefined, heightRatio: 0 },
    { month: '2026-11', totalCents: undefined, heightRatio: 0 },
    { month: '2026-12', totalCents: 10_000, heightRatio: 1 },
    { month: '2027-01', totalCents: undefined, heightRatio: 0 },
    { month: '2027-02', totalCents: 5000, heightRatio: 0.5 },
  ])
})

it('charts the preceding period for a bill that is six months older than the newest', () => {
  const bars = listChartBars([createBill('2026-12'), createBill('2026-06')], '2026-06')

  expect([bars[0]?.month, bars[5]?.month]).toEqual(['2026-01', '2026-06'])
})

it.each([0, -500])('gives a total of %d cents no height', (totalCents) => {
  const bars = listChartBars([createBill('2026-12', totalCents)], '2026-12')

  expect(bars[5]?.heightRatio).toBe(0)
})

it('compares a bill with the month before it', () => {
  const january = createBill('2027-01', 12_860)

  const actual = getMonthlyChange([january, createBill('2026-12', 13_800)], january)

  expect(actual).toEqual({ previousMonth: '2026-12', differenceCents: -940 })
})

it('reports no change when the month before has no bill', () => {
  const january = createBill('2027-01')

  expect(getMonthlyChange([january, createBill('2026-11')], january)).toBeUndefined()
})
