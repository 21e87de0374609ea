import type { DeviceServices } from '@/device/services'

import { createStandInServices } from '../stand-ins/services'

const standIns = createStandInServices()

/** The shared stand-ins, with those that a browser can do better replaced. */
export const previewServices: DeviceServices = {
  ...standIns,
  clipboard: { setText: (text) => navigator.clipboard.writeText(text) },
  deviceName: 'Browser preview',
  links: { ...standIns.links, openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
}
