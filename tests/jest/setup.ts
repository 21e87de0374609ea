import 'react-native-gesture-handler/jestSetup'

declare const networkGlobals: Record<string, unknown>

for (const [name, value] of Object.entries(networkGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true })
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
)
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}))
jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native')
  return { __esModule: true, default: View, WebView: View }
})
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto')
  return {
    randomUUID: crypto.randomUUID,
    getRandomBytes: (byteCount: number) => new Uint8Array(crypto.randomBytes(byteCount)),
  }
})

// Jest computes no layout, so FlashList is given the size of a phone's screen and rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 80 }),
  }
})
