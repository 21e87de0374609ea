import { router } from 'expo-router'
import { type ReactElement, useEffect, useState } from 'react'

import type { User } from '@/api/generated'
import { getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { enqueueMutation } from '@/api/offline-mutations'
import { useServices } from '@/device/services'
import { useCurrentUser } from '@/session/use-current-user'

import { type AlertSettings, NotificationSettingsView } from './NotificationSettingsView'
import { usePushRegistration } from './push-registration'

function changeSettings(body: Partial<AlertSettings>): void {
  void enqueueMutation({
    operation: 'updateMe',
    options: { body },
    topics: ['me'],
    updateCache: (queryClient) =>
      queryClient.setQueryData<User>(getMeQueryKey(), (user) => user && { ...user, ...body }),
  })
}

export function NotificationSettingsContainer(): ReactElement {
  const { appLifecycle, links, notifications } = useServices()
  const user = useCurrentUser()
  const isPushRegistered = usePushRegistration(({ isRegistered }) => isRegistered)
  const [isPermitted, setIsPermitted] = useState(true)

  // The user grants the permission in a system prompt or in Settings, and then returns to the app.
  useEffect(() => {
    const checkPermission = (): void => void notifications.isPermitted().then(setIsPermitted)
    checkPermission()
    return appLifecycle.subscribe(checkPermission)
  }, [appLifecycle, notifications])

  return (
    <NotificationSettingsView
      isPermitted={isPermitted}
      isPushRegistered={isPushRegistered}
      onBack={router.back}
      onChange={changeSettings}
      onOpenSystemSettings={() => void links.openSettings()}
      user={user}
    />
  )
}
