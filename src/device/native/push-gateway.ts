import type { PushGateway } from '../push-gateway'

/** No provider is chosen, so registration fails and the app relies on its WebSocket. */
export const nativePushGateway: PushGateway = {
  register: () => Promise.reject(new Error('no push provider is configured')),
  onMessage: () => () => undefined,
  unregister: () => Promise.resolve(),
}
