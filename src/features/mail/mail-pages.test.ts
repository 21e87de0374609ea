import type { MailPage, MailSummary } from '@/api/generated'

import { applyChangesToPages, listPagedMails } from './mail-pages'
import { createSampleSummary } from './sample-mails'

function createMail(day: number) {
  return createSampleSummary({ id: String(day), receivedAt: `2027-01-0${day}T00:00:00Z` })
}

function listIds(pages: MailPage[]) {
  return listPagedMails(pages).map(({ id }) => id)
}

const isInInbox = ({ folder }: MailSummary) => folder === 'inbox'
const moveToTrash = (mail: MailSummary) => ({
  before: mail,
  after: { ...mail, folder: 'trash' as const },
})
const moveToInbox = (mail: MailSummary) => ({
  before: { ...mail, folder: 'trash' as const },
  after: mail,
})

const pages = [
  { items: [createMail(9), createMail(7)], nextCursor: 'second' },
  { items: [createMail(5), createMail(3)], nextCursor: 'third' },
]

it('removes a mail that leaves the list', () => {
  expect(listIds(applyChangesToPages(pages, [moveToTrash(createMail(7))], isInInbox))).toEqual([
    '9',
    '5',
    '3',
  ])
})

it('inserts a mail that enters the list in order of time', () => {
  expect(listIds(applyChangesToPages(pages, [moveToInbox(createMail(4))], isInInbox))).toEqual([
    '9',
    '7',
    '5',
    '4',
    '3',
  ])
})

it('leaves a mail that is older than the loaded pages to a later page', () => {
  expect(listIds(applyChangesToPages(pages, [moveToInbox(createMail(1))], isInInbox))).toEqual([
    '9',
    '7',
    '5',
    '3',
  ])
})

it('keeps a moved mail among search results', () => {
  const [page] = applyChangesToPages(pages, [moveToTrash(createMail(9))])

  expect(page?.items[0]).toMatchObject({ id: '9', folder: 'trash' })
})

it('lists a mail once when pages overlap', () => {
  expect(listIds([{ items: [createMail(2)] }, { items: [createMail(2), createMail(1)] }])).toEqual([
    '2',
    '1',
  ])
})
