import { useInfiniteQuery } from '@tanstack/react-query'
import { useShallow } from 'zustand/react/shallow'

import { useIsOnline } from '@/api/connectivity'
import type { SendPage } from '@/api/generated'
import { listOutboxInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { useUploadStore } from '@/features/uploads/upload-queue'
import { getListState, type ListState } from '@/lib/list-state'

import { getUploadState } from './attachment-uploads'
import { mergeItems, type OutboxItem, toDeviceItem, toServerItem } from './outbox-model'
import { listQueuedSends, queuedSends } from './queued-sends'

export function useOutbox(): { items: OutboxItem[]; listState: ListState } {
  const isOnline = useIsOnline()
  const sends = listQueuedSends(queuedSends.useRecords())
  const uploadStates = useUploadStore(
    useShallow((uploads) => sends.map(({ composition }) => getUploadState(composition, uploads))),
  )
  const query = useInfiniteQuery({
    ...listOutboxInfiniteOptions(),
    initialPageParam: {},
    getNextPageParam: (page: SendPage) => page.nextCursor,
  })
  const items = mergeItems(
    sends.map((send, index) => toDeviceItem(send, uploadStates[index] ?? 'done', isOnline)),
    query.data?.pages.flatMap((page) => page.items.map(toServerItem)) ?? [],
  )
  const listState = getListState(query)
  return { items, listState: items.length > 0 ? { ...listState, status: 'ready' } : listState }
}
