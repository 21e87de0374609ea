/** Version 1 of the encrypted file format. docs/vault.md specifies it. */
import { concatBytes } from '@noble/hashes/utils.js'

import {
  type AesGcmParameters,
  type BulkCrypto,
  GCM_NONCE_BYTES,
  GCM_TAG_BYTES,
} from '@/device/bulk-crypto'
import { throwIfAborted } from '@/lib/abort'

import { VaultError } from './vault-error'

export const FORMAT_VERSION = 1
export const CHUNK_BYTES = 1024 * 1024
const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + GCM_TAG_BYTES
/** "DPV" and the version. */
const HEADER = Uint8Array.of(0x44, 0x50, 0x56, FORMAT_VERSION)

export interface ByteSource {
  sizeBytes: number
  /** Resolves to exactly `length` bytes. */
  readRange: (offset: number, length: number) => Promise<Uint8Array>
}

interface CipherJob {
  crypto: BulkCrypto
  key: Uint8Array
  source: ByteSource
  /** How many bytes of the output an earlier run wrote. They are not written again. */
  outputOffset: number
  /** Appends to the output. It is never called after `signal` is aborted. */
  write: (bytes: Uint8Array) => Promise<void> | void
  onProgress?: (fraction: number) => void
  signal: AbortSignal
}

function countChunks(sizeBytes: number, chunkBytes: number): number {
  return Math.max(1, Math.ceil(sizeBytes / chunkBytes))
}

/** The nonce authenticates the chunk's index and whether it is the last one. */
function getParameters(key: Uint8Array, index: number, chunkCount: number): AesGcmParameters {
  const nonce = new Uint8Array(GCM_NONCE_BYTES)
  new DataView(nonce.buffer).setUint32(7, index)
  nonce[11] = index === chunkCount - 1 ? 1 : 0
  return { key, nonce, additionalData: HEADER }
}

async function readChunk(source: ByteSource, offset: number, limit: number): Promise<Uint8Array> {
  const length = Math.min(limit, source.sizeBytes - offset)
  return length > 0 ? source.readRange(offset, length) : new Uint8Array()
}

/** Writes the part of `bytes`, which belongs at `position` of the output, that is still missing. */
async function writeMissing(job: CipherJob, position: number, bytes: Uint8Array): Promise<void> {
  throwIfAborted(job.signal)
  await job.write(bytes.slice(Math.max(0, job.outputOffset - position)))
}

/** The nonces are fixed, so `job.key` must never encrypt any other content. */
export async function encryptFile(job: CipherJob): Promise<void> {
  const { crypto, key, source, outputOffset, onProgress } = job
  const chunkCount = countChunks(source.sizeBytes, CHUNK_BYTES)
  const firstIndex = Math.floor(Math.max(0, outputOffset - HEADER.length) / ENCRYPTED_CHUNK_BYTES)
  for (let index = firstIndex; index < chunkCount; index += 1) {
    const plaintext = await readChunk(source, index * CHUNK_BYTES, CHUNK_BYTES)
    const chunk = await crypto.encrypt(plaintext, getParameters(key, index, chunkCount))
    if (index === 0) await writeMissing(job, 0, concatBytes(HEADER, chunk))
    else await writeMissing(job, HEADER.length + index * ENCRYPTED_CHUNK_BYTES, chunk)
    onProgress?.((index + 1) / chunkCount)
  }
}

async function checkHeader(source: ByteSource): Promise<void> {
  const header = await readChunk(source, 0, HEADER.length)
  if (!HEADER.every((byte, index) => header[index] === byte)) {
    throw new VaultError('fileDamaged', `header=${header.join()} is not ${HEADER.join()}`)
  }
}

/** Writes only authenticated chunks, and rejects with `fileDamaged` at the first other one. */
export async function decryptFile(job: CipherJob): Promise<void> {
  const { crypto, key, source, outputOffset, onProgress } = job
  await checkHeader(source)
  const chunkCount = countChunks(source.sizeBytes - HEADER.length, ENCRYPTED_CHUNK_BYTES)
  // The last chunk is always read, because only its flag proves that the file is whole.
  const firstIndex = Math.min(Math.floor(outputOffset / CHUNK_BYTES), chunkCount - 1)
  for (let index = firstIndex; index < chunkCount; index += 1) {
    const offset = HEADER.length + index * ENCRYPTED_CHUNK_BYTES
    const chunk = await readChunk(source, offset, ENCRYPTED_CHUNK_BYTES)
    const plaintext = await crypto
      .decrypt(chunk, getParameters(key, index, chunkCount))
      .catch(() => {
        throw new VaultError('fileDamaged', `chunk index=${index} failed authentication`)
      })
    await writeMissing(job, index * CHUNK_BYTES, plaintext)
    onProgress?.((index + 1) / chunkCount)
  }
}
