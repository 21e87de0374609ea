import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import type { ChatMessage } from './chat-model'

interface MessageBubbleProps {
  message: ChatMessage
  onRetry: (id: string) => void
  onDiscard: (id: string) => void
}

export function MessageBubble({ message, onRetry, onDiscard }: MessageBubbleProps): ReactElement {
  const { id, sender, text, status, createdAt, errorMessage } = message
  const { t } = useTranslation(['support', 'common'])
  const { formatDateTime } = useFormatters()
  const styles = useStyles()
  const isOwn = sender === 'user'
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.operatorBubble]}>
        <Text
          aria-label={t(`chat.senders.${sender}`, { text })}
          color={isOwn ? 'onPrimary' : 'textPrimary'}
          selectable
        >
          {text}
        </Text>
      </View>
      {status === 'failed' ? (
        <>
          <Text align="right" color="danger" role="alert" variant="caption">
            {errorMessage ? t('chat.failedBecause', { reason: errorMessage }) : t('chat.failed')}
          </Text>
          <View style={styles.actions}>
            <Button
              color="textSecondary"
              label={t('common:delete')}
              onPress={() => onDiscard(id)}
              size="small"
              variant="plain"
            />
            <Button
              label={t('common:retry')}
              onPress={() => onRetry(id)}
              size="small"
              variant="secondary"
            />
          </View>
        </>
      ) : (
        <Text color="textTertiary" style={styles.time} variant="mono">
          {status === 'sending' ? t('chat.sending') : formatDateTime(createdAt)}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  message: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: 6 },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    borderRadius: radius.card,
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  ownBubble: { backgroundColor: colors.textPrimary, borderBottomRightRadius: spacing.xs },
  operatorBubble: { backgroundColor: colors.fill, borderBottomLeftRadius: spacing.xs },
  time: { paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.md },
}))
