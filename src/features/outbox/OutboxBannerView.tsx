import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'

export interface OutboxBannerViewProps {
  isOnline: boolean
  waitingCount: number
  failedCount: number
  onView: () => void
}

export function OutboxBannerView({
  isOnline,
  waitingCount,
  failedCount,
  onView,
}: OutboxBannerViewProps): ReactElement | null {
  const { t } = useTranslation('outbox')
  const action = { label: t('view'), onPress: onView }
  if (!isOnline && waitingCount > 0) {
    return (
      <Banner
        action={action}
        icon={CloudOff}
        message={t('banner.offlineWaiting', { count: waitingCount })}
      />
    )
  }
  if (failedCount > 0) {
    return (
      <Banner action={action} message={t('banner.failed', { count: failedCount })} tone="error" />
    )
  }
  if (waitingCount > 0) {
    return (
      <Banner action={action} icon={Clock} message={t('banner.waiting', { count: waitingCount })} />
    )
  }
  return isOnline ? null : <Banner icon={CloudOff} message={t('banner.offline')} />
}
