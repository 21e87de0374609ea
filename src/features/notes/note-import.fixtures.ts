import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { ImportView, type ImportViewProps } from './ImportView'

type ScanErrorCode = 'noTextFound' | 'unsupportedImage' | 'imageTooLarge' | 'scanUnavailable'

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

function createFailure(code: ScanErrorCode, canRetry = false): ImportViewProps {
  return { ...props, failure: { message: i18n.t(`notes:errors.${code}`), canRetry } }
}

export const fixtures = defineFixtures(ImportView, {
  uploadingAudio: { ...props, kind: 'audio', title: 'Interview', uploadedFraction: 0.4 },
  scanning: props,
  offline: { ...props, uploadedFraction: 0, isOnline: false },
  noTextFound: createFailure('noTextFound'),
  unsupportedImage: createFailure('unsupportedImage'),
  imageTooLarge: createFailure('imageTooLarge'),
  scanUnavailable: createFailure('scanUnavailable', true),
})
