import type { MailPage, MailSummary } from '@/api/generated'

import type { MailChange } from './triage-model'

/** Flattens `pages`. Pages fetched at different times can overlap, so repeats are dropped. */
export function listPagedMails(pages: MailPage[]): MailSummary[] {
  return [...new Map(pages.flatMap(({ items }) => items).map((mail) => [mail.id, mail])).values()]
}

/** Copies the fields that triage changes, and keeps the rest, such as a search excerpt or a body. */
export function copyTriageFields<Target extends MailSummary>(
  target: Target,
  { read, starred, folder, folderId }: MailSummary,
): Target {
  return { ...target, read, starred, folder, folderId }
}

export function compareNewestFirst(first: MailSummary, second: MailSummary): number {
  return Date.parse(second.receivedAt) - Date.parse(first.receivedAt)
}

/** Adds `mail` to the page that spans its time. A mail older than every loaded page is left out. */
function insertMail(pages: MailPage[], mail: MailSummary): MailPage[] {
  const pageIndex = pages.findIndex(
    ({ items, nextCursor }) =>
      !nextCursor || items.some((item) => compareNewestFirst(mail, item) <= 0),
  )
  return pages.map((page, index) =>
    index === pageIndex ? { ...page, items: [...page.items, mail].sort(compareNewestFirst) } : page,
  )
}

/**
 * Returns `pages` as they will be after `changes`. With `isMember`, mail also enters and leaves the
 * list; without it, as for search results, only a deletion removes a row.
 */
export function applyChangesToPages(
  pages: MailPage[],
  changes: MailChange[],
  isMember?: (mail: MailSummary) => boolean,
): MailPage[] {
  const changesById = new Map(changes.map((change) => [change.before.id, change]))
  const updatedPages = pages.map((page) => ({
    ...page,
    items: page.items.flatMap((mail) => {
      const change = changesById.get(mail.id)
      if (!change) return [mail]
      const { after } = change
      return after && (isMember?.(after) ?? true) ? [copyTriageFields(mail, after)] : []
    }),
  }))
  if (!isMember) return updatedPages

  return changes
    .flatMap(({ before, after }) => (after && isMember(after) && !isMember(before) ? [after] : []))
    .reduce(insertMail, updatedPages)
}
