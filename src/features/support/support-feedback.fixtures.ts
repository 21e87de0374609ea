import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { FeedbackView, type FeedbackViewProps } from './FeedbackView'

const props: FeedbackViewProps = {
  isSending: false,
  onPickScreenshot: noop,
  onRemoveScreenshot: noop,
  onDirtyChange: noop,
  onSubmit: noop,
  onBack: noop,
}

const screenshotSvg =
  '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="72"><path fill="#dbeafe" d="M0 0h40v72H0z"/><path stroke="#2563eb" stroke-width="4" d="M6 14h18M6 28h28M6 40h28M6 52h22"/></svg>'

const screenshot = {
  uri: `data:image/svg+xml;base64,${btoa(screenshotSvg)}`,
  name: 'IMG_2041.png',
  sizeBytes: 840_000,
}

export const fixtures = defineFixtures(FeedbackView, {
  empty: props,
  screenshot: { ...props, screenshot },
  sending: { ...props, screenshot, isSending: true },
  failed: {
    ...props,
    screenshot,
    errorMessage: i18n.t('support:feedback.uploadFailed', {
      reason: i18n.t('notes:errors.storageFull'),
    }),
  },
})
