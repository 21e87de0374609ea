import CloudOff from 'lucide-react-native/icons/cloud-off'
import Headset from 'lucide-react-native/icons/headset'
import { type ReactElement, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { SkeletonRows } from '@/components/ui/skeleton-rows'
import { EmptyState, ErrorState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { ChatMessage } from './chat-model'
import { MessageBubble } from './MessageBubble'
import { MessageField } from './MessageField'

export interface ChatViewProps {
  /** Newest first. */
  messages: ChatMessage[]
  state: ListState
  isOnline: boolean
  draftText: string
  onChangeDraft: (text: string) => void
  onSend: () => void
  onRetry: (id: string) => void
  onDiscard: (id: string) => void
  onOpenHelp: () => void
  onBack: () => void
}

function MessageList({ messages, state, onRetry, onDiscard }: ChatViewProps): ReactElement {
  const { colors } = useTheme()
  const list = useRef<FlatList<ChatMessage>>(null)
  const newestId = messages[0]?.id

  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [newestId])

  return (
    <FlatList
      contentContainerStyle={styles.messages}
      data={messages}
      inverted
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      ListFooterComponent={
        state.isLoadingMore ? <ActivityIndicator color={colors.textTertiary} /> : null
      }
      onEndReached={state.onEndReached}
      ref={list}
      renderItem={({ item }) => (
        <MessageBubble message={item} onDiscard={onDiscard} onRetry={onRetry} />
      )}
    />
  )
}

function EmptyChat({ state, onOpenHelp }: ChatViewProps): ReactElement {
  const { t } = useTranslation('support')
  if (state.status === 'loading') return <SkeletonRows leading="none" rowCount={4} />
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      {state.status === 'ready' ? (
        <EmptyState
          action={{ label: t('chat.browseHelp'), onPress: onOpenHelp }}
          color="accentMail"
          icon={Headset}
          message={t('chat.emptyMessage')}
          title={t('chat.emptyTitle')}
        />
      ) : (
        <ErrorState
          isOffline={state.status === 'offline'}
          onRetry={() => void state.onRefresh?.()}
        />
      )}
    </ScrollView>
  )
}

export function ChatView(props: ChatViewProps): ReactElement {
  const { messages, state, isOnline, draftText, onChangeDraft, onSend, onBack } = props
  const { t } = useTranslation(['support', 'common'])
  const hasMessages = messages.length > 0
  const hasLoadError = state.hasRefreshError || (hasMessages && state.status === 'error')
  return (
    <Screen
      footer={<MessageField onChangeText={onChangeDraft} onSend={onSend} text={draftText} />}
      hasReadableWidth
      onBack={onBack}
      title={t('chat.title')}
    >
      {!isOnline && hasMessages && <Banner icon={CloudOff} message={t('chat.offline')} />}
      {isOnline && hasLoadError && (
        <Banner
          action={{ label: t('common:retry'), onPress: () => void state.onRefresh?.() }}
          message={t('common:states.refreshFailed')}
        />
      )}
      <Card isFilling>{hasMessages ? <MessageList {...props} /> : <EmptyChat {...props} />}</Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  messages: { padding: spacing.md },
  empty: { flexGrow: 1 },
})
