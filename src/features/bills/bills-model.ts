import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

import type { Bill } from '@/api/generated'

const CHART_MONTH_COUNT = 6

export const billsSegments = ['bills', 'invoices', 'perks'] as const

export type BillsSegment = (typeof billsSegments)[number]

export interface ChartBar {
  month: string
  /** Undefined for a month without a bill. */
  totalCents: number | undefined
  /** From 0 to 1, relative to the largest total in the chart. */
  heightRatio: number
}

interface MonthlyChange {
  previousMonth: string
  differenceCents: number
}

function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM')
}

function findBill(bills: Bill[], month: string): Bill | undefined {
  return bills.find((bill) => bill.month === month)
}

/**
 * Returns the six calendar months that include `selectedMonth`, oldest first. Periods count back from
 * the newest of `bills`, so selecting a bar does not move the chart.
 */
export function listChartBars(bills: Bill[], selectedMonth: string): ChartBar[] {
  const newestMonth = bills[0]?.month ?? selectedMonth
  const ageInMonths = differenceInCalendarMonths(parseISO(newestMonth), parseISO(selectedMonth))
  const lastMonth = shiftMonth(selectedMonth, ageInMonths % CHART_MONTH_COUNT)
  const totals = Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(lastMonth, index + 1 - CHART_MONTH_COUNT)
    return { month, totalCents: findBill(bills, month)?.totalCents }
  })
  const maxCents = Math.max(1, ...totals.map(({ totalCents = 0 }) => totalCents))
  return totals.map((total) => ({
    ...total,
    heightRatio: Math.max(0, total.totalCents ?? 0) / maxCents,
  }))
}

/** Returns undefined if the calendar month before `bill` has no bill. */
export function getMonthlyChange(bills: Bill[], bill: Bill): MonthlyChange | undefined {
  const previous = findBill(bills, shiftMonth(bill.month, -1))
  return (
    previous && {
      previousMonth: previous.month,
      differenceCents: bill.totalCents - previous.totalCents,
    }
  )
}
