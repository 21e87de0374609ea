import { act, screen, waitFor } from '@testing-library/react-native'

import { listFiles } from '@/api/generated'
import type { AppLifecycleState } from '@/device/app-lifecycle'

import { useDeviceState } from '../../../dev/stand-ins/device-state'
import { type ChosenFile, setNextPickedFiles } from '../../../dev/stand-ins/file-pickers'
import type { TestUser } from '../../support/test-server'
import { launchSignedIn, pressButton } from './app'

export const VAULT_LOCATION = '/drive?segment=vault'
export const PIN = '135790'

export async function enterPin(title: string, pin: string) {
  await screen.findByText(title)
  await screen.findByLabelText('0 of 6 digits entered')
  for (const digit of pin) await pressButton(digit)
}

export async function unlockVault(pin = PIN) {
  await enterPin('Enter your vault PIN', pin)
  await screen.findByRole('button', { name: 'Lock vault' })
}

/** Launches the app for a new user, whose vault is set up and unlocked. */
export async function launchWithVault() {
  const user = await launchSignedIn({ location: VAULT_LOCATION })
  await pressButton('I understand, choose a PIN')
  await enterPin('Choose a vault PIN', PIN)
  await enterPin('Enter the PIN again', PIN)
  await screen.findByText('Your vault is empty')
  return user
}

export async function pickIntoVault(file: ChosenFile) {
  setNextPickedFiles([file])
  await pressButton('Add files')
  await pressButton('Files')
}

export async function addToVault(file: ChosenFile) {
  await pickIntoVault(file)
  await screen.findByRole('button', { name: `More for ${file.name}` })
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
