import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDiscardGuard } from '@/components/common/use-discard-guard'
import { showToast } from '@/components/ui/toast-store'
import type { PickedFile } from '@/device/file-pickers'
import { useServices } from '@/device/services'
import { usePickFiles } from '@/features/uploads/use-pick-files'

import {
  deliverFeedback,
  type Feedback,
  MAX_SCREENSHOT_BYTES,
  removeScreenshotUploads,
} from './feedback-delivery'
import { FeedbackView } from './FeedbackView'

export function FeedbackContainer(): ReactElement {
  const { t } = useTranslation('support')
  const { files } = useServices()
  const pickFiles = usePickFiles()
  const { setIsDirty, leave } = useDiscardGuard()
  const [screenshot, setScreenshot] = useState<PickedFile>()
  const delivery = useMutation({
    mutationFn: (feedback: Feedback) => deliverFeedback(files, feedback),
  })

  useEffect(() => removeScreenshotUploads, [])

  async function pickScreenshot(): Promise<void> {
    const [file] = await pickFiles('photos', { imagesOnly: true, allowsMultiple: false })
    if (!file) return
    if (file.sizeBytes > MAX_SCREENSHOT_BYTES) showToast({ message: t('errors.invalidScreenshot') })
    else setScreenshot(file)
  }

  function submitFeedback(text: string): void {
    const previous = delivery.variables
    const isRetry = previous?.text === text && previous.screenshot === screenshot
    delivery.mutate(isRetry ? previous : { id: randomUUID(), text, screenshot }, {
      onSuccess: () => {
        showToast({ message: t('feedback.sent') })
        leave(router.back)
      },
    })
  }

  return (
    <FeedbackView
      errorMessage={delivery.error?.message}
      isSending={delivery.isPending}
      onBack={router.back}
      onDirtyChange={setIsDirty}
      onPickScreenshot={() => void pickScreenshot()}
      onRemoveScreenshot={() => setScreenshot(undefined)}
      onSubmit={submitFeedback}
      screenshot={screenshot && { ...screenshot, uri: files.getUri(screenshot.path) }}
    />
  )
}
