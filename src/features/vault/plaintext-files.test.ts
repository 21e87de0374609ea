import { Platform } from 'react-native'

import type { FileStorage } from '@/device/file-storage'

import { deletePlaintextFiles, exportCopy } from './plaintext-files'
import { lockVault, useVaultSession, type VaultSession } from './vault-session'

/** Resolves to whether the exported copy outlasts a lock that comes while the share sheet is open. */
async function lockDuringExport() {
  const deletePath = jest.fn()
  const files = { copyFile: jest.fn(), deletePath } as unknown as FileStorage
  let copyPath = ''
  useVaultSession.setState({ session: {} as VaultSession })
  await exportCopy(files, { path: 'cache/Lease.pdf', mime: '' }, async ({ path }) => {
    copyPath = path
    await deletePlaintextFiles(files)
  })
  return !deletePath.mock.calls.some(([directory]) => copyPath.startsWith(directory))
}

afterEach(() => {
  lockVault()
  jest.restoreAllMocks()
})

it('keeps the exported copy while an Android app receives it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  expect(await lockDuringExport()).toBe(true)
})

it('deletes the exported copy when the user leaves an iOS share sheet for another app', async () => {
  expect(await lockDuringExport()).toBe(false)
})
