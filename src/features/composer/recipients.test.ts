import fc from 'fast-check'

import { isValidAddress } from '@/lib/mail-address'

import { formatRecipient, getRecipientLabel, hasCompleteEntry, parseRecipients } from './recipients'

const homeDomain = 'dialpost.example'
const parseAddresses = (text: string) =>
  parseRecipients(text, homeDomain).map(({ address }) => address)

describe('parseRecipients', () => {
  it.each([',', ';', '，', '；', '、', '\n', '\r\n', ', ', ' ', '\t'])(
    'splits a list on %j',
    (separator) => {
      expect(parseAddresses(`a@x.example${separator}b@y.example${separator}`)).toEqual([
        'a@x.example',
        'b@y.example',
      ])
    },
  )

  it.each([
    '138 0013 8000',
    '+86 138-0013-8000',
    '１３８００１３８０００',
    '\u202d13800138000\u202c',
    'Lan <13800138000>',
  ])('reads the number in %j as its home address', (text) => {
    expect(parseAddresses(text)).toEqual(['13800138000@dialpost.example'])
  })

  it.each(['mailto:a@x.example', 'a＠x。example', '<a@x.example>', 'a@x.example.'])(
    'reads %j as a plain address',
    (text) => {
      expect(parseAddresses(text)).toEqual(['a@x.example'])
    },
  )

  it('keeps names, including a quoted one with a comma', () => {
    expect(
      parseRecipients('"Chen, Maya" <maya@x.example> 陈静<jing@y.example>', homeDomain),
    ).toEqual([
      { name: 'Chen, Maya', address: 'maya@x.example' },
      { name: '陈静', address: 'jing@y.example' },
    ])
  })

  it('keeps an invalid entry as it was typed', () => {
    expect(parseAddresses('a@x.example, maya at harbour')).toEqual([
      'a@x.example',
      'maya at harbour',
    ])
  })

  it('reads back what formatRecipient wrote', () => {
    const name = fc.stringMatching(/^[A-Za-z陈][A-Za-z陈,;.<> ]{0,20}[A-Za-z]$/)
    fc.assert(
      fc.property(name, (value) => {
        const recipient = { name: value, address: 'maya@x.example' }
        expect(parseRecipients(formatRecipient(recipient), homeDomain)).toEqual([recipient])
      }),
      { seed: 1 },
    )
  })
})

it.each([
  '',
  'maya',
  'maya@harbour',
  'a@b@c.example',
  'a b@c.example',
  '.a@c.example',
  'a@-c.example',
  '1380013800',
])('treats %j as an invalid address', (address) => {
  expect(isValidAddress(address)).toBe(false)
})

describe('hasCompleteEntry', () => {
  it.each(['a@x.example,', 'a@x.example ', 'Maya <a@x.example>', '13800138000\n'])(
    'is true for %j',
    (text) => {
      expect(hasCompleteEntry(text)).toBe(true)
    },
  )

  it.each(['138 ', 'Maya ', '"Chen, M', 'a@x.example'])('is false for %j', (text) => {
    expect(hasCompleteEntry(text)).toBe(false)
  })
})

it('labels a home address without a name as a phone number', () => {
  expect(getRecipientLabel({ name: '', address: '13900001234@dialpost.example' }, homeDomain)).toBe(
    '139 0000 1234',
  )
})
