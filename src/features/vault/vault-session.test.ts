import type { AppLifecycle, AppLifecycleState } from '@/device/app-lifecycle'

import {
  INACTIVITY_TIMEOUT_MS,
  recordActivity,
  runWithSystemUi,
  startAutoLock,
  startVaultSession,
  subscribeToLock,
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

async function leaveForPicker() {
  await runWithSystemUi(async () => {
    setLifecycleState('background')
    setLifecycleState('active')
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

it('locks when a picker sends the app to the background', async () => {
  await leaveForPicker()

  expect(isLocked()).toBe(true)
})

it('locks again five minutes after the return from a picker', async () => {
  await leaveForPicker()
  const onLock = jest.fn()
  const unsubscribe = subscribeToLock(onLock)

  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS)

  unsubscribe()
  expect(onLock).toHaveBeenCalledTimes(1)
})

it('locks on a return after the timeout, although no timer ran', () => {
  setLifecycleState('inactive')
  jest.setSystemTime(Date.now() + INACTIVITY_TIMEOUT_MS)

  setLifecycleState('active')

  expect(isLocked()).toBe(true)
})
