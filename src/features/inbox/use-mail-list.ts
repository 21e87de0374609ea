import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query'
import { useEffect } from 'react'

import type { MailPage } from '@/api/generated'
import { useIsUnreachable } from '@/api/use-is-unreachable'
import { listCachedMails } from '@/features/mail/mail-cache'
import {
  fetchMailPage,
  FIRST_PAGE_PATH,
  getMailListOptions,
  getPageCursor,
  type MailSource,
} from '@/features/mail/mail-list-query'
import { listPagedMails } from '@/features/mail/mail-pages'
import { getListState, type ListState } from '@/lib/list-state'

import type { MailList } from './mailbox-model'
import { searchCachedMails } from './search-model'

type MailListData = InfiniteData<MailPage, string>

/** A list reopens at its top, so one that has dropped its first page gets that page back. */
async function rewindList(queryClient: QueryClient, source: MailSource): Promise<void> {
  const { queryKey } = getMailListOptions(source)
  const firstPath = queryClient.getQueryData<MailListData>(queryKey)?.pageParams[0]
  if (firstPath === undefined || firstPath === FIRST_PAGE_PATH) return
  const page = await fetchMailPage(source, FIRST_PAGE_PATH).catch(() => undefined)
  if (page) queryClient.setQueryData(queryKey, { pages: [page], pageParams: [FIRST_PAGE_PATH] })
}

/** A reloaded page no longer meets the next one if mail arrived or left in the meantime. */
function hasGapAfterFirstPage(data: MailListData | undefined): boolean {
  const secondPath = data?.pageParams[1]
  return secondPath !== undefined && data?.pages[0]?.nextCursor !== getPageCursor(secondPath)
}

/** Loads the rows of `source`. It stays in the loading state while `source` is undefined. */
export function useMailList(requestedSource: MailSource | undefined): MailList {
  const queryClient = useQueryClient()
  const source = requestedSource ?? { kind: 'folder', folderId: '' }
  const isSearch = source.kind === 'search'
  const query = useInfiniteQuery({
    ...getMailListOptions(source),
    enabled: requestedSource !== undefined,
    placeholderData: isSearch ? keepPreviousData : undefined,
  })
  const isUnreachable = useIsUnreachable(query)

  const { refetch } = query
  const hasGap = hasGapAfterFirstPage(query.data)
  useEffect(() => {
    if (hasGap) void refetch()
  }, [hasGap, refetch])

  // `source` is a new object in every render, so the effect depends on its value.
  const sourceJson = JSON.stringify(source)
  useEffect(
    () => () => void rewindList(queryClient, JSON.parse(sourceJson) as MailSource),
    [queryClient, sourceJson],
  )

  const identity = { key: sourceJson, query: isSearch ? source.parameters.q : undefined }
  if (isSearch && isUnreachable) {
    const mails = searchCachedMails(listCachedMails(queryClient), source.parameters)
    const state: ListState = { status: 'ready', isPaused: query.isPaused, onRefresh: refetch }
    return { ...identity, mails, state, isOfflineSearch: true }
  }
  return { ...identity, mails: listPagedMails(query.data?.pages ?? []), state: getListState(query) }
}
