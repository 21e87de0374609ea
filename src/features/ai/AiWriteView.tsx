import Pencil from 'lucide-react-native/icons/pencil'
import Sparkles from 'lucide-react-native/icons/sparkles'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Panel } from '@/components/ui/panel'
import { TextInput } from '@/components/ui/text-input'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { isPromptTooLong, MAX_PROMPT_LENGTH, type WriteRequest } from './ai-model'
import { AnswerActions, type AnswerProps } from './AnswerActions'
import { AnswerScrollArea } from './AnswerScrollArea'
import { AnswerText } from './AnswerText'
import { ErrorNote } from './ErrorNote'
import { ToneSelector } from './ToneSelector'

export interface AiWriteViewProps extends AnswerProps {
  request: WriteRequest
  onChangeRequest: (request: WriteRequest) => void
  onAccept: (text: string) => void
  /** Discards the answer, and returns to the prompt. */
  onClear: () => void
  onClose: () => void
}

interface AiWriteButtonProps {
  isOpen: boolean
  onPress: () => void
}

export function AiWriteButton({ isOpen, onPress }: AiWriteButtonProps): ReactElement {
  const { t } = useTranslation('ai')
  return (
    <IconButton
      color="accentAi"
      icon={Sparkles}
      isSelected={isOpen}
      label={t('write.title')}
      onPress={onPress}
    />
  )
}

export function AiWriteView(props: AiWriteViewProps): ReactElement {
  const { t } = useTranslation('ai')
  const closeButton = (
    <IconButton
      color="textSecondary"
      icon={X}
      label={t('write.close')}
      onPress={props.onClose}
      size={16}
    />
  )
  return (
    <Panel action={closeButton} color="accentAi" icon={Sparkles} title={t('write.title')}>
      {'text' in props.answer ? <AnswerReview {...props} /> : <PromptForm {...props} />}
    </Panel>
  )
}

function PromptForm({
  answer,
  request,
  onChangeRequest,
  onGenerate,
}: AiWriteViewProps): ReactElement {
  const { t } = useTranslation('ai')
  const { formatCount } = useFormatters()
  const styles = useStyles()
  const isTooLong = isPromptTooLong(request.prompt)
  return (
    <>
      <TextInput
        aria-label={t('write.prompt')}
        autoFocus={answer.status === 'idle'}
        multiline
        onChangeText={(prompt) => onChangeRequest({ ...request, prompt })}
        placeholder={t('write.prompt')}
        style={[styles.well, styles.wellContent, styles.prompt]}
        value={request.prompt}
        variant="secondary"
      />
      {isTooLong ? (
        <ErrorNote message={t('write.promptTooLong', { limit: formatCount(MAX_PROMPT_LENGTH) })} />
      ) : (
        <AnswerText answer={answer} />
      )}
      <View style={styles.controls}>
        <ToneSelector
          onChange={(tone) => onChangeRequest({ ...request, tone })}
          value={request.tone}
        />
        <Button
          accessibilityLabel={t('write.submitLabel')}
          disabled={isTooLong || !request.prompt.trim()}
          label={t('write.submit')}
          onPress={onGenerate}
          size="small"
          variant="ai"
        />
      </View>
    </>
  )
}

function AnswerReview(props: AiWriteViewProps): ReactElement {
  const { t } = useTranslation(['ai', 'common'])
  const styles = useStyles()
  const editButton = (
    <Button
      accessibilityLabel={t('write.editPrompt')}
      icon={Pencil}
      label={t('common:edit')}
      onPress={props.onClear}
      size="small"
      variant="plain"
    />
  )
  return (
    <>
      <AnswerScrollArea
        contentContainerStyle={styles.wellContent}
        maxHeightRatio={0.25}
        style={styles.well}
      >
        <AnswerText answer={props.answer} />
      </AnswerScrollArea>
      <AnswerActions {...props} acceptLabel={t('write.accept')} leading={editButton} size="small" />
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  well: { backgroundColor: colors.surface, borderRadius: radius.sm },
  wellContent: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  prompt: { maxHeight: 100, minHeight: 60 },
  controls: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
}))
