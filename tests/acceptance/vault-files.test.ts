import { createHash } from 'node:crypto'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { downloadFile, listFiles, listTrash } from '@/api/generated'
import { toViewableFile } from '@/features/drive/drive-model'
import { listUploads } from '@/features/uploads/upload-queue'
import { CHUNK_BYTES } from '@/features/vault/file-format'
import { getLocalCopy } from '@/features/viewer/file-cache'

import { standInBulkCrypto } from '../../dev/stand-ins/bulk-crypto'
import { useDeviceState } from '../../dev/stand-ins/device-state'
import { storedFiles } from '../../dev/stand-ins/file-storage'
import type { TestUser } from '../support/test-server'
import { pressButton, restartApp, server, services, setNetwork } from './support/app'
import { chooseFileAction, pressTopButton, storeFile, waitForServerFiles } from './support/drive'
import {
  addToVault,
  launchWithVault,
  listVaultFiles,
  pickIntoVault,
  setLifecycleState,
  unlockVault,
  VAULT_LOCATION,
  waitForVaultFileCount,
} from './support/vault'

const secret = { name: 'Passport.txt', mime: 'text/plain', content: 'number E12345678' }

/** Returns every path, file and stored entry of the phone as one text. */
async function dumpDevice() {
  const files = [...storedFiles].map(([path, bytes]) => `${path} ${Buffer.from(bytes)}`)
  return JSON.stringify([files, await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())])
}

async function moveDriveFile(user: TestUser) {
  await storeFile(user, 'Lease.txt')
  await act(async () => router.setParams({ segment: 'files' }))
  await chooseFileAction('Lease.txt', 'Move to vault')
  await screen.findByText('Move Lease.txt to the vault?')
  await pressTopButton('Move')
}

/** Starts a move whose upload fails, and then gives the user enough quota for a retry. */
async function startFailedMove() {
  const user = await launchWithVault()
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 30 })
  await moveDriveFile(user)
  await screen.findByText('Storage full')
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 1000 })
  return user
}

async function waitForExport() {
  return waitFor(() => {
    const [item] = useDeviceState.getState().sharedItems
    if (item?.kind !== 'file') throw new Error('no file was shared')
    return { name: item.name, content: Buffer.from(item.bytes).toString() }
  })
}

afterEach(() => jest.restoreAllMocks())

it('gives the server neither the name, the content nor its hash', async () => {
  const user = await launchWithVault()

  await addToVault(secret)

  const [file] = await listVaultFiles(user)
  const { data } = await downloadFile({
    client: user.client,
    path: { id: file!.id },
    parseAs: 'text',
  })
  const stored = JSON.stringify(file) + Buffer.from(file!.encryptedMetadata!, 'hex') + data
  expect(stored).toContain('DPV')
  expect(stored).not.toMatch(/Passport|text\/plain|E12345678/)
  expect(stored).not.toContain(createHash('sha256').update(secret.content).digest('hex'))
})

it('exports the original name and content', async () => {
  await launchWithVault()
  await addToVault(secret)

  await pressButton('More for Passport.txt')
  await pressButton(/^Export/)

  expect(await waitForExport()).toEqual({ name: 'Passport.txt', content: 'number E12345678' })
})

it('deletes a file after a confirmation', async () => {
  const user = await launchWithVault()
  await addToVault(secret)

  await chooseFileAction('Passport.txt', 'Delete')
  await screen.findByText('Delete Passport.txt?')
  await pressTopButton('Delete')

  await waitForVaultFileCount(user, 0)
})

it('leaves no name or content on the device once it is in the background', async () => {
  await launchWithVault()
  await addToVault(secret)
  await pressButton(/^Passport\.txt/)
  await screen.findByText('number E12345678')
  expect(await dumpDevice()).toContain('E12345678')

  await setLifecycleState('background')

  await screen.findByText('Enter your vault PIN')
  expect(await dumpDevice()).not.toMatch(/Passport|E12345678/)
})

it('covers the files in the app switcher', async () => {
  await launchWithVault()

  await setLifecycleState('inactive')

  expect(screen.getByTestId('vault-cover')).toBeTruthy()
})

it('uploads a file that was added offline without another unlock', async () => {
  const user = await launchWithVault()
  await setNetwork('offline')
  await pickIntoVault(secret)
  await screen.findByText('Encrypted · Waiting for a connection')
  await restartApp()
  expect(await dumpDevice()).not.toMatch(/Passport|E12345678/)

  await setNetwork('wifi')

  await waitForVaultFileCount(user, 1)
})

it('resumes the encryption of a large file after a restart', async () => {
  await launchWithVault()
  const content = 'x'.repeat(CHUNK_BYTES) + 'end'
  const encryptChunk = standInBulkCrypto.encrypt
  const encrypt = jest
    .spyOn(services.bulkCrypto, 'encrypt')
    .mockImplementationOnce(encryptChunk)
    .mockImplementationOnce(() => new Promise(jest.fn()))
  await pickIntoVault({ name: 'Large.bin', mime: 'application/octet-stream', content })
  await waitFor(() => expect(encrypt).toHaveBeenCalledTimes(2))

  await restartApp(VAULT_LOCATION)
  await screen.findByText(/1 file isn’t encrypted yet/)
  await unlockVault()
  await pressButton('More for Large.bin')
  await pressButton(/^Export/)

  expect((await waitForExport()).content === content).toBe(true)
  expect(encrypt).toHaveBeenCalledTimes(3)
})

it('says that a file is damaged when a chunk fails authentication', async () => {
  await launchWithVault()
  await addToVault(secret)
  jest.spyOn(services.bulkCrypto, 'decrypt').mockRejectedValue(new Error('tag mismatch'))

  await pressButton(/^Passport\.txt/)

  expect(await screen.findByText(/incomplete or was changed/)).toBeTruthy()
})

it('moves a drive file in, and keeps no copy in the trash', async () => {
  const user = await launchWithVault()

  await moveDriveFile(user)

  await screen.findByRole('button', { name: 'More for Lease.txt' })
  await waitForServerFiles(user, [])
  expect((await listTrash({ client: user.client })).data.items).toEqual([])
  await pressButton(/^Lease\.txt/)
  expect(await screen.findByText('Content of Lease.txt')).toBeTruthy()
})

it('keeps the drive file when the vault copy does not fit', async () => {
  const user = await launchWithVault()
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 30 })

  await moveDriveFile(user)

  await screen.findByText('Storage full')
  await waitForServerFiles(user, ['Lease.txt'])
})

it('keeps the drive file when the vault copy differs from it', async () => {
  const user = await launchWithVault()
  const encryptChunk = standInBulkCrypto.encrypt
  jest
    .spyOn(services.bulkCrypto, 'encrypt')
    .mockImplementation((plaintext, parameters) => encryptChunk(plaintext.slice(1), parameters))

  await moveDriveFile(user)

  await screen.findByText('The encrypted copy didn’t match. Your original is unchanged.')
  await waitForServerFiles(user, ['Lease.txt'])
})

it('keeps the drive file when the queued ciphertext is truncated before its upload', async () => {
  const user = await startFailedMove()
  const { path } = listUploads('vault')[0]!
  storedFiles.set(path, storedFiles.get(path)!.slice(0, -1))

  await pressButton('Try Lease.txt again')

  await screen.findByText('The encrypted copy didn’t match. Your original is unchanged.')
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
