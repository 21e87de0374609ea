const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const { WebSocket } = require('ws')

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

/** Keeps Node's network classes, which jest-expo replaces with stubs, for setup.ts to restore. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context)
    const entries = NETWORK_GLOBALS.map((name) => [name, globalThis[name]])
    this.global.networkGlobals = { ...Object.fromEntries(entries), WebSocket }
  }
}
