import { randomUUID } from 'expo-crypto'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import { Platform } from 'react-native'

import type { Display } from '../display'

const FULL_BLUR_INTENSITY = 1

function blurAppSwitcher(): () => void {
  void enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
  return () => void disableAppSwitcherProtectionAsync()
}

function setSecureWindowFlag(): () => void {
  void preventScreenCaptureAsync()
  return () => void allowScreenCaptureAsync()
}

export const nativeDisplay: Display = {
  hideFromAppSwitcher: Platform.OS === 'ios' ? blurAppSwitcher : setSecureWindowFlag,
  keepAwake: () => {
    const tag = randomUUID()
    void activateKeepAwakeAsync(tag)
    return () => void deactivateKeepAwake(tag)
  },
}
