import { decryptMetadata, derivePinKeys, encryptMetadata, unwrapVaultKey } from './vault-keys'

// The vectors were computed with OpenSSL, through Node's crypto module, from docs/vault.md.
const VAULT_KEY = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f'
const AUTHENTICATION_KEY = 'be84820ae63086aa34df559550e9779836dad972d3389d1c3c4e0a361f517a34'
const WRAPPED_KEY =
  '010707070707070707070707077b992300712d602011c70dd3bc56a05ed977998ddd557e1ca9b586041921a1840dfd47356efff698eabd6fb28a7aa06a'
const ENCRYPTED_METADATA =
  '010707070707070707070707077448c83d026af5cee47b992467d453b5cb2cea51a4d5ec7093de7cc026b75f7a4021de14f12593b02edcd294b8729b5fcf2dc06bef903527bf8e888e08f3e689679fd251eaea5762f70ad593cbe42a286e62ef5eec0df9'

const metadata = { name: '护照.jpg', mime: 'image/jpeg', sizeBytes: 14, fileKey: 'cc' }
const pinKeys = derivePinKeys('135790', 'aa'.repeat(32))

it('derives the pinned authentication key', async () => {
  expect((await pinKeys).authenticationKey).toBe(AUTHENTICATION_KEY)
})

it('unwraps the pinned vault key', async () => {
  const secrets = { secret: 'bb'.repeat(32), wrappedKey: WRAPPED_KEY }

  expect(unwrapVaultKey(await pinKeys, secrets)).toBe(VAULT_KEY)
})

it('cannot unwrap the vault key with the PIN alone', async () => {
  const keys = await pinKeys

  expect(() => unwrapVaultKey(keys, { secret: '00'.repeat(32), wrappedKey: WRAPPED_KEY })).toThrow(
    'fileDamaged',
  )
})

it('decrypts the pinned metadata', () => {
  expect(decryptMetadata(VAULT_KEY, '1', ENCRYPTED_METADATA)).toEqual(metadata)
})

it('refuses the metadata of another file', () => {
  expect(() => decryptMetadata(VAULT_KEY, '2', ENCRYPTED_METADATA)).toThrow('fileDamaged')
})

it('tells a later version from damage', () => {
  expect(() => decryptMetadata(VAULT_KEY, '1', `02${ENCRYPTED_METADATA.slice(2)}`)).toThrow(
    'newerFormat',
  )
})

it('hides the length of the name', () => {
  const longMetadata = { ...metadata, name: 'a'.repeat(200) }

  expect(encryptMetadata(VAULT_KEY, '1', longMetadata)).toHaveLength(
    encryptMetadata(VAULT_KEY, '1', metadata).length,
  )
})
