import type { Network } from '@/device/network'

import { subscribeToDeviceField, useDeviceState } from './device-state'

function isOffline(): boolean {
  return useDeviceState.getState().networkType === 'offline'
}

/** Uses the real network, and cuts every request and socket while the simulated phone is offline. */
export const standInNetwork: Network = {
  getType: () => Promise.resolve(useDeviceState.getState().networkType),
  subscribe: (listener) => subscribeToDeviceField('networkType', listener),
  fetch: async (input, init) => {
    const response = isOffline() ? null : await fetch(input, init)
    if (!response || isOffline()) throw new TypeError('Network request failed')
    return response
  },
  openWebSocket: (url, protocols) => {
    const socket = new WebSocket(url, protocols)
    const unsubscribe = subscribeToDeviceField('networkType', () => {
      if (isOffline()) socket.close()
    })
    socket.addEventListener('close', unsubscribe)
    if (isOffline()) socket.close()
    return socket
  },
}
