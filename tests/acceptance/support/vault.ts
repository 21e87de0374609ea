import { act, screen, waitFor } from '@testing-library/react-native'

import { listFiles } from '@/api/generated'
import type { AppLifecycleState } from '@/device/app-lifecycle'
import { setUpVault } from '@/features/vault/vault-access'

import { useDeviceState } from '../../../dev/stand-ins/device-state'
import { type ChosenFile, setNextPickedFiles } from '../../../dev/stand-ins/file-pickers'
import type { TestUser } from '../../support/test-server'
import { launchSignedIn, services } from './app'
import { pressButton, waitUntilShown } from './screen'

export const VAULT_LOCATION = '/drive?segment=vault'
export const PIN = '135790'
export const passport = { name: 'Passport.txt', mime: 'text/plain', content: 'number E12345678' }

export async function enterPin(title: string, pin: string) {
  await waitUntilShown(title)
  await waitUntilShown(() => screen.queryByLabelText('0 of 6 digits entered'))
  for (const digit of pin) await pressButton(digit)
}

export async function unlockVault(pin = PIN) {
  await enterPin('Enter your vault PIN', pin)
  await waitUntilShown(() => screen.queryByLabelText('Lock vault'))
}

/** Launches the app for a new user, whose vault is set up and unlocked. */
export async function launchWithVault() {
  const user = await launchSignedIn({ location: VAULT_LOCATION })
  await setUpVault(services, PIN)
  await waitUntilShown('Your vault is empty')
  return user
}

export async function pickIntoVault(file: ChosenFile) {
  setNextPickedFiles([file])
  await pressButton('Add files')
  await pressButton('Files')
}

export async function addToVault(file: ChosenFile) {
  await pickIntoVault(file)
  await waitUntilShown(() => screen.queryByLabelText(`More for ${file.name}`))
}

export async function chooseVaultSetting(name: string | RegExp) {
  await pressButton('Vault settings')
  await pressButton(name)
}

export async function listVaultFiles({ client }: TestUser) {
  return (await listFiles({ client, query: { area: 'vault' } })).data.items
}

export async function waitForVaultFileCount(user: TestUser, expectedCount: number) {
  await waitFor(async () => expect(await listVaultFiles(user)).toHaveLength(expectedCount))
}

export async function setLifecycleState(lifecycleState: AppLifecycleState) {
  await act(async () => useDeviceState.setState({ lifecycleState }))
}

export async function waitForExport() {
  return waitFor(() => {
    const [item] = useDeviceState.getState().sharedItems
    if (item?.kind !== 'file') throw new Error('no file was shared')
    return { name: item.name, content: Buffer.from(item.bytes).toString() }
  })
}
