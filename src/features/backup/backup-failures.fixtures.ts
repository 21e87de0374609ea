import { defineFixtures, noop } from '@/lib/fixtures'

import { FailuresView, type FailuresViewProps } from './FailuresView'

const props: FailuresViewProps = {
  failures: [
    {
      id: '1',
      kind: 'messenger',
      name: '新店装修报价单（含水电与家具）最终版.pdf',
      errorCode: 'storageFull',
    },
    { id: '2', kind: 'photos', name: 'IMG_2291.MOV', errorCode: 'fileUnreadable' },
    { id: '3', kind: 'photos', name: 'IMG_2204.HEIC', errorCode: 'checksumMismatch' },
  ],
  onRetry: noop,
  onDiscard: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(FailuresView, {
  failures: props,
  empty: { ...props, failures: [] },
})
