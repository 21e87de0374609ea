import { inboxProps } from '@/features/inbox/inbox.fixtures'
import { InboxView } from '@/features/inbox/InboxView'
import { defineFixtures, noop } from '@/lib/fixtures'

import { OutboxBannerView, type OutboxBannerViewProps } from './OutboxBannerView'

function createProps(props: Partial<OutboxBannerViewProps>): typeof inboxProps {
  return {
    ...inboxProps,
    banner: <OutboxBannerView failedCount={0} isOnline onView={noop} waitingCount={0} {...props} />,
  }
}

export const fixtures = defineFixtures(
  InboxView,
  {
    offline: createProps({ isOnline: false }),
    offlineWaiting: createProps({ isOnline: false, waitingCount: 1 }),
    waiting: createProps({ waitingCount: 2 }),
    failed: createProps({ failedCount: 1 }),
  },
  { tab: 'mail' },
)
