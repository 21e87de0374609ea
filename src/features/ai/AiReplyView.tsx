import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Panel } from '@/components/ui/panel'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

import { AnswerActions, type AnswerProps } from './AnswerActions'
import { AnswerText } from './AnswerText'

interface AiReplyViewProps extends AnswerProps {
  onAccept: (text: string) => void
  onClear: () => void
}

/** The Reader's button, and the sheet in which the user reviews the suggestion. */
export function AiReplyView({ onClear, ...props }: AiReplyViewProps): ReactElement {
  const { answer, onGenerate } = props
  const { t } = useTranslation('ai')
  return (
    <>
      <Button
        color="accentAi"
        icon={Sparkles}
        label={t('reply.title')}
        onPress={onGenerate}
        style={styles.button}
        variant="secondary"
      />
      <Sheet isOpen={answer.status !== 'idle'} onClose={onClear} title={t('reply.title')}>
        <View style={styles.content}>
          {answer.status === 'failed' ? (
            <AnswerText answer={answer} />
          ) : (
            <Panel color="accentAi" icon={Sparkles} title={t('reply.suggestion')}>
              <AnswerText answer={answer} variant="body" />
            </Panel>
          )}
          <Text color="textTertiary" variant="caption">
            {t('reply.hint')}
          </Text>
          <AnswerActions {...props} acceptLabel={t('reply.accept')} size="regular" />
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
