import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, configure, render, screen, waitFor } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { Dimensions } from 'react-native'

import type { NetworkType } from '@/device/network'
import type { DeviceServices } from '@/device/services'
import { AppRuntime } from '@/root/AppRuntime'
import { startRuntime, startSession } from '@/session/session-lifecycle'

import { useDeviceState } from '../../../dev/stand-ins/device-state'
import { createStandInServices } from '../../../dev/stand-ins/services'
import { TestServer, type TestUser } from '../../support/test-server'

const SETUP_TIMEOUT_MS = 600_000
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

/** Each test file has a server and a database of its own. */
export const server = new TestServer()

/** Environment variables for `server`, such as `DEV_SEED`. Set them at the top of a test file. */
export const serverSettings: Record<string, string> = {}

/** The simulated phone's services. They are new for each test, and survive `restartApp`. */
export let services: DeviceServices

let unmountApp: (() => void) | undefined

configure({ asyncUtilTimeout: 20_000 })

beforeAll(async () => {
  await server.start(serverSettings)
  // Routes load on first use; loading them here keeps compilation out of the tests' timeouts.
  const routes = getMockContext('./app')
  routes.keys().forEach(routes)
}, SETUP_TIMEOUT_MS)

afterAll(() => server.stop())

beforeEach(async () => {
  // Responses arrive from a real server at any time, so updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW })
  await AsyncStorage.clear()
  useDeviceState.setState(useDeviceState.getInitialState(), true)
  services = createStandInServices()
  // The stand-in is one object for all tests, and a test may spy on it.
  services.network = { ...services.network }
})

afterEach(closeApp)

/** Renders the real route tree at `location`. */
export async function launchApp(location = '/') {
  unmountApp = render(
    <AppRuntime apiUrl={server.addresses.url} services={services}>
      <ExpoRoot context={getMockContext('./app')} location={location} />
    </AppRuntime>,
  ).unmount
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0))
}

export async function closeApp() {
  await act(async () => unmountApp?.())
  unmountApp = undefined
}

/** Discards the app's memory and launches it again from what it stored. */
export async function restartApp(location = '/') {
  await closeApp()
  await launchApp(location)
}

/** Launches the app with the stored session of `user`, or of a new user. */
export async function launchSignedIn(options: { user?: TestUser; location?: string } = {}) {
  const user = options.user ?? (await server.createUser())
  const stopRuntime = await startRuntime(services, server.addresses.url)
  await startSession(services, user)
  stopRuntime()
  await launchApp(options.location)
  return user
}

/** Answers the app's requests as a proxy does while the server is down. Returns a function that ends it. */
export function startServerOutage() {
  const fetchSpy = jest
    .spyOn(services.network, 'fetch')
    .mockImplementation(async () => new Response('Bad Gateway', { status: 502 }))
  return () => fetchSpy.mockRestore()
}

export async function setNetwork(networkType: NetworkType) {
  await act(async () => useDeviceState.setState({ networkType }))
}
