import { Image } from 'expo-image'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FormTextField } from '@/components/ui/form-text-field'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { useFormatters } from '@/lib/use-formatters'
import { radius } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { MAX_TEXT_LENGTH } from './chat-model'

export interface FeedbackViewProps {
  screenshot?: { uri: string; name: string; sizeBytes: number }
  isSending: boolean
  errorMessage?: string
  onPickScreenshot: () => void
  onRemoveScreenshot: () => void
  onDirtyChange: (isDirty: boolean) => void
  onSubmit: (text: string) => void
  onBack: () => void
}

function ScreenshotRow({
  screenshot,
  isSending,
  onPickScreenshot,
  onRemoveScreenshot,
}: FeedbackViewProps): ReactElement {
  const { t } = useTranslation('support')
  const { formatSize } = useFormatters()
  const styles = useStyles()
  if (!screenshot) {
    return (
      <ListRow
        disabled={isSending}
        leading={<IconTile icon={ImagePlus} />}
        onPress={onPickScreenshot}
        subtitle={t('feedback.screenshotHint')}
        title={t('feedback.addScreenshot')}
      />
    )
  }
  return (
    <ListRow
      leading={
        <Image alt={t('feedback.screenshot')} source={screenshot.uri} style={styles.thumbnail} />
      }
      subtitle={formatSize(screenshot.sizeBytes)}
      title={screenshot.name}
      trailing={
        <IconButton
          color="textSecondary"
          disabled={isSending}
          icon={X}
          label={t('feedback.removeScreenshot')}
          onPress={onRemoveScreenshot}
          size={18}
        />
      }
    />
  )
}

export function FeedbackView(props: FeedbackViewProps): ReactElement {
  const { screenshot, isSending, errorMessage, onDirtyChange, onSubmit, onBack } = props
  const { t } = useTranslation('support')
  const styles = useStyles()
  const { control, formState, handleSubmit } = useForm({ defaultValues: { text: '' } })
  const submitForm = handleSubmit(({ text }) => onSubmit(text.trim()))
  const isDirty = formState.isDirty || screenshot !== undefined

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange])

  const footer = (
    <>
      {!!errorMessage && <Banner message={errorMessage} tone="error" />}
      <Button isLoading={isSending} label={t('feedback.send')} onPress={() => void submitForm()} />
    </>
  )
  return (
    <Screen footer={footer} isScrollable onBack={onBack} title={t('feedback.title')}>
      <Card isPadded>
        <FormTextField
          control={control}
          hint={t('feedback.hint')}
          label={t('feedback.text')}
          multiline
          name="text"
          placeholder={t('feedback.placeholder')}
          readOnly={isSending}
          rules={{
            validate: (text) => text.trim() !== '' || t('feedback.textRequired'),
            maxLength: {
              value: MAX_TEXT_LENGTH,
              message: t('feedback.textTooLong', { limit: MAX_TEXT_LENGTH }),
            },
          }}
          style={styles.text}
        />
      </Card>
      <Card>
        <ScreenshotRow {...props} />
      </Card>
    </Screen>
  )
}

const useStyles = createThemedStyles((colors) => ({
  text: { minHeight: 168 },
  thumbnail: { backgroundColor: colors.fill, borderRadius: radius.sm, height: 72, width: 40 },
}))
