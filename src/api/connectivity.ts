import { focusManager, onlineManager } from '@tanstack/react-query'
import { create } from 'zustand'

import type { NetworkType } from '@/device/network'
import type { DeviceServices } from '@/device/services'

/** The current connection. Outside React, use `getState` and `subscribe`. */
export const useNetworkStore = create<{ type: NetworkType }>(() => ({ type: 'offline' }))

export function useIsOnline(): boolean {
  return useNetworkStore(({ type }) => type !== 'offline')
}

function setNetworkType(type: NetworkType): void {
  useNetworkStore.setState({ type })
  onlineManager.setOnline(type !== 'offline')
}

/** Follows the device's network and foreground state until the resolved function is called. */
export async function startConnectivityTracking({
  appLifecycle,
  network,
}: DeviceServices): Promise<() => void> {
  setNetworkType(await network.getType())
  focusManager.setFocused(appLifecycle.getState() !== 'background')
  const unsubscribeFromNetwork = network.subscribe(setNetworkType)
  const unsubscribeFromLifecycle = appLifecycle.subscribe((state) =>
    focusManager.setFocused(state !== 'background'),
  )
  return () => {
    unsubscribeFromNetwork()
    unsubscribeFromLifecycle()
  }
}
