import type { Mail, MailAddress } from '@/api/generated'

interface MailtoFields {
  to: string
  subject?: string
  body?: string
}

export type MailLink = { kind: 'compose'; fields: MailtoFields } | { kind: 'external'; url: string }

/** Reads the fields of RFC 6068. A link cannot add Cc or Bcc recipients, which are easy to miss. */
function parseMailtoFields(recipients: string, query: string): MailtoFields {
  // URLSearchParams tolerates a malformed escape, but would read "+" as a space.
  const encodedFields = `to=${recipients.replaceAll('&', '%26')}&${query}`.replaceAll('+', '%2B')
  const fields = [...new URLSearchParams(encodedFields)]
  const listValues = (name: keyof MailtoFields): string[] =>
    fields.filter(([key, value]) => key.toLowerCase() === name && value).map(([, value]) => value)
  return {
    to: listValues('to').join(','),
    subject: listValues('subject')[0],
    body: listValues('body')[0],
  }
}

/** Returns what a tap on `href` may do, or undefined for a scheme that mail must not launch. */
export function parseMailLink(href: string): MailLink | undefined {
  const url = href.trim()
  if (/^(https?:\/\/|tel:)/i.test(url)) return { kind: 'external', url }

  const [, recipients, query = ''] = /^mailto:([^?]*)(?:\?(.*))?$/is.exec(url) ?? []
  if (recipients === undefined) return undefined
  return { kind: 'compose', fields: parseMailtoFields(recipients, query) }
}

export function isOwnAddress(address: string, ownAddress: string | undefined): boolean {
  return address.toLowerCase() === ownAddress?.toLowerCase()
}

/** Reply all differs from Reply only when the mail involves more than one other person. */
export function canReplyAll(mail: Mail, ownAddress: string | undefined): boolean {
  const addresses = [mail.from, ...[...mail.to, ...mail.cc].map(({ address }) => address)]
  const others = addresses.filter((address) => !isOwnAddress(address, ownAddress))
  return new Set(others.map((address) => address.toLowerCase())).size > 1
}

export function formatAddress({ name, address }: MailAddress): string {
  return name ? `${name} <${address}>` : address
}
