import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { addPickedFiles } from '@/features/vault/picked-files'
import { subscribeToLock } from '@/features/vault/vault-session'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { storeChosenFile } from '../../dev/stand-ins/file-pickers'
import { storedFiles } from '../../dev/stand-ins/file-storage'
import { closeApp, launchApp, restartApp, services, setNetwork } from './support/app'
import { pressButton, waitUntilShown } from './support/screen'
import {
  addToVault,
  launchWithVault,
  passport,
  pickIntoVault,
  setLifecycleState,
  unlockVault,
  waitForExport,
  waitForVaultFileCount,
} from './support/vault'

/** Returns every path, file and stored entry of the phone as one text. */
async function dumpDevice() {
  const files = [...storedFiles].map(([path, bytes]) => `${path} ${Buffer.from(bytes)}`)
  return JSON.stringify([files, await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())])
}

/** Picks a file whose encryption lasts until the vault locks. */
async function startSlowImport() {
  const encrypt = jest.spyOn(services.bulkCrypto, 'encrypt').mockImplementationOnce(async () => {
    await new Promise<void>((resolve) => subscribeToLock(resolve))
    throw new Error('the test held this chunk until the lock')
  })
  await pickIntoVault(passport)
  await waitFor(() => expect(encrypt).toHaveBeenCalledTimes(1))
}

/** Picks a file in a picker that is another app, as on Android. */
async function pickInOtherApp() {
  jest.spyOn(services.pickers, 'pickDocuments').mockImplementationOnce(async () => {
    useDeviceState.setState({ lifecycleState: 'background' })
    useDeviceState.setState({ lifecycleState: 'active' })
    return { status: 'picked', files: [storeChosenFile(passport)] }
  })
  await pressButton('Add files')
  await pressButton('Files')
  await waitUntilShown(/^Unlock to add 1 file/)
}

afterEach(() => jest.restoreAllMocks())

it('leaves no name or content on the device once it is in the background', async () => {
  await launchWithVault()
  await addToVault(passport)
  await pressButton(/^Passport\.txt/)
  await waitUntilShown('number E12345678')
  expect(await dumpDevice()).toContain('E12345678')

  await setLifecycleState('background')

  await waitUntilShown('Enter your vault PIN')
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
  await pickIntoVault(passport)
  await waitUntilShown('Encrypted · Waiting for a connection')
  await restartApp()
  expect(await dumpDevice()).not.toMatch(/Passport|E12345678/)

  await setNetwork('wifi')

  await waitForVaultFileCount(user, 1)
})

it('has the system hide the vault from the app switcher, also once it is locked', async () => {
  await launchWithVault()

  await setLifecycleState('background')

  await waitUntilShown('Enter your vault PIN')
  expect(useDeviceState.getState().appSwitcherHideCount).toBe(1)
})

it('allows screenshots again outside the vault', async () => {
  await launchWithVault()

  await act(async () => router.setParams({ segment: 'files' }))

  await waitFor(() => expect(useDeviceState.getState().appSwitcherHideCount).toBe(0))
})

describe('a picked file that is not encrypted yet', () => {
  it('keeps the screen on', async () => {
    await launchWithVault()

    await startSlowImport()

    expect(useDeviceState.getState().keepAwakeCount).toBe(1)
  })

  it('is deleted by a lock', async () => {
    await launchWithVault()
    await startSlowImport()
    expect(await dumpDevice()).toContain('E12345678')

    await setLifecycleState('background')

    expect(await dumpDevice()).not.toMatch(/Passport|E12345678/)
  })

  it('is deleted by the launch after a crash', async () => {
    await launchWithVault()
    await startSlowImport()
    const filesAtCrash = [...storedFiles]
    await closeApp()
    filesAtCrash.forEach(([path, bytes]) => storedFiles.set(path, bytes))

    await launchApp()

    await waitFor(async () => expect(await dumpDevice()).not.toMatch(/Passport|E12345678/))
  })

  it('is named after the next unlock, so that the user adds it again', async () => {
    await launchWithVault()
    await startSlowImport()
    await pressButton('Lock vault')
    await waitUntilShown(/^1 file wasn’t added/)

    await unlockVault()

    await waitUntilShown('Not added: the vault locked. Add it again.')
    expect(screen.getByText('Passport.txt')).toBeOnTheScreen()
  })
})

describe('a file from a picker that locked the vault', () => {
  it('is added after the unlock', async () => {
    const user = await launchWithVault()
    await pickInOtherApp()

    await unlockVault()

    await waitForVaultFileCount(user, 1)
  })

  it('is deleted when the user leaves without unlocking', async () => {
    await launchWithVault()
    await pickInOtherApp()

    await setLifecycleState('background')

    expect(await dumpDevice()).not.toMatch(/Passport|E12345678/)
  })
})

it('deletes a file that the picker delivers after the user has left the app', async () => {
  await launchWithVault()

  await addPickedFiles(services, async () => {
    for (const state of ['background', 'active', 'background'] as const)
      await setLifecycleState(state)
    return [storeChosenFile(passport)]
  })

  expect(await dumpDevice()).not.toMatch(/Passport|E12345678/)
})

it('deletes an exported copy at the next lock', async () => {
  await launchWithVault()
  await addToVault(passport)
  await pressButton('More for Passport.txt')
  await pressButton(/^Export/)
  await waitForExport()

  await setLifecycleState('background')

  expect(await dumpDevice()).not.toMatch(/Passport|E12345678/)
})
