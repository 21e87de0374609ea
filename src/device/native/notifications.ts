import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications'
import { Platform } from 'react-native'

import { i18n } from '@/i18n/i18n'

import type { Notifications } from '../notifications'

const CHANNEL_ID = 'mail'

// Without a handler, a notification is dropped while the app is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** Android needs a channel before it shows the permission prompt or a notification. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts:newMail'),
    importance: AndroidImportance.HIGH,
  })
}

export const nativeNotifications: Notifications = {
  isPermitted: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel()
    return (await requestPermissionsAsync()).granted
  },

  async show({ id, title, body }) {
    await createChannel()
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    })
  },

  dismissAll: dismissAllNotificationsAsync,

  subscribeToTaps(listener) {
    function reportTap(response: NotificationResponse | null): void {
      if (!response) return
      clearLastNotificationResponse()
      listener(response.notification.request.identifier)
    }
    const subscription = addNotificationResponseReceivedListener(reportTap)
    reportTap(getLastNotificationResponse())
    return () => subscription.remove()
  },
}
