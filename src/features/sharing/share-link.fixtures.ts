import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { LinkSheetView } from './LinkSheetView'
import { sampleLink } from './sample-links'

const props = {
  title: sampleLink.title,
  onShare: noop,
  onCopy: noop,
  onRevoke: noop,
  onRetry: noop,
  onClose: noop,
}

export const fixtures = defineFixtures(LinkSheetView, {
  ready: { ...props, link: sampleLink },
  loading: props,
  error: { ...props, errorMessage: i18n.t('app:errors.unreachable') },
})
