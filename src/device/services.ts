import { type ComponentType, createContext, use } from 'react'

import type { AddressBook } from './address-book'
import type { AppLifecycle } from './app-lifecycle'
import type { BackgroundTask } from './background-task'
import type { BiometricStorage } from './biometric-storage'
import type { BulkCrypto } from './bulk-crypto'
import type { Carrier } from './carrier'
import type { Clipboard } from './clipboard'
import type { Display } from './display'
import type { FilePickers } from './file-pickers'
import type { FileStorage } from './file-storage'
import type { Haptics } from './haptics'
import type { HtmlViewProps } from './html-view'
import type { IncomingShares } from './incoming-shares'
import type { Links } from './links'
import type { Media } from './media'
import type { Microphone } from './microphone'
import type { Network } from './network'
import type { SecureStorage } from './secure-storage'
import type { ShareSheet } from './share-sheet'
import type { Notifications } from './notifications'
import type { PhotoLibrary } from './photo-library'
import type { PushGateway } from './push-gateway'
import type { CaptureView } from './view-capture'

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface DeviceServices {
  addressBook: AddressBook
  appLifecycle: AppLifecycle
  backgroundTask: BackgroundTask
  biometricStorage: BiometricStorage
  bulkCrypto: BulkCrypto
  captureView: CaptureView
  carrier: Carrier
  clipboard: Clipboard
  /** The model name that identifies this device in the list of sessions. */
  deviceName: string
  display: Display
  files: FileStorage
  haptics: Haptics
  HtmlView: ComponentType<HtmlViewProps>
  incomingShares: IncomingShares
  links: Links
  media: Media
  microphone: Microphone
  network: Network
  notifications: Notifications
  photoLibrary: PhotoLibrary
  pickers: FilePickers
  push: PushGateway
  secureStorage: SecureStorage
  shareSheet: ShareSheet
}

export const ServicesContext = createContext<DeviceServices | null>(null)

export function useServices(): DeviceServices {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext provider')
  return services
}
