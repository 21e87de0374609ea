const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const { WebSocket: NodeWebSocket } = require('ws')

const NETWORK_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'fetch',
  'Headers',
  'ReadableStream',
  'Request',
  'Response',
  'TextDecoderStream',
]

/** Node throws an `error` event that has no listener; a phone's WebSocket only closes. */
class WebSocket extends NodeWebSocket {
  constructor(url, protocols) {
    super(url, protocols)
    this.on('error', () => {})
  }
}

/** Keeps Node's network classes, which jest-expo replaces with stubs, for setup.ts to restore. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context)
    const entries = NETWORK_GLOBALS.map((name) => [name, globalThis[name]])
    this.global.networkGlobals = { ...Object.fromEntries(entries), WebSocket }
  }
}
