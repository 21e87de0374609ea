import { type QueryClient, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useIsOnline } from '@/api/connectivity'
import type { Folder, MailSummary } from '@/api/generated'
import { getMailOptions } from '@/api/generated/@tanstack/react-query.gen'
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

function joinIds(items: { id: string }[]): string {
  return items.map(({ id }) => id).join(' ')
}

/** Caches the first page of each account's Inbox, and the bodies of the first of `inboxMails`. */
export function useMailPrefetch(inboxMails: MailSummary[], folders: Folder[]): void {
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const mailIds = joinIds(inboxMails.slice(0, PREFETCHED_BODY_COUNT))
  const inboxIds = joinIds(folders.filter(({ role }) => role === 'inbox'))

  useEffect(() => {
    if (!isOnline || mailIds === '') return undefined
    const controller = new AbortController()
    void prefetchBodies(queryClient, mailIds.split(' '), controller.signal)
    return () => controller.abort()
  }, [isOnline, mailIds, queryClient])

  useEffect(() => {
    if (!isOnline || inboxIds === '') return
    for (const folderId of inboxIds.split(' ')) {
      void queryClient.prefetchInfiniteQuery({
        ...getMailListOptions({ kind: 'folder', folderId }),
        staleTime: 'static',
      })
    }
  }, [inboxIds, isOnline, queryClient])
}
