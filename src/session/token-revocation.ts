import { focusManager, onlineManager } from '@tanstack/react-query'

import { ApiError } from '@/api/api-error'
import { signOut } from '@/api/generated'
import type { SecureStorage } from '@/device/secure-storage'

/** Holds the token of a signed-out session until the server confirms that the session has ended. */
const SIGNED_OUT_TOKEN_KEY = 'signedOutToken'

export function queueTokenRevocation(secureStorage: SecureStorage, token: string): Promise<void> {
  return secureStorage.setItem(SIGNED_OUT_TOKEN_KEY, token)
}

/** Ends the server session of the queued token, if any. After a failure, the token stays queued. */
export async function revokeQueuedToken(secureStorage: SecureStorage): Promise<void> {
  const token = await secureStorage.getItem(SIGNED_OUT_TOKEN_KEY)
  if (!token) return
  const isRevoked = await signOut({ auth: token }).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status === 401,
  )
  // Another sign-out may have queued its token during the request.
  if (isRevoked && (await secureStorage.getItem(SIGNED_OUT_TOKEN_KEY)) === token) {
    await secureStorage.removeItem(SIGNED_OUT_TOKEN_KEY)
  }
}

/** Tries the revocation now, and on each reconnect and foreground, until the result is called. */
export function startTokenRevocation(secureStorage: SecureStorage): () => void {
  const revokeToken = (): void => {
    if (onlineManager.isOnline()) void revokeQueuedToken(secureStorage)
  }
  const unsubscribers = [onlineManager.subscribe(revokeToken), focusManager.subscribe(revokeToken)]
  revokeToken()
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
}
