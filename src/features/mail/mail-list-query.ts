import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query'

import {
  listFolderMails,
  listInboxMails,
  type MailPage,
  type MailSummary,
  searchMails,
  type SearchMailsData,
} from '@/api/generated'

const PAGE_SIZE = 50
const MAX_PAGE_COUNT = 6

export type SearchParameters = Omit<NonNullable<SearchMailsData['query']>, 'cursor' | 'limit'>

export type MailSource =
  | { kind: 'folder'; folderId: string }
  | { kind: 'allInboxes' }
  | { kind: 'starred'; accountId: string | undefined }
  | { kind: 'search'; parameters: SearchParameters }

/**
 * The API pages forward only, yet a bounded list must reload the pages that it dropped. So a page's
 * parameter is the space-separated path of cursors that led to it, which is empty for the first.
 */
export const FIRST_PAGE_PATH = ''

export function getPageCursor(cursorPath: string): string | undefined {
  return cursorPath === FIRST_PAGE_PATH ? undefined : cursorPath.split(' ').at(-1)
}

export async function fetchMailPage(
  source: MailSource,
  cursorPath: string,
  signal?: AbortSignal,
): Promise<MailPage> {
  const query = { cursor: getPageCursor(cursorPath), limit: PAGE_SIZE }
  switch (source.kind) {
    case 'folder':
      return (await listFolderMails({ path: { id: source.folderId }, query, signal })).data
    case 'allInboxes':
      return (await listInboxMails({ query, signal })).data
    case 'starred':
      return (
        await searchMails({
          query: { ...query, accountId: source.accountId, starred: true },
          signal,
        })
      ).data
    case 'search':
      return (await searchMails({ query: { ...query, ...source.parameters }, signal })).data
  }
}

/** Returns the test for whether a mail belongs in `source`; only the server can tell for a search. */
export function getMembershipTest(
  source: MailSource,
): ((mail: MailSummary) => boolean) | undefined {
  switch (source.kind) {
    case 'folder':
      return (mail) => mail.folderId === source.folderId
    case 'allInboxes':
      return (mail) => mail.folder === 'inbox'
    case 'starred':
      return (mail) => mail.starred && mail.accountId === (source.accountId ?? mail.accountId)
    case 'search':
      return undefined
  }
}

type MailListOptions = Omit<
  UseInfiniteQueryOptions<MailPage, Error, InfiniteData<MailPage, string>, QueryKey, string>,
  'select'
>

/** The options of a list that holds at most `MAX_PAGE_COUNT` pages around the visible rows. */
export function getMailListOptions(source: MailSource): MailListOptions {
  return {
    queryKey: [{ _id: 'mailList', tags: ['mails'], source }],
    queryFn: ({ pageParam, signal }) => fetchMailPage(source, pageParam, signal),
    initialPageParam: FIRST_PAGE_PATH,
    getNextPageParam: ({ nextCursor }, _pages, cursorPath) =>
      nextCursor ? `${cursorPath} ${nextCursor}` : undefined,
    getPreviousPageParam: (_page, _pages, cursorPath) =>
      cursorPath === FIRST_PAGE_PATH ? undefined : cursorPath.slice(0, cursorPath.lastIndexOf(' ')),
    maxPages: MAX_PAGE_COUNT,
    meta: { persist: source.kind !== 'search' },
  }
}
