import type {
  Account,
  ComposeMode,
  Composition,
  Mail,
  MailAddress,
  OutgoingAttachment,
} from '@/api/generated'
import { getDomain, isValidAddress } from '@/lib/mail-address'

import { appendSignature, convertTextToHtml, hasText } from './body-html'
import { clampRecipient, deduplicateRecipients, parseRecipients } from './recipients'

const MAX_RECIPIENT_COUNT = 100
const MAX_MAIL_BYTES = 50 * 1024 * 1024
/** Left free for the text and the quoted original when choosing which files go as links. */
const BODY_ALLOWANCE_BYTES = 1024 * 1024
const MAX_BODY_LENGTH = 1_000_000
export const MAX_SUBJECT_LENGTH = 998
export const MAX_ATTACHMENT_COUNT = 200

export const recipientFields = ['to', 'cc', 'bcc'] as const
export type RecipientField = (typeof recipientFields)[number]

/** The text in a recipient field that is not yet a chip. Only the focused field has any. */
export interface RecipientInput {
  field: RecipientField
  text: string
}

/** The codes are the server's, so that one message explains a refusal from either side. */
export type SendProblem = 'noRecipients' | 'invalidRecipient' | 'tooManyRecipients' | 'mailTooLarge'

export function getHomeDomain(accounts: Account[]): string {
  return getDomain(accounts.find(({ kind }) => kind === 'home')?.address ?? '')
}

export function createComposition(
  account: Account,
  { to = [], subject = '', text = '' }: { to?: MailAddress[]; subject?: string; text?: string },
): Composition {
  return {
    accountId: account.id,
    to,
    cc: [],
    bcc: [],
    subject: subject.slice(0, MAX_SUBJECT_LENGTH),
    bodyHtml: appendSignature(convertTextToHtml(text), account.signature),
    attachments: [],
  }
}

function prefixSubject(subject: string, mode: ComposeMode): string {
  const [prefix, existingPrefix] =
    mode === 'forward' ? ['Fwd:', /^(fwd?|转发)\s*[:：]/i] : ['Re:', /^(re|回复|答复)\s*[:：]/i]
  return existingPrefix.test(subject) ? subject : `${prefix} ${subject}`.trim()
}

function getReplyRecipients(
  original: Mail,
  mode: ComposeMode,
  account: Account,
): Pick<Composition, 'to' | 'cc'> {
  if (mode === 'forward') return { to: [], cc: [] }
  const sender = { name: original.fromName, address: original.from }
  const authors = original.replyTo.length > 0 ? original.replyTo : [sender]
  // A reply to one's own mail goes to that mail's recipients.
  const isOwnMail = original.from.toLowerCase() === account.address.toLowerCase()
  const primary = isOwnMail && original.replyTo.length === 0 ? original.to : authors
  const others = mode === 'replyAll' ? deduplicateRecipients(original.to, [account]) : []
  const to = deduplicateRecipients([...primary, ...others], [{ address: '' }])
  const cc = mode === 'replyAll' ? deduplicateRecipients(original.cc, [account, ...to]) : []
  return { to: to.map(clampRecipient), cc: cc.map(clampRecipient) }
}

export function createResponse(
  account: Account,
  original: Mail,
  { mode, quoteHeader, text }: { mode: ComposeMode; quoteHeader: string; text?: string },
): Composition {
  const forwarded = mode === 'forward' ? original.attachments : []
  return addAttachments(
    {
      ...createComposition(account, { subject: prefixSubject(original.subject, mode), text }),
      ...getReplyRecipients(original, mode, account),
      original: { mailId: original.id, mode, quoteHeader, isQuoted: true },
    },
    forwarded.map((attachment) => ({ ...attachment, origin: 'mail' })),
  )
}

export function addRecipients(
  composition: Composition,
  field: RecipientField,
  recipients: MailAddress[],
): Composition {
  return { ...composition, [field]: deduplicateRecipients([...composition[field], ...recipients]) }
}

export function commitRecipientInput(
  composition: Composition,
  input: RecipientInput | null,
  homeDomain: string,
): Composition {
  const recipients = input ? parseRecipients(input.text, homeDomain) : []
  return input && recipients.length > 0
    ? addRecipients(composition, input.field, recipients)
    : composition
}

export function listRecipients(composition: Composition): MailAddress[] {
  return deduplicateRecipients(recipientFields.flatMap((field) => composition[field]))
}

function sumAttachedBytes(attachments: OutgoingAttachment[]): number {
  return attachments.reduce((sum, { isLink, sizeBytes }) => sum + (isLink ? 0 : sizeBytes), 0)
}

/** Adds each new file as an attachment if it fits in the mail, and as a drive link otherwise. */
export function addAttachments(
  composition: Composition,
  files: Omit<OutgoingAttachment, 'isLink'>[],
): Composition {
  const attachments = [...composition.attachments]
  const limitBytes = MAX_MAIL_BYTES - BODY_ALLOWANCE_BYTES
  for (const { id, origin, name, mime, sizeBytes } of files) {
    if (attachments.some((attachment) => attachment.id === id)) continue
    const isLink = sumAttachedBytes(attachments) + sizeBytes > limitBytes
    attachments.push({ id, origin, name, mime, sizeBytes, isLink })
  }
  return { ...composition, attachments }
}

export function isBlank({ subject, bodyHtml, attachments }: Composition): boolean {
  return subject.trim() === '' && !hasText(bodyHtml) && attachments.length === 0
}

export function findSendProblem(composition: Composition): SendProblem | null {
  const recipients = listRecipients(composition)
  if (recipients.length === 0) return 'noRecipients'
  if (!recipients.every(({ address }) => isValidAddress(address))) return 'invalidRecipient'
  if (recipients.length > MAX_RECIPIENT_COUNT) return 'tooManyRecipients'
  const isTooLarge =
    composition.bodyHtml.length > MAX_BODY_LENGTH ||
    sumAttachedBytes(composition.attachments) > MAX_MAIL_BYTES
  return isTooLarge ? 'mailTooLarge' : null
}
