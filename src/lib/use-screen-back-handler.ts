import { useIsFocused } from 'expo-router'

import { useBackHandler } from './use-back-handler'

/** `useBackHandler` for a screen, which stays mounted under other screens and tabs. */
export function useScreenBackHandler(isEnabled: boolean, onBack: () => void): void {
  useBackHandler(useIsFocused() && isEnabled, onBack)
}
