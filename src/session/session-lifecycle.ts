import { configureApiClient } from '@/api/client'
import { startConnectivityTracking } from '@/api/connectivity'
import type { SignIn } from '@/api/generated'
import { getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/api/query-client'
import { QUERY_KEY_PREFIX, startQueryPersistence } from '@/api/query-persistence'
import { USER_CACHE_DIRECTORY, USER_DOCUMENTS_DIRECTORY } from '@/device/file-storage'
import type { DeviceServices } from '@/device/services'
import {
  closeUserStorage,
  deleteUserEntries,
  getDataOwnerId,
  openUserStorage,
} from '@/storage/user-storage'

import { type Session, useSessionStore } from './session-store'
import { queueTokenRevocation, revokeQueuedToken, startTokenRevocation } from './token-revocation'

const SESSION_KEY = 'session'

let runtime: Promise<() => void> | undefined
let runtimeReferenceCount = 0
let stopQueryPersistence: (() => void) | undefined

async function loadUserData(userId: string): Promise<void> {
  await openUserStorage(userId)
  stopQueryPersistence = startQueryPersistence(queryClient)
}

function unloadSession({ hasExpired }: { hasExpired: boolean }): void {
  stopQueryPersistence?.()
  stopQueryPersistence = undefined
  useSessionStore.setState({ session: null, hasExpired })
  closeUserStorage()
  queryClient.clear()
}

async function deleteUserData({ biometricStorage, files, media }: DeviceServices): Promise<void> {
  await deleteUserEntries('')
  await files.deletePath(USER_DOCUMENTS_DIRECTORY)
  await files.deletePath(USER_CACHE_DIRECTORY)
  await media.clearImageCache()
  await biometricStorage.deleteSecret()
}

/** Deletes the cached server data, but keeps unsent work for the same user's next sign-in. */
async function expireSession(services: DeviceServices): Promise<void> {
  unloadSession({ hasExpired: true })
  await services.secureStorage.removeItem(SESSION_KEY)
  await deleteUserEntries(QUERY_KEY_PREFIX)
}

async function restoreSession({ secureStorage }: DeviceServices): Promise<void> {
  const [json, ownerId] = await Promise.all([secureStorage.getItem(SESSION_KEY), getDataOwnerId()])
  const session = json ? (JSON.parse(json) as Session) : null
  // The iOS Keychain outlives an uninstall; a session without its data is from an earlier install.
  if (session?.userId !== ownerId) return
  await loadUserData(session.userId)
  useSessionStore.setState({ session })
}

async function initializeRuntime(services: DeviceServices, apiUrl: string): Promise<() => void> {
  configureApiClient({
    apiUrl,
    network: services.network,
    getToken: () => useSessionStore.getState().session?.token,
    onSessionEnded: () => void expireSession(services),
  })
  const stopConnectivityTracking = await startConnectivityTracking(services)
  await restoreSession(services)
  const stopTokenRevocation = startTokenRevocation(services.secureStorage)
  return () => {
    stopTokenRevocation()
    stopConnectivityTracking()
    unloadSession({ hasExpired: false })
  }
}

/**
 * Connects the API client and restores the stored session with its local data, without waiting for the
 * network. The React tree and a background task may overlap, so they share one runtime, which stops
 * when each has called the function that this resolves to.
 */
export async function startRuntime(services: DeviceServices, apiUrl: string): Promise<() => void> {
  runtimeReferenceCount += 1
  runtime ??= initializeRuntime(services, apiUrl)
  const stopRuntime = await runtime
  return () => {
    runtimeReferenceCount -= 1
    if (runtimeReferenceCount > 0) return
    runtime = undefined
    stopRuntime()
  }
}

export async function startSession(services: DeviceServices, signIn: SignIn): Promise<void> {
  const session: Session = { token: signIn.token, userId: signIn.user.id }
  if ((await getDataOwnerId()) !== session.userId) await deleteUserData(services)
  await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
  await loadUserData(session.userId)
  queryClient.setQueryData(getMeQueryKey(), signIn.user)
  useSessionStore.setState({ session, hasExpired: false })
  void revokeQueuedToken(services.secureStorage)
}

/** Signs out and deletes the user's local data, whether or not the server is reachable. */
export async function endSession(services: DeviceServices): Promise<void> {
  const token = useSessionStore.getState().session?.token
  unloadSession({ hasExpired: false })
  await services.secureStorage.removeItem(SESSION_KEY)
  if (token) await queueTokenRevocation(services.secureStorage, token)
  await deleteUserData(services)
  await revokeQueuedToken(services.secureStorage)
}
