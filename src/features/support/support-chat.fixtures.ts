import { i18n } from '@/i18n/i18n'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { type ChatMessage, MAX_TEXT_LENGTH } from './chat-model'
import { ChatView, type ChatViewProps } from './ChatView'

function createMessage(
  sender: ChatMessage['sender'],
  ageInMinutes: number,
  text: string,
): ChatMessage {
  return {
    id: text,
    sender,
    text,
    status: 'sent',
    createdAt: getPastTime({ minutes: ageInMinutes }),
  }
}

const messages = [
  createMessage('user', 2, '可以了，谢谢！'),
  createMessage(
    'operator',
    9,
    'QQ Mail needs an authorisation code rather than your QQ password. Generate one in its settings on the web, then tap Re-enter in your Inbox.',
  ),
  createMessage(
    'user',
    14,
    'My QQ mailbox says that the password no longer works. I changed it yesterday.',
  ),
]

const props: ChatViewProps = {
  messages,
  state: { status: 'ready' },
  isOnline: true,
  draftText: '',
  onChangeDraft: noop,
  onSend: noop,
  onRetry: noop,
  onDiscard: noop,
  onOpenHelp: noop,
  onBack: noop,
}

const unsentMessage = createMessage('user', 0, 'Will my older mail come back too?')

export const fixtures = defineFixtures(ChatView, {
  history: { ...props, draftText: 'One more question' },
  empty: { ...props, messages: [] },
  sending: { ...props, messages: [{ ...unsentMessage, status: 'sending' }, ...messages] },
  failed: {
    ...props,
    isOnline: false,
    messages: [
      {
        ...unsentMessage,
        status: 'failed',
        errorMessage: i18n.t('app:errors.unreachable'),
      },
      ...messages,
    ],
  },
  tooLong: { ...props, draftText: 'word '.repeat(MAX_TEXT_LENGTH / 4) },
  refreshFailed: { ...props, state: { status: 'ready', hasRefreshError: true } },
  loading: { ...props, messages: [], state: { status: 'loading' } },
  error: { ...props, messages: [], state: { status: 'error' } },
  offline: { ...props, messages: [], isOnline: false, state: { status: 'offline' } },
})
