import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isThisYear } from 'date-fns/isThisYear'
import { parseISO } from 'date-fns/parseISO'

import { i18n } from '@/i18n/i18n'

/** Every `time` is an ISO 8601 string, and every `month` is `YYYY-MM`. */
export interface Formatters {
  /** `09:24` today, `Sat` within a week, otherwise as `formatDate`. */
  formatListTime: (time: string) => string
  /** `Today`, `Yesterday`, otherwise as `formatDate`. */
  formatDay: (time: string) => string
  /** `8 Jan`, with the year unless it is the current one. */
  formatDate: (time: string) => string
  /** `Today, 02:10` */
  formatDateTime: (time: string) => string
  /** `8 Jan 2027, 02:10`, for text that is read on another day. */
  formatAbsoluteTime: (time: string) => string
  /** `December 2026` */
  formatMonth: (month: string) => string
  /** `December` */
  formatMonthName: (month: string) => string
  /** `Dec` */
  formatShortMonth: (month: string) => string
  /** `2.4 MB`, in multiples of 1024. */
  formatSize: (sizeBytes: number) => string
  /** `00:38` or `1:02:03` */
  formatDuration: (durationMs: number) => string
  /** `¥128.60` */
  formatMoney: (cents: number) => string
  /** `2,418` */
  formatCount: (count: number) => string
}

const sizeUnits = ['B', 'KB', 'MB', 'GB', 'TB']

function formatSize(sizeBytes: number): string {
  let value = sizeBytes
  let unitIndex = 0
  while (Math.round(value) >= 1000 && unitIndex < sizeUnits.length - 1) {
    value /= 1024
    unitIndex += 1
  }
  const hasFraction = unitIndex >= 2 && value < 100
  return `${Number(value.toFixed(hasFraction ? 1 : 0))} ${sizeUnits[unitIndex] ?? ''}`
}

function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000))
  const hours = Math.floor(totalSeconds / 3600)
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':')
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds
}

function getAgeInDays(time: string): number {
  return differenceInCalendarDays(Date.now(), parseISO(time))
}

export function createFormatters(language: 'en' | 'zh'): Formatters {
  const locale = language === 'zh' ? 'zh-CN' : 'en-GB'
  const t = i18n.getFixedT(language, 'common')
  const createDateFormatter = (options: Intl.DateTimeFormatOptions): ((time: string) => string) => {
    const dateFormat = new Intl.DateTimeFormat(locale, options)
    return (time) => dateFormat.format(parseISO(time))
  }
  const formatClock = createDateFormatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' })
  const formatWeekday = createDateFormatter({ weekday: 'short' })
  const formatDayOfYear = createDateFormatter({ day: 'numeric', month: 'short' })
  const formatFullDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' })
  const countFormat = new Intl.NumberFormat(locale)
  const amountFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 })

  const formatDate = (time: string): string =>
    isThisYear(parseISO(time)) ? formatDayOfYear(time) : formatFullDate(time)
  const formatDay = (time: string): string =>
    [t('today'), t('yesterday')][getAgeInDays(time)] ?? formatDate(time)
  const appendClock = (date: string, time: string): string =>
    [date, formatClock(time)].join(language === 'zh' ? ' ' : ', ')

  return {
    formatListTime: (time) => {
      const ageInDays = getAgeInDays(time)
      if (ageInDays === 0) return formatClock(time)
      return ageInDays > 0 && ageInDays < 7 ? formatWeekday(time) : formatDate(time)
    },
    formatDay,
    formatDate,
    formatDateTime: (time) => appendClock(formatDay(time), time),
    formatAbsoluteTime: (time) => appendClock(formatFullDate(time), time),
    formatMonth: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatMonthName: createDateFormatter({ month: language === 'zh' ? 'short' : 'long' }),
    formatShortMonth: createDateFormatter({ month: 'short' }),
    formatSize,
    formatDuration,
    formatMoney: (cents) => `${cents < 0 ? '−' : ''}¥${amountFormat.format(Math.abs(cents) / 100)}`,
    formatCount: (count) => countFormat.format(count),
  }
}
