import { createSampleSummary, sampleAccount, sampleMail } from '@/features/mail/sample-mails'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { ReaderView, type ReaderViewProps } from './ReaderView'

export const readerProps: ReaderViewProps = {
  status: 'ready',
  summary: sampleMail,
  mail: sampleMail,
  conversation: [],
  ownAddress: sampleAccount.address,
  onBack: noop,
  onRetry: noop,
  onTriage: noop,
  onCompose: noop,
  onOpenLink: noop,
  onOpenAttachment: noop,
  onOpenMail: noop,
}

const plainMail = { ...sampleMail, cc: [], attachments: [] }

const newsletterHtml = `
<table width="640" cellpadding="28" cellspacing="0" style="width:640px;background:#f4efe6;color:#292524;font-family:Georgia,serif">
  <tr><td colspan="2" style="background:#134e4a;color:#fff;font-size:34px">Harbour Library</td></tr>
  <tr><td colspan="2"><img src="https://images.library.example/room.jpg" alt="The new reading room" width="584" height="80"></td></tr>
  <tr valign="top">
    <td><h2>New this month</h2>Forty novels, a shelf of travel writing and a quiet room upstairs.</td>
    <td><h2>Open late</h2>We now close at nine on Fridays. <a href="https://library.example/hours">See all hours</a></td>
  </tr>
</table>`

const conversation = [
  createSampleSummary({
    id: 'first',
    snippet: 'First draft attached. Comments welcome.',
    receivedAt: getPastTime({ days: 3 }),
  }),
  createSampleSummary({
    id: 'second',
    fromName: 'Maya Chen',
    snippet: 'Can we move the review?',
    read: false,
    receivedAt: getPastTime({ days: 1 }),
  }),
]

export const fixtures = defineFixtures(ReaderView, {
  mail: readerProps,
  newsletter: {
    ...readerProps,
    mail: {
      ...plainMail,
      fromName: 'Harbour Library',
      subject: 'This month at the library',
      bodyHtml: newsletterHtml,
      hasOwnColors: true,
      hasRemoteImages: true,
    },
  },
  conversation: {
    ...readerProps,
    conversation,
    mail: {
      ...plainMail,
      starred: true,
      bodyHtml:
        '<p>Thursday works. The agenda is at <a href="https://harbour.example/agenda">harbour.example/agenda</a>.</p><blockquote>Can we move the review?</blockquote>',
    },
  },
  longText: {
    ...readerProps,
    mail: {
      ...sampleMail,
      fromName: '杭州市西湖区住房公积金管理中心客户服务部',
      subject: '关于调整本年度住房公积金缴存基数及缴存比例的通知（请各单位于月底前完成申报）',
      bodyHtml: `<p>各缴存单位及职工：根据有关规定，现将调整事项通知如下。</p><p>${'0123456789'.repeat(9)}</p>`,
      attachments: [
        {
          id: 'form',
          name: '住房公积金缴存基数调整申报表（单位版）最终修订.docx',
          mime: 'application/msword',
          sizeBytes: 48_000_000,
        },
      ],
    },
  },
  spam: {
    ...readerProps,
    mail: {
      ...plainMail,
      folder: 'spam',
      fromName: 'Prize desk',
      subject: 'You have won',
      bodyHtml: '<p>Reply with your card number to claim.</p>',
    },
  },
  trash: { ...readerProps, mail: { ...plainMail, folder: 'trash' } },
  loading: { ...readerProps, status: 'loading', mail: undefined },
  offline: { ...readerProps, status: 'offline', mail: undefined },
  error: { ...readerProps, status: 'error', mail: undefined },
  missing: { ...readerProps, status: 'missing', mail: undefined, summary: undefined },
})
