import type { DeviceServices } from '@/device/services'

import { standInCarrier } from './carrier'
import { subscribeToDeviceField, useDeviceState } from './device-state'
import { standInNetwork } from './network'
import { standInSecureStorage } from './secure-storage'

async function recordOpenedUrl(url: string): Promise<void> {
  useDeviceState.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }))
}

/** The stand-ins that run in both the browser preview and Jest. */
export function createStandInServices(): DeviceServices {
  return {
    appLifecycle: {
      getState: () => useDeviceState.getState().lifecycleState,
      subscribe: (listener) => subscribeToDeviceField('lifecycleState', listener),
    },
    carrier: standInCarrier,
    clipboard: { setText: async (text) => useDeviceState.setState({ clipboardText: text }) },
    deviceName: 'Simulated phone',
    haptics: { play: () => undefined },
    links: { openUrl: recordOpenedUrl, openSettings: () => recordOpenedUrl('app-settings:') },
    network: standInNetwork,
    secureStorage: standInSecureStorage,
  }
}
