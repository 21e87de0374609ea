import { createHash } from 'node:crypto'

import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'

import { standInBulkCrypto } from '../../../dev/stand-ins/bulk-crypto'
import { CHUNK_BYTES, decryptFile, encryptFile } from './file-format'

// The vectors were computed with OpenSSL, through Node's crypto module, from docs/vault.md.
const KEY = Uint8Array.from({ length: 32 }, (_, index) => index)
const SHORT_VECTOR = '4450560151bfde90349b436a2e58304c80d2ccf263dbc6f9e7c7814aff8590a1011b'
const LONG_VECTOR_SHA256 = '7c0370271721fdae9df1654ee1156b951aa327ea1d229e83127999c0e24e4ff2'

const longPlaintext = Uint8Array.from({ length: 2 * CHUNK_BYTES + 5 }, (_, index) => index % 251)
let longCiphertext: Uint8Array

async function runCipher(
  cipher: typeof encryptFile,
  input: Uint8Array,
  { key = KEY, outputOffset = 0 } = {},
) {
  const chunks: Uint8Array[] = []
  await cipher({
    crypto: standInBulkCrypto,
    key,
    source: {
      sizeBytes: input.length,
      readRange: async (offset, length) => input.slice(offset, offset + length),
    },
    outputOffset,
    write: (bytes) => void chunks.push(bytes),
    signal: new AbortController().signal,
  })
  return concatBytes(...chunks)
}

function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex')
}

function joinChunks(indexes: number[]) {
  const getOffset = (index: number) => 4 + index * (CHUNK_BYTES + 16)
  const chunks = indexes.map((index) =>
    longCiphertext.slice(getOffset(index), getOffset(index + 1)),
  )
  return concatBytes(longCiphertext.slice(0, 4), ...chunks)
}

function flipBit(offset: number) {
  const bytes = longCiphertext.slice()
  bytes[offset]! ^= 1
  return bytes
}

beforeAll(async () => {
  longCiphertext = await runCipher(encryptFile, longPlaintext)
})

it('encrypts one chunk to the pinned vector', async () => {
  expect(bytesToHex(await runCipher(encryptFile, utf8ToBytes('Dialpost vault')))).toBe(SHORT_VECTOR)
})

it('encrypts three chunks to the pinned vector', () => {
  expect(hashBytes(longCiphertext)).toBe(LONG_VECTOR_SHA256)
})

it.each([0, 1, CHUNK_BYTES, CHUNK_BYTES + 1])('restores a file of %i bytes', async (sizeBytes) => {
  const plaintext = longPlaintext.slice(0, sizeBytes)

  const actual = await runCipher(decryptFile, await runCipher(encryptFile, plaintext))

  expect(hashBytes(actual)).toBe(hashBytes(plaintext))
})

it.each([2, CHUNK_BYTES + 20, CHUNK_BYTES + 100, 2 * CHUNK_BYTES + 57])(
  'resumes an encryption that stopped at byte %i',
  async (outputOffset) => {
    const rest = await runCipher(encryptFile, longPlaintext, { outputOffset })

    expect(hashBytes(concatBytes(longCiphertext.slice(0, outputOffset), rest))).toBe(
      LONG_VECTOR_SHA256,
    )
  },
)

it('resumes a decryption', async () => {
  const actual = await runCipher(decryptFile, longCiphertext, { outputOffset: CHUNK_BYTES + 3 })

  expect(hashBytes(actual)).toBe(hashBytes(longPlaintext.slice(CHUNK_BYTES + 3)))
})

it.each([
  ['is empty', () => new Uint8Array()],
  ['is cut after its header', () => joinChunks([])],
  ['is cut between chunks', () => joinChunks([0, 1])],
  ['is cut inside a chunk', () => longCiphertext.slice(0, -1)],
  ['has swapped chunks', () => joinChunks([1, 0, 2])],
  ['lacks a middle chunk', () => joinChunks([0, 2])],
  ['repeats a chunk', () => joinChunks([0, 0, 2])],
  ['has an extra byte', () => concatBytes(longCiphertext, Uint8Array.of(0))],
  ['has an altered version', () => flipBit(3)],
  ['has altered content', () => flipBit(1000)],
])('refuses a file that %s', async (_description, createCiphertext) => {
  await expect(runCipher(decryptFile, createCiphertext())).rejects.toMatchObject({
    code: 'fileDamaged',
  })
})

it('refuses the content of another file', async () => {
  const decryption = runCipher(decryptFile, hexToBytes(SHORT_VECTOR), { key: new Uint8Array(32) })

  await expect(decryption).rejects.toMatchObject({ code: 'fileDamaged' })
})
