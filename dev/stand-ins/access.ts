import type { Access, AccessControl } from '@/device/access'

import { type PermissionName, useDeviceState } from './device-state'

/** The simulated user answered the prompt long ago, so only the settings can change the answer. */
export function createStandInAccess(name: PermissionName): AccessControl {
  return {
    getAccess: async (): Promise<Access> => useDeviceState.getState().permissions[name],
    requestAccess: async () => null,
  }
}
