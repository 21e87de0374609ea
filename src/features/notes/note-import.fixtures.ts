import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { ImportView, type ImportViewProps } from './ImportView'

const props: ImportViewProps = {
  kind: 'image',
  title: 'Scan, 10 Jan 14:05',
  uploadedFraction: 1,
  isOnline: true,
  onBack: noop,
  onChooseAnother: noop,
  onDiscard: noop,
  onRetry: noop,
}

export const fixtures = defineFixtures(ImportView, {
  uploadingAudio: { ...props, kind: 'audio', title: 'Interview', uploadedFraction: 0.4 },
  scanning: props,
  offline: { ...props, uploadedFraction: 0, isOnline: false },
  noTextFound: {
    ...props,
    failure: { message: i18n.t('notes:errors.noTextFound'), canRetry: false },
  },
  unsupportedImage: {
    ...props,
    failure: { message: i18n.t('notes:errors.unsupportedImage'), canRetry: false },
  },
  imageTooLarge: {
    ...props,
    failure: { message: i18n.t('notes:errors.imageTooLarge'), canRetry: false },
  },
  scanUnavailable: {
    ...props,
    failure: { message: i18n.t('notes:errors.scanUnavailable'), canRetry: true },
  },
})
