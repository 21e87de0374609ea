import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { TextInput } from '@/components/ui/text-input'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { MAX_TEXT_LENGTH } from './chat-model'

interface MessageFieldProps {
  text: string
  onChangeText: (text: string) => void
  onSend: () => void
}

export function MessageField({ text, onChangeText, onSend }: MessageFieldProps): ReactElement {
  const { t } = useTranslation('support')
  const styles = useStyles()
  const textLength = text.trim().length
  const isTooLong = textLength > MAX_TEXT_LENGTH
  const canSend = textLength > 0 && !isTooLong
  return (
    <>
      {isTooLong && (
        <Text color="danger" role="alert" variant="caption">
          {t('chat.tooLong', { limit: MAX_TEXT_LENGTH })}
        </Text>
      )}
      <View style={styles.frame}>
        <TextInput
          aria-label={t('chat.message')}
          multiline
          onChangeText={onChangeText}
          placeholder={t('chat.placeholder')}
          style={styles.input}
          value={text}
        />
        <IconButton
          disabled={!canSend}
          icon={ArrowUp}
          label={t('chat.send')}
          onPress={onSend}
          variant={canSend ? 'primary' : 'filled'}
        />
      </View>
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'flex-end',
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    marginHorizontal: -spacing.sm,
    padding: spacing.xs,
  },
  input: { flex: 1, maxHeight: 144, minHeight: 48, padding: spacing.md },
}))
