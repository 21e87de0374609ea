import CircleStop from 'lucide-react-native/icons/circle-stop'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { spacing } from '@/theme/tokens'

import { type AiAnswer, getFinalText } from './ai-model'

export interface AnswerProps {
  answer: AiAnswer
  onGenerate: () => void
  onStop: () => void
}

interface AnswerActionsProps extends AnswerProps {
  size: 'regular' | 'small'
  acceptLabel: string
  /** A control at the start of the row. */
  leading?: ReactNode
  onAccept: (text: string) => void
}

/** Stop while the answer streams; then Try again, and accept if there is text. */
export function AnswerActions({
  answer,
  size,
  acceptLabel,
  leading,
  onGenerate,
  onStop,
  onAccept,
}: AnswerActionsProps): ReactElement {
  const { t } = useTranslation(['ai', 'common'])
  const finalText = getFinalText(answer)
  const style = size === 'regular' && styles.growing
  const secondaryAction =
    answer.status === 'streaming'
      ? { icon: CircleStop, label: t('stop'), onPress: onStop }
      : { icon: RotateCw, label: t('common:retry'), onPress: onGenerate }
  return (
    <View style={styles.actions}>
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <Button
        {...secondaryAction}
        size={size}
        style={style}
        variant={size === 'small' ? 'plain' : 'secondary'}
      />
      <Button
        disabled={!finalText}
        label={acceptLabel}
        onPress={() => onAccept(finalText)}
        size={size}
        style={style}
        variant="ai"
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, justifyContent: 'flex-end' },
  leading: { marginRight: 'auto' },
  growing: { flexGrow: 1, minWidth: '40%' },
})
