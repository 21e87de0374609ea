export interface AesGcmParameters {
  key: Uint8Array
  nonce: Uint8Array
  additionalData: Uint8Array
}

export interface IncrementalHash {
  update: (bytes: Uint8Array) => void
  digestHex: () => string
}

/** Cryptography for file content, which is too slow in JavaScript on Hermes. */
export interface BulkCrypto {
  /** Resolves to the AES-256-GCM ciphertext followed by its 16-byte tag. */
  encrypt: (plaintext: Uint8Array, parameters: AesGcmParameters) => Promise<Uint8Array>
  /** Rejects when the tag does not match. */
  decrypt: (ciphertext: Uint8Array, parameters: AesGcmParameters) => Promise<Uint8Array>
  createSha256: () => IncrementalHash
}

export const GCM_NONCE_BYTES = 12
export const GCM_TAG_BYTES = 16
