import { assert, constantFrom, integer, property } from 'fast-check'

import { formatHomeAddress, formatPhoneNumber, parsePhoneNumber } from './phone-number'

it.each([
  '13800138000',
  '138 0013 8000',
  '138-0013-8000',
  '+86 13800138000',
  '(+86) 138 0013 8000',
  '008613800138000',
  '＋８６　１３８００１３８０００',
  '\u202d138\u00a00013\u20118000\u202c',
])('reads %j as one number', (text) => {
  expect(parsePhoneNumber(text)).toBe('+8613800138000')
})

it.each(['', '1380013800', '138001380001', '23800138000', '+1 13800138000', '138OO138000'])(
  'refuses %j',
  (text) => {
    expect(parsePhoneNumber(text)).toBeNull()
  },
)

it('reads back every number that it formats', () => {
  const nationalNumbers = integer({ min: 10_000_000_000, max: 19_999_999_999 })
  const roundTrip = property(nationalNumbers, constantFrom('', '+86 '), (digits, prefix) => {
    const expected = `+86${digits}`
    expect(parsePhoneNumber(prefix + formatPhoneNumber(expected))).toBe(expected)
  })

  assert(roundTrip, { seed: 1 })
})

it('puts the national number before the home domain', () => {
  expect(formatHomeAddress('+8613800138000', 'mail.example')).toBe('13800138000@mail.example')
})
