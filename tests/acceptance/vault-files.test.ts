import { createHash } from 'node:crypto'

import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { downloadFile, listFiles, listTrash } from '@/api/generated'
import { toViewableFile } from '@/features/drive/drive-model'
import { listUploads } from '@/features/uploads/upload-queue'
import { CHUNK_BYTES } from '@/features/vault/file-format'
import { importDriveFile, useImports } from '@/features/vault/import-store'
import { getLocalCopy } from '@/features/viewer/file-cache'

import { standInBulkCrypto } from '../../dev/stand-ins/bulk-crypto'
import { storedFiles } from '../../dev/stand-ins/file-storage'
import type { TestUser } from '../support/test-server'
import { restartApp, server, services } from './support/app'
import { chooseFileAction, storeFile, waitForServerFiles } from './support/drive'
import { pressButton, pressTopButton, waitUntilShown } from './support/screen'
import {
  addToVault,
  launchWithVault,
  listVaultFiles,
  passport,
  unlockVault,
  VAULT_LOCATION,
  waitForExport,
  waitForVaultFileCount,
} from './support/vault'

afterEach(() => jest.restoreAllMocks())

it('gives the server neither the name, the content nor its hash', async () => {
  const user = await launchWithVault()

  await addToVault(passport)

  const [file] = await listVaultFiles(user)
  const { data } = await downloadFile({
    client: user.client,
    path: { id: file!.id },
    parseAs: 'text',
  })
  const stored = JSON.stringify(file) + Buffer.from(file!.encryptedMetadata!, 'hex') + data
  expect(stored).toContain('DPV')
  expect(stored).not.toMatch(/Passport|text\/plain|E12345678/)
  expect(stored).not.toContain(createHash('sha256').update(passport.content).digest('hex'))
})

it('exports the original name and content', async () => {
  await launchWithVault()
  await addToVault(passport)

  await pressButton('More for Passport.txt')
  await pressButton(/^Export/)

  expect(await waitForExport()).toEqual({ name: 'Passport.txt', content: 'number E12345678' })
})

it('deletes a file after a confirmation', async () => {
  const user = await launchWithVault()
  await addToVault(passport)

  await chooseFileAction('Passport.txt', 'Delete')
  await waitUntilShown('Delete Passport.txt?')
  await pressTopButton('Delete')

  await waitForVaultFileCount(user, 0)
})

it('says that a file is damaged when a chunk fails authentication', async () => {
  await launchWithVault()
  await addToVault(passport)
  jest.spyOn(services.bulkCrypto, 'decrypt').mockRejectedValue(new Error('tag mismatch'))

  await pressButton(/^Passport\.txt/)

  await waitUntilShown(/incomplete or was changed/)
})

async function moveDriveFile(user: TestUser) {
  await storeFile(user, 'Lease.txt')
  await act(async () => router.setParams({ segment: 'files' }))
  await chooseFileAction('Lease.txt', 'Move to vault')
  await waitUntilShown('Move Lease.txt to the vault?')
  await pressTopButton('Move')
}

/** Starts a move whose upload fails, and then gives the user enough quota for a retry. */
async function startFailedMove() {
  const user = await launchWithVault()
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 30 })
  await moveDriveFile(user)
  await waitUntilShown('Storage full')
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 1000 })
  return user
}

it('moves a drive file in, and keeps no copy in the trash', async () => {
  const user = await launchWithVault()

  await moveDriveFile(user)

  await waitForServerFiles(user, [])
  await waitUntilShown(() => screen.queryByLabelText('More for Lease.txt'))
  await waitFor(() => expect(useImports.getState()).toEqual({}))
  expect((await listTrash({ client: user.client })).data.items).toEqual([])
  await pressButton(/^Lease\.txt/)
  await waitUntilShown('Content of Lease.txt')
})

it('keeps the drive file when the vault copy does not fit', async () => {
  const user = await launchWithVault()
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 30 })

  await moveDriveFile(user)

  await waitUntilShown('Storage full')
  await waitForServerFiles(user, ['Lease.txt'])
})

it('keeps the drive file when the vault copy differs from it', async () => {
  const user = await launchWithVault()
  const encryptChunk = standInBulkCrypto.encrypt
  jest
    .spyOn(services.bulkCrypto, 'encrypt')
    .mockImplementation((plaintext, parameters) => encryptChunk(plaintext.slice(1), parameters))

  await moveDriveFile(user)

  await waitUntilShown('The encrypted copy didn’t match. Your original is unchanged.')
  await waitForServerFiles(user, ['Lease.txt'])
})

it('keeps the drive file when the queued ciphertext is truncated before its upload', async () => {
  const user = await startFailedMove()
  const { path } = listUploads('vault')[0]!
  storedFiles.set(path, storedFiles.get(path)!.slice(0, -1))

  await pressButton('Try Lease.txt again')

  await waitUntilShown('The encrypted copy didn’t match. Your original is unchanged.')
  await waitForServerFiles(user, ['Lease.txt'])
  expect(await listVaultFiles(user)).toEqual([])
})

it('deletes a copy of the drive file that was downloaded during the move', async () => {
  const user = await startFailedMove()
  const [file] = (await listFiles({ client: user.client })).data.items
  const path = await getLocalCopy(services.files, toViewableFile(file!))

  await pressButton('Try Lease.txt again')

  await waitForServerFiles(user, [])
  expect(storedFiles.has(path)).toBe(false)
})

it('resumes the encryption of a large drive file after a restart', async () => {
  const user = await launchWithVault()
  const content = 'x'.repeat(CHUNK_BYTES) + 'end'
  const file = await storeFile(user, 'Large.txt', {}, content)
  const encryptChunk = standInBulkCrypto.encrypt
  const encrypt = jest
    .spyOn(services.bulkCrypto, 'encrypt')
    .mockImplementationOnce(encryptChunk)
    .mockImplementationOnce(() => new Promise(jest.fn()))
  await importDriveFile(file)
  await waitFor(() => expect(encrypt).toHaveBeenCalledTimes(2))

  await restartApp(VAULT_LOCATION)
  await waitUntilShown('Unlock to finish moving 1 file from your drive.')
  await unlockVault()
  await waitForServerFiles(user, [])
  await pressButton('More for Large.txt')
  await pressButton(/^Export/)

  expect((await waitForExport()).content === content).toBe(true)
  expect(encrypt).toHaveBeenCalledTimes(3)
})
