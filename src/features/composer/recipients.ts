import type { MailAddress } from '@/api/generated'
import { isValidAddress, MAX_ADDRESS_LENGTH } from '@/lib/mail-address'
import { formatHomeAddress, formatPhoneNumber, parsePhoneNumber } from '@/lib/phone-number'

const MAX_NAME_LENGTH = 256

/** Matches one list entry. A quoted name may contain separators, and a closing bracket ends the entry. */
const ENTRY_PATTERN = /(?:"[^"]*"|[^,;、>\r\n])+>?/g
const SEPARATOR_PATTERN = /[,;、\r\n]/
const BRACKETED_PATTERN = /^(.*)<([^<>]*)>$/s

/** Converts full-width forms and curly quotes, and removes the invisible marks of pasted contacts. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[“”]/g, '"')
}

function toAddress(text: string, homeDomain: string): string {
  const phoneNumber = parsePhoneNumber(text)
  if (phoneNumber !== null) return formatHomeAddress(phoneNumber, homeDomain)
  return text
    .trim()
    .replace(/^mailto:/i, '')
    .replaceAll('。', '.')
    .replace(/(@.+)\.$/, '$1')
}

function parseEntry(entry: string, homeDomain: string): MailAddress[] {
  const [, quotedName, bracketedAddress] = BRACKETED_PATTERN.exec(entry) ?? []
  if (quotedName !== undefined && bracketedAddress !== undefined) {
    const name = quotedName.trim().replace(/^(["'])(.*)\1$/, '$2')
    return [{ name, address: toAddress(bracketedAddress, homeDomain) }]
  }
  const address = toAddress(entry, homeDomain)
  if (isValidAddress(address)) return [{ name: '', address }]

  const words = entry.split(/\s+/).map((word) => toAddress(word, homeDomain))
  if (words.every(isValidAddress)) return words.map((word) => ({ name: '', address: word }))
  return [{ name: '', address: entry }]
}

/** Cuts a recipient to the API's limits. An overlong address stays invalid. */
export function clampRecipient({ name, address }: MailAddress): MailAddress {
  return { name: name.slice(0, MAX_NAME_LENGTH), address: address.slice(0, MAX_ADDRESS_LENGTH + 1) }
}

/** Parses typed or pasted text. An entry that is not an address is kept, so that the user can fix it. */
export function parseRecipients(text: string, homeDomain: string): MailAddress[] {
  return (normalizeText(text).match(ENTRY_PATTERN) ?? [])
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '')
    .flatMap((entry) => parseEntry(entry, homeDomain))
    .map(clampRecipient)
}

/** Reports whether text that is being typed has reached the end of an entry. */
export function hasCompleteEntry(text: string): boolean {
  const unquotedText = normalizeText(text).replace(/"[^"\n]*("|$)/g, '')
  return SEPARATOR_PATTERN.test(unquotedText) || /(@\S+\.\S+\s|>)$/.test(unquotedText)
}

/** Returns the first occurrence of each address that `excluded` does not list. */
export function deduplicateRecipients(
  recipients: MailAddress[],
  excluded: Pick<MailAddress, 'address'>[] = [],
): MailAddress[] {
  const seen = new Set(excluded.map(({ address }) => address.toLowerCase()))
  return recipients.filter(({ address }) => {
    const isNew = !seen.has(address.toLowerCase())
    seen.add(address.toLowerCase())
    return isNew
  })
}

/** Returns text that `parseRecipients` reads back as `recipient`. */
export function formatRecipient({ name, address }: MailAddress): string {
  if (name === '') return address
  return /[,;、<>]/.test(normalizeText(name)) ? `"${name}" <${address}>` : `${name} <${address}>`
}

export function getRecipientLabel({ name, address }: MailAddress, homeDomain: string): string {
  if (name !== '' && isValidAddress(address)) return name
  const [localPart = '', domain] = address.split('@')
  const phoneNumber = domain === homeDomain ? parsePhoneNumber(localPart) : null
  return phoneNumber === null ? address || name : formatPhoneNumber(phoneNumber)
}
