import { Platform } from 'react-native'
import { create } from 'zustand'

import type { AppLifecycle } from '@/device/app-lifecycle'

import { VaultError } from './vault-error'
import type { PinKeys } from './vault-keys'

export const INACTIVITY_TIMEOUT_MS = 5 * 60_000

export interface VaultSession {
  vaultId: string
  vaultKey: string
  pinKeys: PinKeys
}

/** Holds the keys while the vault is unlocked. It is never persisted. */
export const useVaultSession = create<{ session: VaultSession | null }>(() => ({ session: null }))

let lastActivityMs = 0
let inactivityTimer: ReturnType<typeof setTimeout> | undefined
let openSystemUiCount = 0

export function lockVault(): void {
  clearTimeout(inactivityTimer)
  useVaultSession.setState({ session: null })
}

/** Timers do not run in the background, so the clock decides whether the timeout has passed. */
function lockIfInactive(): void {
  if (Date.now() - lastActivityMs >= INACTIVITY_TIMEOUT_MS) lockVault()
}

function restartInactivityTimer(): void {
  lastActivityMs = Date.now()
  clearTimeout(inactivityTimer)
  inactivityTimer = setTimeout(lockVault, INACTIVITY_TIMEOUT_MS)
}

export function recordActivity(): void {
  lockIfInactive()
  if (useVaultSession.getState().session) restartInactivityTimer()
}

/** Does nothing if the app went to the background while the keys were being derived. */
export function startVaultSession(appLifecycle: AppLifecycle, session: VaultSession): void {
  if (appLifecycle.getState() === 'background') return
  restartInactivityTimer()
  useVaultSession.setState({ session })
}

export function requireVaultSession(): VaultSession {
  const { session } = useVaultSession.getState()
  if (!session) throw new VaultError('interrupted', 'the vault is locked')
  return session
}

/** Calls `listener` each time the vault locks. Returns a function that removes it. */
export function subscribeToLock(listener: () => void): () => void {
  return useVaultSession.subscribe(({ session }, previous) => {
    if (previous.session && !session) listener()
  })
}

/** Runs a picker or share sheet. The inactivity timeout still applies while it is open. */
export async function runWithSystemUi<Result>(openUi: () => Promise<Result>): Promise<Result> {
  recordActivity()
  openSystemUiCount += 1
  try {
    return await openUi()
  } finally {
    openSystemUiCount -= 1
    recordActivity()
  }
}

/** Locks the vault when the user leaves the app, and when the returned function is called. */
export function startAutoLock(appLifecycle: AppLifecycle): () => void {
  const unsubscribe = appLifecycle.subscribe((state) => {
    // Android shows pickers and share sheets as other activities; iOS shows them inside the app.
    const isBehindSystemUi = Platform.OS === 'android' && openSystemUiCount > 0
    if (state === 'background' && !isBehindSystemUi) lockVault()
    else lockIfInactive()
  })
  return () => {
    unsubscribe()
    lockVault()
  }
}
