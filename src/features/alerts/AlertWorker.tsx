import { router } from 'expo-router'
import { useEffect } from 'react'

import { useIsOnline } from '@/api/connectivity'
import { useServices } from '@/device/services'
import { useSessionStore } from '@/session/session-store'
import { useCurrentUser } from '@/session/use-current-user'

import { startMailAlerts } from './mail-alerts'
import { registerForPush } from './push-registration'

export function AlertWorker(): null {
  const services = useServices()
  const { notifications, push } = services
  const isEnabled = useCurrentUser()?.pushAlert ?? false
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isEnabled) return
    void services.notifications.requestPermission()
    return startMailAlerts(services)
  }, [isEnabled, services])

  useEffect(() => {
    if (isEnabled && isOnline) void registerForPush(push)
  }, [isEnabled, isOnline, push])

  useEffect(
    () => notifications.subscribeToTaps((mailId) => router.push(`/mail/${mailId}`)),
    [notifications],
  )

  useEffect(
    () => () => {
      // The tree also unmounts when Android closes the activity, and pushes must outlast that.
      if (useSessionStore.getState().session) return
      void push.unregister()
      void notifications.dismissAll()
    },
    [notifications, push],
  )
  return null
}
