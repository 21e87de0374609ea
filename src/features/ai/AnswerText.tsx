import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { spacing, type TextVariant } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { type AiAnswer, getFailureReason } from './ai-model'
import { ErrorNote } from './ErrorNote'

interface AnswerTextProps {
  answer: AiAnswer
  variant?: TextVariant
}

/** The answer as plain text, with its progress, its failure, or why it is incomplete. */
export function AnswerText({
  answer,
  variant = 'secondary',
}: AnswerTextProps): ReactElement | null {
  const { t } = useTranslation('ai')
  const { colors } = useTheme()
  if (answer.status === 'idle') return null
  if (answer.status === 'failed') {
    return <ErrorNote message={t(`failures.${getFailureReason(answer.errorCode)}`)} />
  }
  return (
    <View style={styles.answer}>
      {!!answer.text && (
        <Text selectable testID="ai-answer" variant={variant}>
          {answer.text}
        </Text>
      )}
      {answer.status !== 'complete' && (
        <View style={styles.status}>
          {answer.status === 'streaming' && (
            <ActivityIndicator color={colors.accentAi} size="small" />
          )}
          <Text aria-live="polite" color="textSecondary" style={styles.note} variant="caption">
            {t(`statuses.${answer.status}`)}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  answer: { gap: spacing.sm },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  note: { flex: 1 },
})
