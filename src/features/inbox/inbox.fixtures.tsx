import type { MailSummary } from '@/api/generated'
import {
  createSampleSummary,
  sampleAccount,
  sampleFolders,
  sampleSummaries,
} from '@/features/mail/sample-mails'
import { i18n } from '@/i18n/i18n'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { InboxView, type InboxViewProps } from './InboxView'
import {
  listAccountMailboxes,
  listCombinedMailboxes,
  type Mailbox,
  type MailList,
} from './mailbox-model'

const mailboxes = listAccountMailboxes(sampleAccount.id, sampleFolders)
const emptyMailboxes = mailboxes.map((mailbox) => ({ ...mailbox, unreadCount: 0 }))
const combinedMailboxes = listCombinedMailboxes([
  sampleAccount,
  { ...sampleAccount, unreadCount: 12 },
])

function findMailbox(role: Mailbox['role']): Mailbox | undefined {
  return mailboxes.find((mailbox) => mailbox.role === role)
}

function createList(mails: MailSummary[], fields?: Partial<MailList>): MailList {
  return { mails, state: { status: 'ready' }, ...fields }
}

export const inboxProps: InboxViewProps = {
  accountLabel: sampleAccount.address,
  mailboxes,
  mailbox: findMailbox('inbox'),
  search: undefined,
  list: createList(sampleSummaries),
  selection: { items: [], ids: new Set(), toggle: noop, selectAll: noop, clear: noop },
  onSelectMailbox: noop,
  onChangeSearch: noop,
  onOpenMail: noop,
  onTriage: noop,
  onEmptyFolder: noop,
  onCopyAddress: noop,
  onWrite: noop,
}

const selectedMails = sampleSummaries.slice(1, 3)
const reviewMails = sampleSummaries.filter(({ snippet }) => snippet.includes('review'))
const reviewSearch = { text: 'review', filters: [] }

const drafts = [
  createSampleSummary({
    folder: 'drafts',
    draft: true,
    to: [
      { name: 'Lin Wei', address: 'lin.wei@harbour.example' },
      { name: '', address: '13900001234@dialpost.example' },
    ],
    subject: 'Budget figures',
    snippet: 'Here are the Q1 figures ahead of Thursday.',
  }),
  createSampleSummary({
    id: 'blank',
    folder: 'drafts',
    draft: true,
    to: [],
    subject: '',
    snippet: '',
  }),
]

const longMails = [
  createSampleSummary({
    fromName: 'The International Association of Harbour Masters',
    subject: 'Re: Fwd: Re: Minutes of the extraordinary general meeting',
    hasAttachments: true,
    starred: true,
    read: false,
    receivedAt: getPastTime({ years: 2 }),
  }),
  createSampleSummary({
    id: 'chinese',
    fromName: '杭州市西湖区住房公积金管理中心客户服务部',
    subject: '关于调整本年度住房公积金缴存基数及缴存比例的通知',
    snippet: '各缴存单位及职工：根据有关规定，现将调整事项通知如下。',
  }),
  createSampleSummary({
    id: 'number',
    fromName: '',
    from: '13900001234@dialpost.example',
    subject: '',
    snippet: '🎉🎉🎉',
  }),
]

export const fixtures = defineFixtures(
  InboxView,
  {
    mails: inboxProps,
    empty: { ...inboxProps, mailboxes: emptyMailboxes, list: createList([]) },
    loading: {
      ...inboxProps,
      mailboxes: emptyMailboxes,
      list: createList([], { state: { status: 'loading' } }),
    },
    selecting: {
      ...inboxProps,
      selection: {
        ...inboxProps.selection,
        items: selectedMails,
        ids: new Set(selectedMails.map(({ id }) => id)),
      },
    },
    search: {
      ...inboxProps,
      search: { text: 'review', filters: ['unread'] },
      list: createList(reviewMails, { query: 'review' }),
    },
    noResults: {
      ...inboxProps,
      search: { text: 'invoice 2019', filters: [] },
      list: createList([]),
    },
    offlineSearch: {
      ...inboxProps,
      search: reviewSearch,
      list: createList(reviewMails, { query: 'review', isOfflineSearch: true }),
    },
    drafts: { ...inboxProps, mailbox: findMailbox('drafts'), list: createList(drafts) },
    trash: {
      ...inboxProps,
      mailbox: findMailbox('trash'),
      list: createList(sampleSummaries.slice(4)),
    },
    emptySpam: { ...inboxProps, mailbox: findMailbox('spam'), list: createList([]) },
    allInboxes: {
      ...inboxProps,
      accountLabel: i18n.t('inbox:allInboxes'),
      mailboxes: combinedMailboxes,
      mailbox: combinedMailboxes[0],
      getMailTag: ({ read }) => (read ? 'dialpost.example' : 'harbour.example'),
    },
    longText: { ...inboxProps, list: createList(longMails) },
    refreshFailed: {
      ...inboxProps,
      list: createList(sampleSummaries, { state: { status: 'ready', hasRefreshError: true } }),
    },
    error: { ...inboxProps, list: createList([], { state: { status: 'error' } }) },
    offline: { ...inboxProps, list: createList([], { state: { status: 'offline' } }) },
  },
  { tab: 'mail' },
)
