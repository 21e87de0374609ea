import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network'

import type { Network, NetworkType } from '../network'

function toNetworkType({ isConnected, type }: NetworkState): NetworkType {
  if (isConnected === false) return 'offline'
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular'
}

export const nativeNetwork: Network = {
  getType: async () => toNetworkType(await getNetworkStateAsync()),
  subscribe: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(toNetworkType(state)))
    return () => subscription.remove()
  },
  fetch: (input, init) => fetch(input, init),
  openWebSocket: (url, protocols) => new WebSocket(url, protocols),
}
