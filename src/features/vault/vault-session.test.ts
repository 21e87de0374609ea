import { Platform } from 'react-native'

import type { AppLifecycle, AppLifecycleState } from '@/device/app-lifecycle'

import {
  INACTIVITY_TIMEOUT_MS,
  recordActivity,
  runWithSystemUi,
  startAutoLock,
  startVaultSession,
  useVaultSession,
} from './vault-session'

const session = {
  vaultId: 'vault',
  vaultKey: 'key',
  pinKeys: { salt: '', authenticationKey: '', pinKey: '' },
}

let setLifecycleState: (state: AppLifecycleState) => void
let stopAutoLock: () => void

const appLifecycle: AppLifecycle = {
  getState: () => 'active',
  subscribe: (listener) => {
    setLifecycleState = listener
    return jest.fn()
  },
}

function isLocked() {
  return useVaultSession.getState().session === null
}

/** Timers are suspended in the background, so only the clock advances. */
async function leaveForPicker(durationMs: number) {
  await runWithSystemUi(async () => {
    setLifecycleState('background')
    jest.setSystemTime(Date.now() + durationMs)
  })
}

beforeEach(() => {
  jest.useFakeTimers()
  stopAutoLock = startAutoLock(appLifecycle)
  startVaultSession(appLifecycle, session)
})

afterEach(() => {
  stopAutoLock()
  jest.useRealTimers()
  jest.restoreAllMocks()
})

it('locks after five minutes without activity', () => {
  jest.advanceTimersByTime(5 * 60_000)

  expect(isLocked()).toBe(true)
})

it('counts the timeout from the last activity', () => {
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1)
  recordActivity()
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1)

  expect(isLocked()).toBe(false)
})

it('stays locked when the app left while the PIN was checked', () => {
  setLifecycleState('background')

  startVaultSession({ ...appLifecycle, getState: () => 'background' }, session)

  expect(isLocked()).toBe(true)
})

it('stays unlocked behind an Android picker', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  await leaveForPicker(1000)

  expect(isLocked()).toBe(false)
})

it('locks when an Android picker outlasts the timeout', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  await leaveForPicker(INACTIVITY_TIMEOUT_MS)

  expect(isLocked()).toBe(true)
})

it('locks when the user leaves an iOS picker for the home screen', async () => {
  await leaveForPicker(1000)

  expect(isLocked()).toBe(true)
})
