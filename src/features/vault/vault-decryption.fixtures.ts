import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { DecryptionView, type DecryptionViewProps } from './DecryptionView'

const props: DecryptionViewProps = {
  metadata: { name: 'Home inventory.mp4', mime: 'video/mp4', sizeBytes: 184_000_000, fileKey: '' },
  fraction: 0.4,
  onRetry: noop,
  onClose: noop,
}

export const fixtures = defineFixtures(
  DecryptionView,
  { progress: props, damaged: { ...props, errorMessage: i18n.t('vault:errors.fileDamaged') } },
  { tab: 'drive' },
)
