import type { ReactElement } from 'react'

import { NotificationSettingsContainer } from '@/features/alerts/NotificationSettingsContainer'

export default function NotificationsRoute(): ReactElement {
  return <NotificationSettingsContainer />
}
