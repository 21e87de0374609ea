import type { Notifications } from '@/device/notifications'

import { useDeviceState } from './device-state'

const tapListeners = new Set<(id: string) => void>()

export function tapNotification(id: string): void {
  tapListeners.forEach((listener) => listener(id))
}

async function isPermitted(): Promise<boolean> {
  return useDeviceState.getState().permissions.notifications !== 'denied'
}

export const standInNotifications: Notifications = {
  isPermitted,
  requestPermission: isPermitted,
  show: async (notification) =>
    useDeviceState.setState(({ notifications }) => ({
      notifications: [...notifications, notification],
    })),
  dismissAll: async () => useDeviceState.setState({ notifications: [] }),
  subscribeToTaps(listener) {
    tapListeners.add(listener)
    return () => tapListeners.delete(listener)
  },
}
