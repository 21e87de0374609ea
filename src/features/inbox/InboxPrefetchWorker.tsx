import { type InfiniteData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'

import { useIsOnline } from '@/api/connectivity'
import type { Folder, MailPage } from '@/api/generated'
import { getMailOptions, listAccountsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { canRefetchQuery } from '@/api/pending-mutations'
import { queryClient } from '@/api/query-client'
import { FIRST_PAGE_PATH, getMailListOptions } from '@/features/mail/mail-list-query'
import { useFolders } from '@/features/mail/use-folders'

const PREFETCHED_BODY_COUNT = 20

function listNewestIds({ pages, pageParams }: InfiniteData<MailPage, string>): string[] {
  const firstPage = pages[pageParams.indexOf(FIRST_PAGE_PATH)]
  return firstPage?.items.slice(0, PREFETCHED_BODY_COUNT).map(({ id }) => id) ?? []
}

function prefetchList(folderId: string): void {
  const options = getMailListOptions({ kind: 'folder', folderId })
  const isOnScreen = queryClient.getQueryCache().find({ queryKey: options.queryKey })?.isActive()
  if (isOnScreen || !canRefetchQuery(options)) return
  void queryClient.prefetchInfiniteQuery({ ...options, staleTime: 0 })
}

/** Fetches one body at a time, so that a mail the user opens does not wait behind them. */
async function prefetchBodies(mailIds: string[], signal: AbortSignal): Promise<void> {
  for (const id of mailIds) {
    if (signal.aborted) return
    await queryClient.prefetchQuery({ ...getMailOptions({ path: { id } }), staleTime: 'static' })
  }
}

function InboxPrefetcher({ inbox: { id, unreadCount } }: { inbox: Folder }): null {
  // A change to `unreadCount` means that the cached list is out of date.
  useEffect(() => prefetchList(id), [id, unreadCount])

  // An enabled query would be refetched after every change to any account's mail.
  const { data: mailIds } = useInfiniteQuery({
    ...getMailListOptions({ kind: 'folder', folderId: id }),
    enabled: false,
    select: listNewestIds,
  })
  useEffect(() => {
    const controller = new AbortController()
    void prefetchBodies(mailIds ?? [], controller.signal)
    return () => controller.abort()
  }, [mailIds])
  return null
}

/** Keeps each account's Inbox and its newest bodies in the cache, where they can be read offline. */
export function InboxPrefetchWorker(): ReactElement[] | null {
  const isOnline = useIsOnline()
  // By the first answer of the server, the Inbox on screen is mounted and fetches its own list.
  const { isFetchedAfterMount } = useQuery(listAccountsOptions())
  const inboxes = useFolders().filter(({ role }) => role === 'inbox')
  if (!isOnline || !isFetchedAfterMount) return null
  return inboxes.map((inbox) => <InboxPrefetcher inbox={inbox} key={inbox.id} />)
}
