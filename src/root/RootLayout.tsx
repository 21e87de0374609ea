import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { type ReactElement, useEffect } from 'react'

import { AppFrame } from '@/components/common/app-frame'
import { resetOverlays } from '@/components/ui/overlay-store'
import { useIncomingShares } from '@/features/backup/use-incoming-shares'
import { useSessionStore } from '@/session/session-store'
import { useTheme } from '@/theme/use-theme'

import { useDeferredLink } from './use-deferred-link'

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme()
  const isSignedIn = useSessionStore(({ session }) => session !== null)
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.chrome } }

  useDeferredLink(isSignedIn)
  useIncomingShares()
  // An open sheet would keep showing the user's data above Sign-in. The reset is synchronous with
  // the end of the session, so that it spares a toast that follows.
  useEffect(() => {
    const unsubscribe = useSessionStore.subscribe(({ session }, previousState) => {
      if (previousState.session && !session) resetOverlays()
    })
    return () => {
      unsubscribe()
      resetOverlays()
    }
  }, [])

  return (
    <ThemeProvider value={theme}>
      <AppFrame>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </AppFrame>
    </ThemeProvider>
  )
}
