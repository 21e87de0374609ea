import { sampleAccount } from '@/features/mail/sample-mails'

import { getAccountTag } from './mailbox-model'

const accounts = [
  { ...sampleAccount, id: 'work', address: 'jo@harbour.example' },
  { ...sampleAccount, id: 'personal', address: 'jo@post.example' },
  { ...sampleAccount, id: 'family', address: 'lee@post.example' },
]

it('tags an account with its domain', () => {
  expect(getAccountTag('work', accounts)).toBe('harbour.example')
})

it('tags an account with its address when another account shares the domain', () => {
  expect(getAccountTag('family', accounts)).toBe('lee@post.example')
})
