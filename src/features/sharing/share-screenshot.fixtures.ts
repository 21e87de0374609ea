import { sampleMail } from '@/features/mail/sample-mails'
import { createMailDocument } from '@/features/reader/mail-document'
import { defineFixtures, noop } from '@/lib/fixtures'

import { ScreenshotView } from './ScreenshotView'

const props = {
  viewRef: { current: null },
  html: createMailDocument({ ...sampleMail, nonce: 'fixture' }),
  tileSize: { width: 278, height: 320 },
  stepIndex: 1,
  progress: 0.4,
  onMessage: noop,
  onShareLink: noop,
  onClose: noop,
}

export const fixtures = defineFixtures(ScreenshotView, {
  capturing: props,
  tooLong: { ...props, failure: 'tooLong' },
  failed: { ...props, failure: 'failed' },
})
