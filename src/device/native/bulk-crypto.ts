import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'
import { createHash } from 'react-native-quick-crypto'

import { type BulkCrypto, GCM_TAG_BYTES } from '../bulk-crypto'

export const nativeBulkCrypto: BulkCrypto = {
  encrypt: async (plaintext, { key, nonce, additionalData }) => {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      nonce: { bytes: nonce },
      additionalData,
    })
    return sealedData.ciphertext({ includeTag: true, encoding: 'bytes' })
  },
  decrypt: async (ciphertext, { key, nonce, additionalData }) => {
    const plaintext = await aesDecryptAsync(
      AESSealedData.fromParts(nonce, ciphertext, GCM_TAG_BYTES),
      await AESEncryptionKey.import(key),
      { additionalData },
    )
    // Android returns the cipher's whole output buffer, which may be longer than the plaintext.
    return plaintext.slice(0, ciphertext.length - GCM_TAG_BYTES)
  },
  createSha256: () => {
    const hash = createHash('sha256')
    return { update: (bytes) => void hash.update(bytes), digestHex: () => hash.digest('hex') }
  },
}
