import type { SupportMessage } from '@/api/generated'

/** The limit of `text` in `sendSupportMessage` and `sendFeedback`. */
export const MAX_TEXT_LENGTH = 4000

export interface ChatMessage extends SupportMessage {
  status: 'sent' | 'sending' | 'failed'
  /** Why the server refused the message or could not be reached. */
  errorMessage?: string
}

/** Returns the chat newest first: the messages that `history` lacks, then `history`. */
export function mergeMessages(
  history: SupportMessage[],
  unsentMessages: ChatMessage[],
): ChatMessage[] {
  const storedIds = new Set(history.map(({ id }) => id))
  return [
    ...unsentMessages
      .filter(({ id }) => !storedIds.has(id))
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
    ...history.map((message) => ({ ...message, status: 'sent' as const })),
  ]
}
