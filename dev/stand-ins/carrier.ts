import type { Carrier } from '@/device/carrier'

import { useDeviceState } from './device-state'

/** Issues the single-use tokens that the dev server's carrier stand-in accepts. */
export const standInCarrier: Carrier = {
  getVerificationToken: () => {
    const { simPhone } = useDeviceState.getState()
    const nonce = Math.random().toString(36).slice(2)
    return Promise.resolve(simPhone && `dev-sim:${simPhone}:${nonce}`)
  },
}

/** Gives the simulated phone the number of the dev server's seeded test login. */
export function insertTestSim(): void {
  useDeviceState.setState({ simPhone: '+8613800138000' })
}
