import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Panel } from '@/components/ui/panel'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

import { AnswerActions, type AnswerProps } from './AnswerActions'
import { AnswerScrollArea } from './AnswerScrollArea'
import { AnswerText } from './AnswerText'

/** Below this width, at normal text size, the Reader's footer has no room for the button's label. */
const MIN_LABELLED_WIDTH = 360

interface AiReplyViewProps extends AnswerProps {
  onAccept: (text: string) => void
  onClear: () => void
}

/** The Reader's button, and the sheet in which the user reviews the suggestion. */
export function AiReplyView({ onClear, ...props }: AiReplyViewProps): ReactElement {
  const { answer, onGenerate } = props
  const { t } = useTranslation('ai')
  const { width, fontScale } = useWindowDimensions()
  const hasLabel = width / fontScale >= MIN_LABELLED_WIDTH
  const action = { icon: Sparkles, label: t('reply.title'), onPress: onGenerate }
  return (
    <>
      {hasLabel ? (
        <Button {...action} color="accentAi" style={styles.button} variant="secondary" />
      ) : (
        <IconButton {...action} color="accentAi" variant="filled" />
      )}
      <Sheet isOpen={answer.status !== 'idle'} onClose={onClear} title={t('reply.title')}>
        <View style={styles.content}>
          <Panel color="accentAi" icon={Sparkles} title={t('reply.suggestion')}>
            <AnswerScrollArea maxHeightRatio={0.35}>
              <AnswerText answer={answer} variant="body" />
            </AnswerScrollArea>
          </Panel>
          {answer.status !== 'failed' && (
            <Text color="textTertiary" variant="caption">
              {t('reply.hint')}
            </Text>
          )}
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
