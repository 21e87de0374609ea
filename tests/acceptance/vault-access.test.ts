import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'

import { getVaultStatus, resetVault, unlockVault as requestUnlock } from '@/api/generated'
import { setUpVault } from '@/features/vault/vault-access'
import { useVaultSession } from '@/features/vault/vault-session'
import { endSession } from '@/session/session-lifecycle'

import type { TestUser } from '../support/test-server'
import { closeApp, launchSignedIn, restartApp, server, services, setNetwork } from './support/app'
import { pressButton, typeText, waitUntilShown } from './support/screen'
import {
  addToVault,
  chooseVaultSetting,
  enterPin,
  launchWithVault,
  listVaultFiles,
  PIN,
  unlockVault,
  VAULT_LOCATION,
} from './support/vault'

const note = { name: 'Codes.txt', mime: 'text/plain', content: 'safe 4-8-15' }

async function causeLockout({ client }: TestUser) {
  const body = { authenticationKey: '0'.repeat(64) }
  await Promise.allSettled(Array.from({ length: 5 }, () => requestUnlock({ client, body })))
}

async function enableBiometricsAndLock() {
  await chooseVaultSetting(/Unlock with your face/)
  await waitUntilShown('You can now unlock without a PIN')
  await pressButton('Lock vault')
}

async function startPinChange(newPin: string) {
  await chooseVaultSetting('Change PIN')
  await enterPin('Enter your current PIN', PIN)
  await enterPin('Choose a new PIN', newPin)
}

afterEach(() => jest.restoreAllMocks())

it('sets up the vault with a PIN that is entered twice', async () => {
  await launchSignedIn({ location: VAULT_LOCATION })

  await pressButton('I understand, choose a PIN')
  await enterPin('Choose a vault PIN', PIN)
  await enterPin('Enter the PIN again', PIN)

  await waitUntilShown('Your vault is empty')
})

it('keeps no keys when the user signs out during the set-up', async () => {
  await launchSignedIn({ location: VAULT_LOCATION })
  const sendRequest = services.network.fetch
  jest.spyOn(services.network, 'fetch').mockImplementation(async (input, init) => {
    const response = await sendRequest(input, init)
    const { method, url } = input as Request
    if (method === 'POST' && url.endsWith('/vault')) await endSession(services)
    return response
  })

  await act(() => setUpVault(services, PIN))

  expect(useVaultSession.getState().session).toBeNull()
})

it('warns at set-up that a lost PIN means lost files', async () => {
  await launchSignedIn({ location: VAULT_LOCATION })

  await waitUntilShown(/If you lose your PIN, you lose your files/)
})

it('creates no vault when the two PINs differ', async () => {
  const { client } = await launchSignedIn({ location: VAULT_LOCATION })
  await pressButton('I understand, choose a PIN')

  await enterPin('Choose a vault PIN', PIN)
  await enterPin('Enter the PIN again', '135791')

  await waitUntilShown('The PINs didn’t match. Start again.')
  expect((await getVaultStatus({ client })).data).toEqual({})
})

it('locks for 15 minutes after five wrong PINs (acceptance check 8)', async () => {
  await launchWithVault()
  await pressButton('Lock vault')

  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin('Enter your vault PIN', '000000')
    await waitUntilShown(`Wrong PIN. ${triesLeft} left.`)
  }
  await enterPin('Enter your vault PIN', '000000')

  await waitUntilShown(/^(15:00|14:\d\d)$/)
  await restartApp(VAULT_LOCATION)
  await waitUntilShown('Vault locked for 15 minutes')
  await server.advanceClock(15 * 60)
  await restartApp(VAULT_LOCATION)
  await unlockVault()
})

it('unlocks with biometrics', async () => {
  await launchWithVault()
  await enableBiometricsAndLock()

  await pressButton('Unlock with your face')

  await waitUntilShown('Your vault is empty')
})

it('refuses biometrics during a lockout that another device caused', async () => {
  const user = await launchWithVault()
  await enableBiometricsAndLock()
  const { biometricStorage } = services
  jest.spyOn(biometricStorage, 'readSecret').mockImplementationOnce(async (prompt) => {
    await causeLockout(user)
    return biometricStorage.readSecret(prompt)
  })

  await pressButton('Unlock with your face')

  await waitUntilShown('Vault locked for 15 minutes')
  expect(screen.queryByRole('button', { name: 'Lock vault' })).toBeNull()
})

it('asks for the PIN after the enrolled biometrics changed', async () => {
  await launchWithVault()
  await enableBiometricsAndLock()
  await services.biometricStorage.deleteSecret()

  await pressButton('Unlock with your face')

  await waitUntilShown('Your PIN or biometrics changed. Enter your PIN.')
})

it('opens the files on a second device with a changed PIN', async () => {
  const user = await launchWithVault()
  await addToVault(note)
  await startPinChange('246802')
  await enterPin('Enter the PIN again', '246802')
  await waitUntilShown('PIN changed')
  await closeApp()
  await AsyncStorage.clear()

  await launchSignedIn({
    user: await server.createUser({ phone: user.phone }),
    location: VAULT_LOCATION,
  })
  await unlockVault('246802')
  await pressButton(/^Codes\.txt/)

  await waitUntilShown('safe 4-8-15')
})

it('reports a PIN change whose response was lost as done', async () => {
  await launchWithVault()
  await startPinChange('246802')
  const sendRequest = services.network.fetch
  jest.spyOn(services.network, 'fetch').mockImplementation(async (input, init) => {
    const response = await sendRequest(input, init)
    if ((input as Request).url.endsWith('/vault/pin')) throw new Error('connection reset')
    return response
  })

  await enterPin('Enter the PIN again', '246802')

  await waitUntilShown('PIN changed')
})

it('says to remember both PINs when a change cannot be confirmed', async () => {
  await launchWithVault()
  await startPinChange('246802')
  await setNetwork('offline')

  await enterPin('Enter the PIN again', '246802')

  await waitUntilShown(/Remember both PINs/)
})

it('resets the vault after the confirmation word', async () => {
  const user = await launchWithVault()
  await addToVault(note)
  await pressButton('Lock vault')

  await pressButton('Forgot PIN?')
  await typeText('Type DELETE to confirm', 'delete')
  await pressButton('Delete all')

  await waitUntilShown('A vault for private files')
  expect(await listVaultFiles(user)).toEqual([])
})

it('drops its key when another device resets the vault', async () => {
  const { client } = await launchWithVault()

  await resetVault({ client })

  await waitUntilShown('A vault for private files')
})
