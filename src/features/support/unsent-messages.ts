import { isBefore } from 'date-fns/isBefore'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import { getErrorMessage } from '@/api/error-message'
import { sendSupportMessage, type SupportMessage } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { createRecordStore } from '@/storage/record-store'
import { createUserStore } from '@/storage/user-store'

import type { ChatMessage } from './chat-model'

/** A message stays here until the history contains it. After a restart, `failed` offers a retry. */
const { useRecords, putRecord, removeRecord } = createRecordStore<ChatMessage>('support-messages')

const useSendingIds = create<Record<string, boolean>>(() => ({}))

export const useChatDraft = createUserStore('support-draft', { text: '' })

export const discardMessage = removeRecord

/** Messages are sent one at a time, so that they arrive in the order in which they were written. */
let lastDelivery = Promise.resolve()

export function useUnsentMessages(): ChatMessage[] {
  const sendingIds = useSendingIds()
  return Object.values(useRecords()).map((message) =>
    sendingIds[message.id] ? { ...message, status: 'sending' } : message,
  )
}

/** Does nothing once the record is gone, which is also the case after sign-out. */
function updateMessage(id: string, changes: Partial<ChatMessage>): void {
  const message = useRecords.getState()[id]
  if (message) void putRecord(id, { ...message, ...changes })
}

async function deliverMessage(id: string): Promise<void> {
  const message = useRecords.getState()[id]
  try {
    if (message) await sendSupportMessage({ body: { id, text: message.text } })
    updateMessage(id, { status: 'sent' })
    void invalidateTopic('support')
  } catch (error) {
    updateMessage(id, { errorMessage: getErrorMessage(error, 'support') })
  }
  useSendingIds.setState(({ [id]: _finished, ...sendingIds }) => sendingIds, true)
}

/** The server ignores a repeated ID, so a retry after a lost response adds no second message. */
export function retryMessage(id: string): void {
  useSendingIds.setState({ [id]: true })
  lastDelivery = lastDelivery.then(() => deliverMessage(id))
}

export function sendChatDraft(): void {
  const text = useChatDraft.getState().text.trim()
  if (text === '') return
  const id = randomUUID()
  void putRecord(id, {
    id,
    text,
    sender: 'user',
    createdAt: new Date().toISOString(),
    status: 'failed',
  })
  useChatDraft.setState({ text: '' })
  retryMessage(id)
}

/** Drops the local copies that `history` replaces, and those that are older than its pages. */
export function removeStoredMessages(history: SupportMessage[]): void {
  const oldestTime = history.at(-1)?.createdAt
  for (const { id, status, createdAt } of Object.values(useRecords.getState())) {
    const isOnEarlierPage = status === 'sent' && !!oldestTime && isBefore(createdAt, oldestTime)
    if (isOnEarlierPage || history.some((message) => message.id === id)) void removeRecord(id)
  }
}
