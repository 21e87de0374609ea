import type { PermissionResponse } from 'expo'

import type { Access, AccessControl } from '../access'

type AccessResponse = PermissionResponse & { accessPrivileges?: 'all' | 'limited' | 'none' }

function toAccess({ granted, accessPrivileges }: AccessResponse): Access {
  if (!granted) return 'denied'
  return accessPrivileges === 'limited' ? 'limited' : 'granted'
}

export function createAccessControl(
  getPermission: () => Promise<AccessResponse>,
  requestPermission: () => Promise<AccessResponse>,
): AccessControl {
  return {
    getAccess: async () => toAccess(await getPermission()),
    requestAccess: async () => {
      const { granted, canAskAgain } = await getPermission()
      return granted || !canAskAgain ? null : toAccess(await requestPermission())
    },
  }
}
