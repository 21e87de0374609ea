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

const lockListeners = new Set<() => void>()
/** Null while no timeout is running. */
let lastActivityMs: number | null = null
let inactivityTimer: ReturnType<typeof setTimeout> | undefined

export function lockVault(): void {
  clearTimeout(inactivityTimer)
  lastActivityMs = null
  useVaultSession.setState({ session: null })
  lockListeners.forEach((listener) => listener())
}

/** Timers do not run in the background, so the clock decides whether the timeout has passed. */
function lockIfInactive(): void {
  if (lastActivityMs !== null && Date.now() - lastActivityMs >= INACTIVITY_TIMEOUT_MS) lockVault()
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

/** Calls `listener` at each lock, also of a locked vault. Returns a function that removes it. */
export function subscribeToLock(listener: () => void): () => void {
  lockListeners.add(listener)
  return () => void lockListeners.delete(listener)
}

/**
 * Runs a picker or share sheet. Android shows those as other apps, which locks the vault. The
 * inactivity timeout restarts even then, so that another lock deletes the plaintext that they leave.
 */
export async function runWithSystemUi<Result>(openUi: () => Promise<Result>): Promise<Result> {
  try {
    return await openUi()
  } finally {
    lockIfInactive()
    restartInactivityTimer()
  }
}

/** Locks the vault when the user leaves the app, and when the returned function is called. */
export function startAutoLock(appLifecycle: AppLifecycle): () => void {
  const unsubscribe = appLifecycle.subscribe((state) =>
    state === 'background' ? lockVault() : lockIfInactive(),
  )
  return () => {
    unsubscribe()
    lockVault()
  }
}
