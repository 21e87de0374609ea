import { defineFixtures, noop } from '@/lib/fixtures'

import { NotificationSettingsView } from './NotificationSettingsView'

const props = {
  user: { phone: '+8613800138000', pushAlert: true, smsAlert: false },
  isPermitted: true,
  isPushRegistered: true,
  onChange: noop,
  onOpenSystemSettings: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(NotificationSettingsView, {
  ready: props,
  denied: { ...props, isPermitted: false },
  noProvider: { ...props, isPushRegistered: false },
  loading: { ...props, user: undefined },
})
