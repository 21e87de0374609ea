import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { OverlayHost } from '@/components/ui/overlay-host'
import { useLanguageSync } from '@/i18n/language-store'
import { fontSources } from '@/theme/fonts'
import { createThemedStyles, useTheme } from '@/theme/use-theme'

/** Provides what every screen needs: fonts, language, gestures, the keyboard and overlays. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const { isDark } = useTheme()
  const styles = useStyles()
  const [areFontsLoaded, fontError] = useFonts(fontSources)
  const isReady = areFontsLoaded || fontError !== null
  useLanguageSync()

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <OverlayHost>{children}</OverlayHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { backgroundColor: colors.chrome, flex: 1, overflow: 'hidden' },
}))
