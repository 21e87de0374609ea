import { defineFixtures, noop } from '@/lib/fixtures'

import { ShareSheetView } from './ShareSheetView'

const props = {
  onShareLink: noop,
  onShareScreenshot: noop,
  onShareAttachments: noop,
  onClose: noop,
}

export const fixtures = defineFixtures(ShareSheetView, {
  ready: { ...props, attachmentCount: 2 },
  noAttachments: { ...props, attachmentCount: 0 },
})
