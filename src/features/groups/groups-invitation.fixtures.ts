import { defineFixtures, noop } from '@/lib/fixtures'

import { samplePreview } from './groups.fixtures'
import { InvitationLinkView } from './InvitationLinkView'

const props = {
  status: 'ready',
  isJoining: false,
  onJoin: noop,
  onRetry: noop,
  onClose: noop,
} as const

export const fixtures = defineFixtures(InvitationLinkView, {
  open: { ...props, group: samplePreview },
  alreadyMember: { ...props, group: { ...samplePreview, isMember: true } },
  expired: props,
  offline: { ...props, status: 'offline' },
})
