import type { MailSummary } from '@/api/generated'
import type { SearchParameters } from '@/features/mail/mail-list-query'
import { compareNewestFirst } from '@/features/mail/mail-pages'
import { containsAllWords } from '@/lib/text-match'

/** The API's limit on the length of `q`. */
export const MAX_QUERY_LENGTH = 256

export const searchFilters = ['unread', 'hasAttachments', 'starred'] as const

export type SearchFilter = (typeof searchFilters)[number]

export interface Search {
  text: string
  filters: SearchFilter[]
}

export function toSearchParameters(
  { text, filters }: Search,
  accountId: string | undefined,
): SearchParameters {
  return {
    q: text.trim(),
    accountId,
    ...Object.fromEntries(filters.map((filter) => [filter, true])),
  }
}

/** The offline search: it covers the addresses, subject and snippet of `mails`, newest first. */
export function searchCachedMails(
  mails: MailSummary[],
  parameters: SearchParameters,
): MailSummary[] {
  const passesFilters = (mail: MailSummary): boolean =>
    mail.accountId === (parameters.accountId ?? mail.accountId) &&
    !(parameters.unread && mail.read) &&
    !(parameters.starred && !mail.starred) &&
    !(parameters.hasAttachments && !mail.hasAttachments)
  const hasTerms = ({ from, fromName, to, subject, snippet }: MailSummary): boolean => {
    const recipients = to.flatMap(({ name, address }) => [name, address])
    const text = [from, fromName, ...recipients, subject, snippet].join(' ')
    return containsAllWords(text, parameters.q ?? '')
  }
  return mails.filter((mail) => passesFilters(mail) && hasTerms(mail)).sort(compareNewestFirst)
}
