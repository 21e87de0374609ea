import type { BiometricStorage } from '@/device/biometric-storage'

import { standInSecureStorage } from './secure-storage'

const SECRET_KEY = 'biometric'

/** A phone that always recognises its owner's face. */
export const standInBiometricStorage: BiometricStorage = {
  getKind: async () => 'face',
  readSecret: () => standInSecureStorage.getItem(SECRET_KEY),
  writeSecret: (secret) => standInSecureStorage.setItem(SECRET_KEY, secret),
  deleteSecret: () => standInSecureStorage.removeItem(SECRET_KEY),
}
