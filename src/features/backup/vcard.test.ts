import fc from 'fast-check'

import type { Contact } from '@/device/address-book'

import { createSampleContact } from './sample-contacts'
import { formatVCards, parseVCards } from './vcard'

const contact: Contact = {
  ...createSampleContact('欧阳', '娜娜', ['138 0013 8000', '0571-8888 0000,12']),
  company: '西湖茶业; 杭州',
  birthday: { month: 2, day: 9 },
  emails: [{ label: '工作', value: 'nana@mail.example' }],
  addresses: [
    {
      label: 'home',
      street: '龙井路 1 号\n二楼',
      city: '杭州',
      region: '浙江',
      postcode: '310000',
      country: '中国',
    },
  ],
}

it('keeps a Chinese name, several numbers and every other field through a round trip', () => {
  expect(parseVCards(formatVCards([contact]))).toEqual([contact])
})

it('writes the family name first in a Chinese full name', () => {
  expect(formatVCards([contact])).toContain('\r\nN:欧阳;娜娜;;;\r\nFN:欧阳娜娜\r\n')
})

it('folds lines at 75 bytes, between characters', () => {
  const lines = formatVCards([{ ...contact, jobTitle: '茶🍵'.repeat(40) }]).split('\r\n')

  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75)
})

it('writes the same text for any order of contacts', () => {
  const other = createSampleContact('林', '伟', [])

  expect(formatVCards([contact, other])).toBe(formatVCards([other, contact]))
})

it('keeps any text as text', () => {
  const unit = fc.constantFrom(
    '\\',
    ';',
    ',',
    ':',
    '\n',
    'n',
    ' ',
    '林',
    '🍵',
    '\u2028',
    '\nBEGIN:VCARD',
  )
  const property = fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
    const expected = { ...contact, givenName: text, phones: [{ label: text, value: text }] }
    expect(parseVCards(formatVCards([expected]))).toEqual([expected])
  })

  fc.assert(property, { seed: 1 })
})
