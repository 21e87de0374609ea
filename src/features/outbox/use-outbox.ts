import { useQuery } from '@tanstack/react-query'
import { useShallow } from 'zustand/react/shallow'

import { useIsOnline } from '@/api/connectivity'
import { listOutboxOptions } from '@/api/generated/@tanstack/react-query.gen'
import { useUploadStore } from '@/features/uploads/upload-queue'
import { getListState, type ListState, markReadyIfRowsExist } from '@/lib/list-state'

import { getUploadState } from './attachment-uploads'
import { mergeItems, type OutboxItem, toDeviceItem, toServerItem } from './outbox-model'
import { listQueuedSends, queuedSends } from './queued-sends'

/** Older sends appear as the user clears newer ones. */
const MAX_SERVER_ITEM_COUNT = 100

export function useOutbox(): { items: OutboxItem[]; listState: ListState } {
  const isOnline = useIsOnline()
  const sends = listQueuedSends(queuedSends.useRecords())
  const uploadStates = useUploadStore(
    useShallow((uploads) => sends.map(({ composition }) => getUploadState(composition, uploads))),
  )
  const query = useQuery(listOutboxOptions({ query: { limit: MAX_SERVER_ITEM_COUNT } }))
  const items = mergeItems(
    sends.map((send, index) => toDeviceItem(send, uploadStates[index] ?? 'done', isOnline)),
    query.data?.items.map(toServerItem) ?? [],
  )
  return { items, listState: markReadyIfRowsExist(getListState(query), items.length) }
}
