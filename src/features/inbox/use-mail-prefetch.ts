import { type QueryClient, useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { useIsOnline } from '@/api/connectivity'
import type { Folder, MailSummary } from '@/api/generated'
import { getMailOptions } from '@/api/generated/@tanstack/react-query.gen'
import { canRefetchQuery } from '@/api/pending-mutations'
import { getMailListOptions } from '@/features/mail/mail-list-query'

const PREFETCHED_BODY_COUNT = 20

/** Fetches one body at a time, so that a mail the user opens does not wait behind them. */
async function prefetchBodies(
  queryClient: QueryClient,
  mailIds: string[],
  signal: AbortSignal,
): Promise<void> {
  for (const id of mailIds) {
    if (signal.aborted) return
    await queryClient.prefetchQuery({ ...getMailOptions({ path: { id } }), staleTime: 'static' })
  }
}

function prefetchInbox(queryClient: QueryClient, folderId: string): void {
  const options = getMailListOptions({ kind: 'folder', folderId })
  const isOnScreen = queryClient.getQueryCache().find({ queryKey: options.queryKey })?.isActive()
  if (isOnScreen || !canRefetchQuery(options)) return
  void queryClient.prefetchInfiniteQuery({ ...options, staleTime: 0 })
}

/** Caches the first page of each account's Inbox, and the bodies of the first of `inboxMails`. */
export function useMailPrefetch(inboxMails: MailSummary[], folders: Folder[]): void {
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const mailIds = inboxMails
    .slice(0, PREFETCHED_BODY_COUNT)
    .map(({ id }) => id)
    .join(' ')
  const inboxes = folders.filter(({ role }) => role === 'inbox')
  const inboxCounts = inboxes.map(({ id, unreadCount }) => `${id}:${unreadCount}`).join(' ')

  useEffect(() => {
    if (!isOnline || mailIds === '') return undefined
    const controller = new AbortController()
    void prefetchBodies(queryClient, mailIds.split(' '), controller.signal)
    return () => controller.abort()
  }, [isOnline, mailIds, queryClient])

  // A change to an unread count means that the cached Inbox is out of date.
  const prefetchAllInboxes = useEffectEvent(() =>
    inboxes.forEach(({ id }) => prefetchInbox(queryClient, id)),
  )
  useEffect(() => {
    if (isOnline) prefetchAllInboxes()
  }, [inboxCounts, isOnline])
}
