import type { Composition } from '@/api/generated'
import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import type { AttachmentItem } from './AttachmentRow'
import { ComposerView, type ComposerViewProps } from './ComposerView'

const linWei = { name: 'Lin Wei', address: 'lin.wei@harbour.example' }
const mayaChen = { name: 'Maya Chen', address: 'maya@harbour.example' }

const composition: Composition = {
  accountId: 'home',
  to: [linWei, { name: '', address: '13900001234@dialpost.example' }],
  cc: [],
  bcc: [],
  subject: 'Budget figures',
  bodyHtml: '<div>Hi Lin,</div><br><div>Here are the <b>Q1 figures</b> ahead of Thursday.</div>',
  attachments: [],
}

export const composerProps: ComposerViewProps = {
  composition,
  bodyRevision: 0,
  saveState: 'saved',
  isSharing: false,
  recipients: {
    homeDomain: 'dialpost.example',
    input: null,
    suggestions: [],
    onChangeInput: noop,
    onFocusField: noop,
    onSelectSuggestion: noop,
    onPressRecipient: noop,
    onRemoveRecipient: noop,
  },
  sender: { address: '13800138000@dialpost.example', hasAlternatives: false, onPress: noop },
  attachments: { items: [], onAdd: noop, onTakePhoto: noop, onRetry: noop, onRemove: noop },
  onChange: noop,
  onSend: noop,
  onSendViaMessenger: noop,
  onClose: noop,
}

function createProps(
  changes: Partial<Composition>,
  props: Partial<ComposerViewProps> = {},
): ComposerViewProps {
  return { ...composerProps, composition: { ...composition, ...changes }, ...props }
}

function createAttachment(
  name: string,
  sizeBytes: number,
  fields: Partial<AttachmentItem> = {},
): AttachmentItem {
  return { id: name, origin: 'upload', name, mime: '', sizeBytes, isLink: false, ...fields }
}

const attachmentItems = [
  createAttachment('Launch plan.pdf', 2_516_582),
  createAttachment('预算表.xlsx', 88_064, { uploadedBytes: 50_000 }),
  createAttachment('Product film, final cut.mp4', 412_000_000, { isLink: true }),
  createAttachment('IMG_2041.heic', 3_200_000, { uploadError: i18n.t('drive:errors.storageFull') }),
]

const replyHeader = 'On 8 Jan 2027, 09:24, Lin Wei <lin.wei@harbour.example> wrote:'
const original = {
  mailId: 'plan',
  mode: 'reply',
  quoteHeader: replyHeader,
  isQuoted: true,
} as const

export const fixtures = defineFixtures(ComposerView, {
  written: composerProps,
  empty: createProps({ to: [], subject: '', bodyHtml: '' }, { saveState: 'unsaved' }),
  suggestions: createProps(
    { to: [linWei] },
    {
      recipients: {
        ...composerProps.recipients,
        input: { field: 'to', text: 'chen' },
        suggestions: [mayaChen, { name: '陈静', address: 'chen.jing@westlake.example' }],
      },
    },
  ),
  invalid: createProps(
    { to: [linWei, { name: '', address: 'maya@harbour' }] },
    { errorMessage: i18n.t('outbox:refusals.invalidRecipient') },
  ),
  copies: createProps({ cc: [mayaChen] }, { saveState: 'savedLocally' }),
  attachments: createProps(
    {},
    { attachments: { ...composerProps.attachments, items: attachmentItems } },
  ),
  reply: createProps(
    { to: [linWei], subject: 'Re: Q1 launch plan, final draft', original },
    {
      originalSnippet:
        'I moved the review to Thursday so that design can join. The plan is attached.',
    },
  ),
  unquoted: createProps({ original: { ...original, mode: 'replyAll', isQuoted: false } }),
  sharing: createProps({ to: [] }, { isSharing: true }),
  long: createProps(
    {
      to: [
        {
          name: '杭州西湖文化传媒有限公司市场推广部全体同事',
          address: 'marketing@westlake.example',
        },
        linWei,
        mayaChen,
      ],
      subject: '关于二〇二七年第一季度市场推广预算及差旅费用报销流程调整的通知',
      bodyHtml:
        '<div>各位同事：</div><ul><li>差旅费用请在<u>周三中午前</u>提交</li><li>预算表见<a href="https://westlake.example">共享文件</a></li></ul>',
    },
    { sender: { ...composerProps.sender, hasAlternatives: true } },
  ),
})
