import { defineFixtures, noop } from '@/lib/fixtures'

import { FreeUpProgressView, type FreeUpProgressViewProps } from './FreeUpProgressView'

const props: FreeUpProgressViewProps = {
  checkedCount: 640,
  totalCount: 1886,
  isApplePhotos: true,
  onCancel: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(FreeUpProgressView, {
  checking: props,
  removed: { ...props, result: { removedCount: 1883, freedBytes: 6.7 * 1024 ** 3, keptCount: 3 } },
  checkFailed: {
    ...props,
    result: { removedCount: 0, freedBytes: 0, keptCount: 0, interruption: 'checkFailed' },
  },
})
