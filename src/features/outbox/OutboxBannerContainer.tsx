import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { useIsOnline } from '@/api/connectivity'

import { needsAttention } from './outbox-model'
import { OutboxBannerView } from './OutboxBannerView'
import { useOutbox } from './use-outbox'

export function OutboxBannerContainer(): ReactElement {
  const isOnline = useIsOnline()
  // A send that is going out normally would only make the banner flicker.
  const statuses = useOutbox()
    .items.map(({ status }) => status)
    .filter((status) => status !== 'sending')
  const failedCount = statuses.filter(needsAttention).length
  return (
    <OutboxBannerView
      failedCount={failedCount}
      isOnline={isOnline}
      onView={() => router.push('/outbox')}
      waitingCount={statuses.length - failedCount}
    />
  )
}
