import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { router, useIsFocused } from 'expo-router'
import { type ReactElement, useEffect } from 'react'

import { useIsOnline } from '@/api/connectivity'
import { markSupportMessagesRead } from '@/api/generated'
import {
  getSupportUnreadCountOptions,
  getSupportUnreadCountQueryKey,
  listSupportMessagesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { cursorPagination, joinPages } from '@/api/pagination'
import { queryClient } from '@/api/query-client'
import { getListState } from '@/lib/list-state'

import { mergeMessages } from './chat-model'
import { ChatView } from './ChatView'
import {
  discardMessage,
  removeStoredMessages,
  retryMessage,
  sendChatDraft,
  useChatDraft,
  useUnsentMessages,
} from './unsent-messages'

/** Marks the answers as read while `isHistoryVisible`. After a failure, the next refetch tries again. */
function useReadReceipt(isHistoryVisible: boolean): void {
  const { data, dataUpdatedAt } = useQuery(getSupportUnreadCountOptions())
  const hasUnread = !!data?.unreadCount
  useEffect(() => {
    if (!isHistoryVisible || !hasUnread) return
    void markSupportMessagesRead({ throwOnError: false }).then(({ error }) => {
      if (!error) void queryClient.invalidateQueries({ queryKey: getSupportUnreadCountQueryKey() })
    })
  }, [isHistoryVisible, hasUnread, dataUpdatedAt])
}

export function ChatContainer(): ReactElement {
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const draftText = useChatDraft((draft) => draft.text)
  const unsentMessages = useUnsentMessages()
  const query = useInfiniteQuery({
    ...listSupportMessagesInfiniteOptions(),
    ...cursorPagination,
    select: joinPages,
    staleTime: 0,
  })
  const history = query.data

  useReadReceipt(isFocused && query.isSuccess && query.fetchStatus === 'idle')
  useEffect(() => removeStoredMessages(history ?? []), [history])

  return (
    <ChatView
      draftText={draftText}
      isOnline={isOnline}
      messages={mergeMessages(history ?? [], unsentMessages)}
      onBack={router.back}
      onChangeDraft={(text) => useChatDraft.setState({ text })}
      onDiscard={(id) => void discardMessage(id)}
      onOpenHelp={() => router.navigate('/help')}
      onRetry={retryMessage}
      onSend={sendChatDraft}
      state={getListState(query)}
    />
  )
}
