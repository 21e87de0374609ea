import { createFormatters } from './formatters'

const english = createFormatters('en')
const chinese = createFormatters('zh')

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00') }))
afterAll(() => jest.useRealTimers())

it.each([
  ['2027-03-10T00:05:00', '00:05', '00:05'],
  ['2027-03-09T23:59:00', 'Tue', '周二'],
  ['2027-03-03T12:00:00', '3 Mar', '3月3日'],
  ['2026-12-31T12:00:00', '31 Dec 2026', '2026年12月31日'],
  ['2027-03-12T12:00:00', '12 Mar', '3月12日'],
])('formats the list time %s', (time, expectedEnglish, expectedChinese) => {
  expect(english.formatListTime(time)).toBe(expectedEnglish)
  expect(chinese.formatListTime(time)).toBe(expectedChinese)
})

it('names the previous calendar day', () => {
  expect(english.formatDateTime('2027-03-09T02:10:00')).toBe('Yesterday, 02:10')
  expect(chinese.formatDateTime('2027-03-09T02:10:00')).toBe('昨天 02:10')
})

it('writes the year and no relative day in an absolute time', () => {
  expect(english.formatAbsoluteTime('2027-03-10T02:10:00')).toBe('10 Mar 2027, 02:10')
  expect(chinese.formatAbsoluteTime('2027-03-10T02:10:00')).toBe('2027年3月10日 02:10')
})

it('formats a month', () => {
  expect(english.formatMonth('2026-12')).toBe('December 2026')
  expect(chinese.formatMonth('2026-12')).toBe('2026年12月')
})

it.each([
  [0, '0 B'],
  [88_064, '86 KB'],
  [1_048_575, '1 MB'],
  [2_516_582, '2.4 MB'],
  [21_474_836_480, '20 GB'],
])('formats %d bytes', (sizeBytes, expected) => {
  expect(english.formatSize(sizeBytes)).toBe(expected)
})

it.each([
  [38_900, '00:38'],
  [3_723_000, '1:02:03'],
])('formats %d ms', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected)
})

it.each([
  [12_860, '¥128.60'],
  [-100_000, '−¥1,000.00'],
])('formats %d cents', (cents, expected) => {
  expect(english.formatMoney(cents)).toBe(expected)
})
