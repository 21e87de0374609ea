import type { TFunction } from 'i18next'

import type { Folder, MailAddress, MailSummary } from '@/api/generated'

type Translate = TFunction<'mail'>

export function getFolderName(t: Translate, { role, name }: Pick<Folder, 'role' | 'name'>): string {
  return role === 'custom' ? name : t(`folders.${role}`)
}

export function getSubject(t: Translate, mail: MailSummary): string {
  return mail.subject.trim() || t('noSubject')
}

export function getSenderName(t: Translate, mail: MailSummary): string {
  return mail.fromName || mail.from || t('unknownSender')
}

export function getDisplayName({ name, address }: MailAddress): string {
  return name || address
}

export function isOutgoing(mail: MailSummary): boolean {
  return mail.draft || mail.folder === 'sent' || mail.folder === 'drafts'
}

/** Returns the other party of a row: the recipients of outgoing mail, and otherwise the sender. */
export function getCorrespondentLabel(t: Translate, mail: MailSummary): string {
  if (!isOutgoing(mail)) return getSenderName(t, mail)
  if (mail.to.length === 0) return t('noRecipients')
  return t('toRecipients', { names: mail.to.map(getDisplayName).join(t('nameSeparator')) })
}
