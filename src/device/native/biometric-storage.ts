import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication'
import * as SecureStore from 'expo-secure-store'

import type { BiometricStorage } from '../biometric-storage'

const SECRET_KEY = 'secret'

// An authenticated item must not share a keychain service with unauthenticated ones.
const options: SecureStore.SecureStoreOptions = {
  keychainService: 'biometric',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
}

export const nativeBiometricStorage: BiometricStorage = {
  getKind: async () => {
    if (!SecureStore.canUseBiometricAuthentication()) return null
    const types = await supportedAuthenticationTypesAsync()
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face'
  },
  readSecret: (authenticationPrompt) =>
    SecureStore.getItemAsync(SECRET_KEY, { ...options, authenticationPrompt }),
  writeSecret: (secret, authenticationPrompt) =>
    SecureStore.setItemAsync(SECRET_KEY, secret, { ...options, authenticationPrompt }),
  deleteSecret: () => SecureStore.deleteItemAsync(SECRET_KEY, options),
}
