import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query'

import type { AccountList, Folder, FolderList, Mail, MailPage, MailSummary } from '@/api/generated'
import { getMailQueryKey, listAccountsQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import type { Sdk } from '@/api/pending-mutations'
import { invalidateTopic } from '@/api/query-client'

import { getMembershipTest, type MailSource } from './mail-list-query'
import { applyChangesToPages, copyTriageFields, listPagedMails } from './mail-pages'
import type { MailChange } from './triage-model'

function matchOperation(operation: keyof Sdk): QueryFilters {
  return { queryKey: [{ _id: operation }] }
}

function listCachedLists(
  queryClient: QueryClient,
): [readonly unknown[], InfiniteData<MailPage> | undefined][] {
  return queryClient.getQueriesData<InfiniteData<MailPage>>({ queryKey: [{ _id: 'mailList' }] })
}

/** Returns every mail in a cached folder list, in no particular order. */
export function listCachedMails(queryClient: QueryClient): MailSummary[] {
  return listPagedMails(listCachedLists(queryClient).flatMap(([, data]) => data?.pages ?? []))
}

/** Returns the cached folders of every account. */
export function listCachedFolders(queryClient: QueryClient): Folder[] {
  const lists = queryClient.getQueriesData<FolderList>(matchOperation('listFolders'))
  return lists.flatMap(([, list]) => list?.items ?? [])
}

function updateUnreadCount<Counted extends { unreadCount: number }>(
  counted: Counted,
  changes: MailChange[],
  isCounted: (mail: MailSummary) => boolean,
): Counted {
  const countUnread = (side: keyof MailChange): number =>
    changes.map((change) => change[side]).filter((mail) => mail && !mail.read && isCounted(mail))
      .length
  return {
    ...counted,
    unreadCount: Math.max(0, counted.unreadCount + countUnread('after') - countUnread('before')),
  }
}

function updateUnreadCounts(queryClient: QueryClient, changes: MailChange[]): void {
  queryClient.setQueriesData<FolderList>(
    matchOperation('listFolders'),
    (list) =>
      list && {
        items: list.items.map((folder) =>
          updateUnreadCount(folder, changes, (mail) => mail.folderId === folder.id),
        ),
      },
  )
  queryClient.setQueryData<AccountList>(
    listAccountsQueryKey(),
    (list) =>
      list && {
        items: list.items.map((account) =>
          updateUnreadCount(
            account,
            changes,
            (mail) => mail.accountId === account.id && mail.folder === 'inbox',
          ),
        ),
      },
  )
}

function updateLists(queryClient: QueryClient, changes: MailChange[]): void {
  for (const [queryKey, data] of listCachedLists(queryClient)) {
    if (!data) continue
    const [{ source }] = queryKey as [{ source: MailSource }]
    const pages = applyChangesToPages(data.pages, changes, getMembershipTest(source))
    queryClient.setQueryData(queryKey, { ...data, pages })
  }
}

function updateDetails(queryClient: QueryClient, changes: MailChange[]): void {
  for (const { before, after } of changes) {
    const queryKey = getMailQueryKey({ path: { id: before.id } })
    if (after)
      queryClient.setQueryData<Mail>(queryKey, (mail) => mail && copyTriageFields(mail, after))
    else queryClient.removeQueries({ queryKey })
  }
}

/** Applies `changes` to the cached lists, open mails and unread counts. */
export function updateMailCache(queryClient: QueryClient, changes: MailChange[]): void {
  updateLists(queryClient, changes)
  updateDetails(queryClient, changes)
  updateUnreadCounts(queryClient, changes)
}

type AccountData = { accountId: string } | { items: { accountId: string }[] }

/** Deletes the cached mail, drafts and folders of every account that is not in `accountIds`. */
export function pruneMailCache(queryClient: QueryClient, accountIds: string[]): void {
  const isOrphaned = ({ accountId }: { accountId: string }): boolean =>
    !accountIds.includes(accountId)
  const changes = listCachedMails(queryClient)
    .filter(isOrphaned)
    .map((mail) => ({ before: mail, after: undefined }))
  if (changes.length > 0) {
    updateLists(queryClient, changes)
    // Writing a list marks it as fresh, which would cancel a refetch that it still needs.
    void invalidateTopic('mails')
  }

  for (const operation of ['getMail', 'getDraft', 'getConversation', 'listFolders'] as const) {
    for (const [queryKey, data] of queryClient.getQueriesData<AccountData>(
      matchOperation(operation),
    )) {
      const records = data && ('items' in data ? data.items : [data])
      if (records?.some(isOrphaned)) queryClient.removeQueries({ queryKey, exact: true })
    }
  }
}
