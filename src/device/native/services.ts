import { modelName } from 'expo-device'

import type { DeviceServices } from '../services'
import { nativeAppLifecycle } from './app-lifecycle'
import { nativeCarrier } from './carrier'
import { nativeClipboard } from './clipboard'
import { nativeFilePickers } from './file-pickers'
import { nativeFileStorage } from './file-storage'
import { nativeHaptics } from './haptics'
import { NativeHtmlView } from './html-view'
import { nativeLinks } from './links'
import { nativeMedia } from './media'
import { nativeNetwork } from './network'
import { nativeSecureStorage } from './secure-storage'
import { nativeShareSheet } from './share-sheet'

export const nativeServices: DeviceServices = {
  appLifecycle: nativeAppLifecycle,
  carrier: nativeCarrier,
  clipboard: nativeClipboard,
  deviceName: modelName ?? '',
  files: nativeFileStorage,
  haptics: nativeHaptics,
  HtmlView: NativeHtmlView,
  links: nativeLinks,
  media: nativeMedia,
  network: nativeNetwork,
  pickers: nativeFilePickers,
  secureStorage: nativeSecureStorage,
  shareSheet: nativeShareSheet,
}
