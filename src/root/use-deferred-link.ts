import { router } from 'expo-router'
import { useEffect, useRef } from 'react'

import { useServices } from '@/device/services'
import { useSessionStore } from '@/session/session-store'

// Expo's own modules launch the app with hosts such as `expo-development-client`.
const ROUTE_URL_PATTERN = /^dialpost:\/\/\/?(?!\/?expo-)(.+)$/

/** Opens a link that arrived at Sign-in, such as a group invitation, once the user is signed in. */
export function useDeferredLink(isSignedIn: boolean): void {
  const { links } = useServices()
  const deferredPath = useRef<string>(undefined)

  useEffect(
    () =>
      links.observeIncomingUrls((url) => {
        if (useSessionStore.getState().session) return
        deferredPath.current = ROUTE_URL_PATTERN.exec(url)?.[1]
      }),
    [links],
  )

  useEffect(() => {
    if (!isSignedIn || !deferredPath.current) return
    router.push(`/${deferredPath.current}`)
    deferredPath.current = undefined
  }, [isSignedIn])
}
