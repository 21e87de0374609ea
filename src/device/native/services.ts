import { modelName } from 'expo-device'

import type { DeviceServices } from '../services'
import { nativeAppLifecycle } from './app-lifecycle'
import { nativeCarrier } from './carrier'
import { nativeClipboard } from './clipboard'
import { nativeHaptics } from './haptics'
import { nativeLinks } from './links'
import { nativeNetwork } from './network'
import { nativeSecureStorage } from './secure-storage'

export const nativeServices: DeviceServices = {
  appLifecycle: nativeAppLifecycle,
  carrier: nativeCarrier,
  clipboard: nativeClipboard,
  deviceName: modelName ?? '',
  haptics: nativeHaptics,
  links: nativeLinks,
  network: nativeNetwork,
  secureStorage: nativeSecureStorage,
}
