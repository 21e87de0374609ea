import type { ComposeMode, Mail } from '@/api/generated'
import { sampleAccount, sampleMail } from '@/features/mail/sample-mails'

import {
  addAttachments,
  createComposition,
  createResponse,
  findSendProblem,
} from './composer-model'

const megabyte = 1024 * 1024
const toRecipients = (...addresses: string[]) => addresses.map((address) => ({ name: '', address }))
const createFile = (id: string, sizeBytes: number) => ({
  id,
  name: id,
  mime: '',
  sizeBytes,
  origin: 'drive' as const,
})
const respondTo = (fields: Partial<Mail>, mode: ComposeMode) =>
  createResponse(sampleAccount, { ...sampleMail, ...fields }, { mode, quoteHeader: '' })

describe('createResponse', () => {
  it('replies to the sender only', () => {
    expect(respondTo({}, 'reply')).toMatchObject({
      to: [{ name: 'Lin Wei', address: 'lin.wei@harbour.example' }],
      cc: [],
    })
  })

  it('honours Reply-To', () => {
    const replyTo = toRecipients('list@harbour.example')

    expect(respondTo({ replyTo }, 'reply').to).toEqual(replyTo)
  })

  it('replies to everyone once, except the user', () => {
    const actual = respondTo(
      {
        to: toRecipients(sampleAccount.address, 'zhou@harbour.example'),
        cc: toRecipients('LIN.WEI@harbour.example', 'maya@harbour.example'),
      },
      'replyAll',
    )

    expect(actual.to.map(({ address }) => address)).toEqual([
      'lin.wei@harbour.example',
      'zhou@harbour.example',
    ])
    expect(actual.cc).toEqual(toRecipients('maya@harbour.example'))
  })

  it('addresses a reply to own mail to its recipients', () => {
    const to = toRecipients('zhou@harbour.example')

    expect(respondTo({ from: sampleAccount.address, to }, 'reply').to).toEqual(to)
  })

  it.each([
    ['Plan', 'reply', 'Re: Plan'],
    ['RE: Plan', 'reply', 'RE: Plan'],
    ['回复：计划', 'replyAll', '回复：计划'],
    ['Re: Plan', 'forward', 'Fwd: Re: Plan'],
  ] as const)('turns %j in mode %s into %j', (subject, mode, expected) => {
    expect(respondTo({ subject }, mode).subject).toBe(expected)
  })

  it('carries attachments only in a forward', () => {
    expect(respondTo({}, 'forward').attachments.map(({ name }) => name)).toEqual([
      'Launch plan.pdf',
      '预算表.xlsx',
    ])
    expect(respondTo({}, 'reply').attachments).toEqual([])
  })
})

it('links only the files that do not fit in 50 MB', () => {
  const files = [
    createFile('a', 30 * megabyte),
    createFile('b', 30 * megabyte),
    createFile('c', megabyte),
  ]

  const { attachments } = addAttachments(createComposition(sampleAccount, {}), files)

  expect(attachments.map(({ isLink }) => isLink)).toEqual([false, true, false])
})

describe('findSendProblem', () => {
  const createMembers = (count: number) =>
    Array.from({ length: count }, (_, index) => `m${index}@x.example`)

  it.each([
    ['noRecipients', []],
    ['invalidRecipient', ['a@x.example', 'maya']],
    ['tooManyRecipients', createMembers(101)],
    [null, createMembers(100)],
  ])('returns %s', (expected, addresses) => {
    expect(
      findSendProblem(createComposition(sampleAccount, { to: toRecipients(...addresses) })),
    ).toBe(expected)
  })

  it('refuses more than 50 MB of attachments', () => {
    const composition = createComposition(sampleAccount, { to: toRecipients('a@x.example') })
    const attachments = [{ ...createFile('a', 50 * megabyte + 1), isLink: false }]

    expect(findSendProblem({ ...composition, attachments })).toBe('mailTooLarge')
  })
})
