import { randomUUID } from 'expo-crypto'

import { registerPushToken } from '@/api/generated'
import type { PushGateway } from '@/device/push-gateway'
import { createUserStore } from '@/storage/user-store'

/** `token` names this device to the push provider. `isRegistered` is whether both sides accepted it. */
export const usePushRegistration = createUserStore('pushRegistration', {
  token: '',
  isRegistered: false,
})

/** Registers with the provider and the server. After a failure, alerts come by WebSocket alone. */
export async function registerForPush(push: PushGateway): Promise<void> {
  const token = usePushRegistration.getState().token || randomUUID()
  usePushRegistration.setState({ token })
  const isRegistered = await push
    .register(token)
    .then(() => registerPushToken({ body: { token } }))
    .then(
      () => true,
      () => false,
    )
  // A sign-out during the requests has reset the store.
  if (usePushRegistration.getState().token === token) usePushRegistration.setState({ isRegistered })
}
