import type { Display } from '@/device/display'

import { useDeviceState } from './device-state'

function incrementUntilUndone(counter: 'appSwitcherHideCount' | 'keepAwakeCount'): () => void {
  useDeviceState.setState((state) => ({ [counter]: state[counter] + 1 }))
  return () => useDeviceState.setState((state) => ({ [counter]: state[counter] - 1 }))
}

export const standInDisplay: Display = {
  hideFromAppSwitcher: () => incrementUntilUndone('appSwitcherHideCount'),
  keepAwake: () => incrementUntilUndone('keepAwakeCount'),
}
