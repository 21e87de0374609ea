/** Key derivation, key wrapping and file metadata. docs/vault.md specifies them. */
import { gcm } from '@noble/ciphers/aes.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { scryptAsync } from '@noble/hashes/scrypt.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { getRandomBytes } from 'expo-crypto'

import type { VaultCredentials, VaultSecrets } from '@/api/generated'
import { GCM_NONCE_BYTES } from '@/device/bulk-crypto'

import { FORMAT_VERSION } from './file-format'
import { VaultError } from './vault-error'

const KEY_BYTES = 32
const SCRYPT_OPTIONS = { N: 2 ** 13, r: 8, p: 1, dkLen: KEY_BYTES }
/** Metadata is padded to a multiple of this, which hides the length of the name. */
const METADATA_BLOCK_BYTES = 512

/** Every key in this module is 32 bytes in hexadecimal. */
export interface PinKeys {
  salt: string
  /** Proves the PIN to the server. */
  authenticationKey: string
  /** Never leaves the device. */
  pinKey: string
}

export interface FileMetadata {
  name: string
  mime: string
  sizeBytes: number
  fileKey: string
}

export function generateKey(): string {
  return bytesToHex(getRandomBytes(KEY_BYTES))
}

function deriveKey(input: Uint8Array, purpose: string, salt?: Uint8Array): string {
  return bytesToHex(hkdf(sha256, input, salt, utf8ToBytes(`dialpost vault ${purpose}`), KEY_BYTES))
}

export async function derivePinKeys(pin: string, salt: string): Promise<PinKeys> {
  const stretchedPin = await scryptAsync(utf8ToBytes(pin), hexToBytes(salt), SCRYPT_OPTIONS)
  return {
    salt,
    authenticationKey: deriveKey(stretchedPin, 'authentication'),
    pinKey: deriveKey(stretchedPin, 'pin'),
  }
}

function encryptEnvelope(key: string, context: string, plaintext: Uint8Array): string {
  const nonce = getRandomBytes(GCM_NONCE_BYTES)
  const ciphertext = gcm(hexToBytes(key), nonce, utf8ToBytes(context)).encrypt(plaintext)
  return bytesToHex(concatBytes(Uint8Array.of(FORMAT_VERSION), nonce, ciphertext))
}

function decryptEnvelope(key: string, context: string, envelope: string): Uint8Array {
  const version = Number.parseInt(envelope.slice(0, 2), 16)
  if (version > FORMAT_VERSION) throw new VaultError('newerFormat', `version=${version}`)
  try {
    const bytes = hexToBytes(envelope.slice(2))
    const nonce = bytes.slice(0, GCM_NONCE_BYTES)
    return gcm(hexToBytes(key), nonce, utf8ToBytes(context)).decrypt(bytes.slice(GCM_NONCE_BYTES))
  } catch {
    throw new VaultError('fileDamaged', `envelope of context=${context} failed authentication`)
  }
}

function deriveWrappingKey({ pinKey }: PinKeys, secret: string): string {
  return deriveKey(hexToBytes(pinKey), 'wrapping', hexToBytes(secret))
}

/** Wraps `vaultKey` under `pinKeys` and a new secret, for the server to keep. */
export function createCredentials(pinKeys: PinKeys, vaultKey: string): VaultCredentials {
  const secret = generateKey()
  return {
    salt: pinKeys.salt,
    authenticationKey: pinKeys.authenticationKey,
    secret,
    wrappedKey: encryptEnvelope(deriveWrappingKey(pinKeys, secret), 'key', hexToBytes(vaultKey)),
  }
}

export function unwrapVaultKey(
  pinKeys: PinKeys,
  { secret, wrappedKey }: Pick<VaultSecrets, 'secret' | 'wrappedKey'>,
): string {
  return bytesToHex(decryptEnvelope(deriveWrappingKey(pinKeys, secret), 'key', wrappedKey))
}

/** Binds `metadata` to `fileId`, so that the server cannot attach it to another file. */
export function encryptMetadata(vaultKey: string, fileId: string, metadata: FileMetadata): string {
  const json = utf8ToBytes(JSON.stringify(metadata))
  const paddedLength = Math.ceil(json.length / METADATA_BLOCK_BYTES) * METADATA_BLOCK_BYTES
  const padding = utf8ToBytes(' '.repeat(paddedLength - json.length))
  return encryptEnvelope(vaultKey, `file ${fileId}`, concatBytes(json, padding))
}

export function decryptMetadata(vaultKey: string, fileId: string, envelope: string): FileMetadata {
  const json = decryptEnvelope(vaultKey, `file ${fileId}`, envelope)
  return JSON.parse(new TextDecoder().decode(json)) as FileMetadata
}
