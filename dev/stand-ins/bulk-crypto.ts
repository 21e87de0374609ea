import { gcm } from '@noble/ciphers/aes.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'

import type { BulkCrypto } from '@/device/bulk-crypto'

export const standInBulkCrypto: BulkCrypto = {
  encrypt: async (plaintext, { key, nonce, additionalData }) =>
    gcm(key, nonce, additionalData).encrypt(plaintext),
  decrypt: async (ciphertext, { key, nonce, additionalData }) =>
    gcm(key, nonce, additionalData).decrypt(ciphertext),
  createSha256: () => {
    const hash = sha256.create()
    return {
      update: (bytes) => void hash.update(bytes),
      digestHex: () => bytesToHex(hash.digest()),
    }
  },
}
