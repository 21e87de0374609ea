import { sampleAccount, sampleMail } from '@/features/mail/sample-mails'

import { canReplyAll, parseMailLink } from './reader-model'

it.each(['https://harbour.example/a?b=c', 'HTTP://harbour.example', 'tel:10086'])(
  'opens %s in another app',
  (url) => {
    expect(parseMailLink(url)).toEqual({ kind: 'external', url })
  },
)

it.each([
  ['mailto:lin+news@harbour.example', 'lin+news@harbour.example'],
  ['mailto:lin%40harbour.example', 'lin@harbour.example'],
  ['mailto:r&d@harbour.example', 'r&d@harbour.example'],
  ['mailto:?to=lin@harbour.example', 'lin@harbour.example'],
  ['mailto:100%@harbour.example', '100%@harbour.example'],
])('opens %s in the composer', (href, to) => {
  expect(parseMailLink(href)).toEqual({ kind: 'compose', fields: { to } })
})

it('keeps the subject and body of a mailto link', () => {
  expect(
    parseMailLink('mailto:list@harbour.example?Subject=Remove%20me&body=%E9%80%80%E8%AE%A2'),
  ).toEqual({
    kind: 'compose',
    fields: { to: 'list@harbour.example', subject: 'Remove me', body: '退订' },
  })
})

it.each(['javascript:alert(1)', 'file:///notes.txt', 'dialpost://compose', '#top', '/relative'])(
  'ignores the link %s',
  (href) => {
    expect(parseMailLink(href)).toBeUndefined()
  },
)

it('offers Reply all when another person received the mail', () => {
  expect(canReplyAll(sampleMail, sampleAccount.address)).toBe(true)
})

it('offers no Reply all when only the user received the mail', () => {
  expect(canReplyAll({ ...sampleMail, cc: [] }, sampleAccount.address.toUpperCase())).toBe(false)
})
