import type { Mail, MailAddress } from '@/api/generated'
import { getDisplayName, getSenderName, getSubject } from '@/features/mail/mail-labels'
import { i18n } from '@/i18n/i18n'
import { escapeHtml } from '@/lib/escape-html'
import { getFormatters } from '@/lib/use-formatters'
import { palettes } from '@/theme/tokens'

const { textPrimary, textTertiary, separator } = palettes.light

function formatNote(text: string): string {
  return `<div style="color: ${textTertiary}; font-size: 13px">${escapeHtml(text)}</div>`
}

function formatRecipients(label: string, addresses: MailAddress[]): string {
  const names = addresses.map(getDisplayName).join(i18n.t('mail:nameSeparator'))
  return names && formatNote(`${label} ${names}`)
}

/** Returns the body of `mail` under its header and above the names of its attachments. Bcc is left out. */
export function createScreenshotBody(mail: Mail): string {
  const t = i18n.getFixedT(null, 'mail')
  const rule = `<div style="clear: both; margin: 16px 0; border-top: 1px solid ${separator}"></div>`
  const attachments = mail.attachments.map(({ name }) => formatNote(name)).join('')
  return [
    `<div style="margin-bottom: 12px; font-size: 22px; font-weight: 600; line-height: 28px">${escapeHtml(getSubject(t, mail))}</div>`,
    `<div style="color: ${textPrimary}; font-size: 15px; font-weight: 600">${escapeHtml(getSenderName(t, mail))}</div>`,
    mail.fromName && formatNote(mail.from),
    formatRecipients(i18n.t('reader:fields.to'), mail.to),
    formatRecipients(i18n.t('reader:fields.cc'), mail.cc),
    formatNote(getFormatters(i18n.language).formatAbsoluteTime(mail.receivedAt)),
    rule,
    `<div style="display: flow-root">${mail.bodyHtml}</div>`,
    attachments && rule,
    attachments &&
      `<div style="font-size: 13px; font-weight: 600">${i18n.t('sharing:attachments')}</div>${attachments}`,
  ].join('')
}
