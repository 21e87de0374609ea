import { modelName } from 'expo-device'

import type { DeviceServices } from '../services'
import { nativeAddressBook } from './address-book'
import { nativeAppLifecycle } from './app-lifecycle'
import { nativeBackgroundTask } from './background-task'
import { nativeBiometricStorage } from './biometric-storage'
import { nativeBulkCrypto } from './bulk-crypto'
import { nativeCarrier } from './carrier'
import { nativeClipboard } from './clipboard'
import { nativeDisplay } from './display'
import { nativeFilePickers } from './file-pickers'
import { nativeFileStorage } from './file-storage'
import { nativeHaptics } from './haptics'
import { NativeHtmlView } from './html-view'
import { nativeIncomingShares } from './incoming-shares'
import { nativeLinks } from './links'
import { nativeMedia } from './media'
import { nativeMicrophone } from './microphone'
import { nativeNetwork } from './network'
import { nativePhotoLibrary } from './photo-library'
import { nativeSecureStorage } from './secure-storage'
import { nativeShareSheet } from './share-sheet'
import { nativeNotifications } from './notifications'
import { nativePushGateway } from './push-gateway'
import { captureNativeView } from './view-capture'

export const nativeServices: DeviceServices = {
  addressBook: nativeAddressBook,
  appLifecycle: nativeAppLifecycle,
  backgroundTask: nativeBackgroundTask,
  biometricStorage: nativeBiometricStorage,
  bulkCrypto: nativeBulkCrypto,
  captureView: captureNativeView,
  carrier: nativeCarrier,
  clipboard: nativeClipboard,
  deviceName: modelName ?? '',
  display: nativeDisplay,
  files: nativeFileStorage,
  haptics: nativeHaptics,
  HtmlView: NativeHtmlView,
  incomingShares: nativeIncomingShares,
  links: nativeLinks,
  media: nativeMedia,
  microphone: nativeMicrophone,
  network: nativeNetwork,
  notifications: nativeNotifications,
  photoLibrary: nativePhotoLibrary,
  pickers: nativeFilePickers,
  push: nativePushGateway,
  secureStorage: nativeSecureStorage,
  shareSheet: nativeShareSheet,
}
