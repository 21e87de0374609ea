import type { Mail, MailAddress } from '@/api/generated'

export type ComposeMode = 'reply' | 'replyAll' | 'forward'

export type MailLink = { kind: 'compose'; to: string } | { kind: 'external'; url: string }

/** Returns what a tap on `href` may do, or undefined for a scheme that mail must not launch. */
export function parseMailLink(href: string): MailLink | undefined {
  const url = href.trim()
  if (/^(https?:\/\/|tel:)/i.test(url)) return { kind: 'external', url }

  const recipients = /^mailto:([^?]*)/i.exec(url)?.[1]
  if (recipients === undefined) return undefined
  // URLSearchParams tolerates a malformed escape, but would read "+" as a space.
  const to = new URLSearchParams(`to=${recipients.replaceAll('+', '%2B')}`).get('to') ?? ''
  return { kind: 'compose', to }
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
