/** `wifi` stands for every unmetered connection, and `cellular` for every other one. */
export type NetworkType = 'wifi' | 'cellular' | 'offline'

export interface Network {
  getType: () => Promise<NetworkType>
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (type: NetworkType) => void) => () => void
  fetch: typeof fetch
  openWebSocket: (url: string, protocols: string[]) => WebSocket
}
