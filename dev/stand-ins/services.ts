import type { DeviceServices } from '@/device/services'

import { standInAddressBook } from './address-book'
import { standInBackgroundTask } from './background-task'
import { standInBiometricStorage } from './biometric-storage'
import { standInBulkCrypto } from './bulk-crypto'
import { standInCarrier } from './carrier'
import { subscribeToDeviceField, useDeviceState } from './device-state'
import { standInDisplay } from './display'
import { standInFilePickers } from './file-pickers'
import { standInFileStorage } from './file-storage'
import { StandInHtmlView } from './html-view'
import { standInIncomingShares } from './incoming-shares'
import { standInMedia } from './media'
import { standInMicrophone } from './microphone'
import { standInNetwork } from './network'
import { standInPhotoLibrary } from './photo-library'
import { standInSecureStorage } from './secure-storage'
import { standInShareSheet } from './share-sheet'
import { createFakePush } from '../fakePush'
import { standInNotifications } from './notifications'

async function recordOpenedUrl(url: string): Promise<void> {
  useDeviceState.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }))
}

/** The stand-ins that run in both the browser preview and Jest. */
export function createStandInServices(): DeviceServices {
  return {
    addressBook: standInAddressBook,
    appLifecycle: {
      getState: () => useDeviceState.getState().lifecycleState,
      subscribe: (listener) => subscribeToDeviceField('lifecycleState', listener),
    },
    backgroundTask: standInBackgroundTask,
    biometricStorage: standInBiometricStorage,
    bulkCrypto: standInBulkCrypto,
    captureView: () => Promise.reject(new Error('nothing is drawn without a screen')),
    carrier: standInCarrier,
    clipboard: { setText: async (text) => useDeviceState.setState({ clipboardText: text }) },
    deviceName: 'Simulated phone',
    display: standInDisplay,
    files: standInFileStorage,
    haptics: { play: () => undefined },
    HtmlView: StandInHtmlView,
    incomingShares: standInIncomingShares,
    links: {
      openUrl: recordOpenedUrl,
      openSettings: () => recordOpenedUrl('app-settings:'),
      observeIncomingUrls: (listener) => subscribeToDeviceField('incomingUrl', listener),
    },
    media: standInMedia,
    microphone: standInMicrophone,
    network: standInNetwork,
    notifications: standInNotifications,
    photoLibrary: standInPhotoLibrary,
    pickers: standInFilePickers,
    push: createFakePush(),
    secureStorage: standInSecureStorage,
    shareSheet: standInShareSheet,
  }
}
