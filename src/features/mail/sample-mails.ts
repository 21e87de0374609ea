import type { Account, Folder, Mail, MailSummary } from '@/api/generated'
import { getPastTime } from '@/lib/fixtures'

export const sampleAccount: Account = {
  id: 'home',
  kind: 'home',
  address: '13800138000@dialpost.example',
  displayName: 'Yu Lan',
  signature: '',
  status: 'ok',
  unreadCount: 3,
}

export const sampleFolders: Folder[] = (
  ['inbox', 'sent', 'drafts', 'trash', 'spam', 'archive'] as const
).map((role) => ({
  id: role,
  accountId: sampleAccount.id,
  role,
  name: role,
  unreadCount: role === 'inbox' ? sampleAccount.unreadCount : 0,
}))

export function createSampleSummary(fields: Partial<MailSummary>): MailSummary {
  return {
    id: 'launch-plan',
    accountId: sampleAccount.id,
    folderId: fields.folder ?? 'inbox',
    folder: 'inbox',
    from: 'lin.wei@harbour.example',
    fromName: 'Lin Wei',
    to: [{ address: sampleAccount.address, name: sampleAccount.displayName }],
    subject: 'Q1 launch plan, final draft',
    snippet: 'I moved the review to Thursday so that design can join. The plan is attached.',
    receivedAt: getPastTime({ minutes: 17 }),
    read: true,
    starred: false,
    draft: false,
    hasAttachments: false,
    ...fields,
  }
}

export const sampleSummaries: MailSummary[] = [
  { read: false, hasAttachments: true },
  {
    fromName: '陈静',
    subject: '周五团建地点确认',
    snippet: '大家好，本周五下午两点在西湖边集合，请准时到达，记得带上身份证。',
    read: false,
    receivedAt: getPastTime({ minutes: 50 }),
  },
  {
    fromName: 'Rail tickets',
    subject: 'Your booking G7315 is confirmed',
    snippet: 'Hangzhou East to Shanghai, car 5, seat 12F',
    hasAttachments: true,
    starred: true,
    receivedAt: getPastTime({ hours: 2 }),
  },
  {
    fromName: 'Maya Chen',
    subject: 'Re: Contract renewal',
    snippet: 'Signed copy attached. Thanks for the quick review.',
    read: false,
    hasAttachments: true,
    receivedAt: getPastTime({ days: 1 }),
  },
  {
    fromName: 'Billing',
    subject: 'Your monthly bill is ready',
    snippet: 'Total ¥128.60, due on the 25th',
    receivedAt: getPastTime({ days: 2 }),
  },
  {
    fromName: 'Zhou Ming',
    subject: 'Photos from the weekend',
    snippet: 'I put them all in the family group',
    receivedAt: getPastTime({ days: 3 }),
  },
  {
    fromName: 'Harbour Library',
    subject: 'Two books are due soon',
    snippet: 'Renew them online or at any branch',
    receivedAt: getPastTime({ days: 8 }),
  },
].map((fields, index) => createSampleSummary({ id: `mail-${index}`, ...fields }))

export const sampleMail: Mail = {
  ...createSampleSummary({ hasAttachments: true }),
  cc: [{ address: 'maya@harbour.example', name: 'Maya Chen' }],
  bcc: [],
  replyTo: [],
  bodyHtml:
    '<p>Hi both,</p><p>I moved the review to Thursday at 14:00 so that design can join. The plan is attached. Could you send me your budget figures by Wednesday noon?</p><p>Lin</p>',
  hasRemoteImages: false,
  hasOwnColors: false,
  attachments: [
    { id: 'plan', name: 'Launch plan.pdf', mime: 'application/pdf', sizeBytes: 2_516_582 },
    { id: 'budget', name: '预算表.xlsx', mime: 'application/octet-stream', sizeBytes: 88_064 },
  ],
}
