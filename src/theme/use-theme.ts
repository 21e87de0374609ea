import { StyleSheet, useColorScheme } from 'react-native'

import { useAppearanceStore } from './appearance-store'
import { type Colors, palettes } from './tokens'

interface Theme {
  colors: Colors
  isDark: boolean
}

const lightTheme: Theme = { colors: palettes.light, isDark: false }
const darkTheme: Theme = { colors: palettes.dark, isDark: true }

export function useTheme(): Theme {
  const systemScheme = useColorScheme()
  const appearance = useAppearanceStore((state) => state.appearance)
  const scheme = appearance === 'system' ? systemScheme : appearance
  return scheme === 'dark' ? darkTheme : lightTheme
}

/** Builds one style sheet per palette and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(palettes.light))
  const darkStyles = StyleSheet.create(buildStyles(palettes.dark))
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
