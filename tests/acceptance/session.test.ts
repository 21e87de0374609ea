import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'

import { getMe, signOut } from '@/api/generated'
import { enqueueMutation } from '@/api/offline-mutations'
import { signOutAfterConfirmation } from '@/features/sign-in/sign-out'
import { createRecordStore } from '@/storage/record-store'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { createPhoneNumber } from '../support/test-server'
import {
  closeApp,
  launchApp,
  launchSignedIn,
  restartApp,
  server,
  services,
  setNetwork,
} from './support/app'
import { launchWithMails, waitForMailRow } from './support/mail'
import { pressButton, waitUntilShown } from './support/screen'

const unsentRecords = createRecordStore<string>('unsent')

async function signInWithSim(simPhone: string) {
  useDeviceState.setState({ simPhone })
  await pressButton('One-tap sign-in')
  await waitUntilShown('No mail yet')
}

async function revokeSessionWithUnsentRecord() {
  const { client, phone } = await launchSignedIn()
  await unsentRecords.putRecord('id', 'text')
  await signOut({ client })
  return phone
}

async function confirmSignOut() {
  const signedOut = signOutAfterConfirmation(services)
  await pressButton('Sign out')
  await signedOut
}

async function enableSmsAlertOffline() {
  await setNetwork('offline')
  const options = { body: { smsAlert: true } }
  await enqueueMutation({ operation: 'updateMe', options, topics: ['me'] })
}

it('opens the cached Inbox after a restart without a network', async () => {
  await launchSignedIn()
  await waitUntilShown('No mail yet')
  await setNetwork('offline')

  await restartApp()

  await waitUntilShown('No mail yet')
})

it('shows the cached Inbox before any request is answered', async () => {
  await launchWithMails({ subject: 'Budget' })
  await closeApp()
  services.network = { ...services.network, fetch: () => new Promise(() => {}) }

  await launchApp()

  await waitForMailRow('Budget')
})

it('sends a change made offline after a restart and a reconnect', async () => {
  const { client } = await launchSignedIn()
  await enableSmsAlertOffline()
  await restartApp()

  await setNetwork('cellular')

  await waitFor(async () => expect((await getMe({ client })).data.smsAlert).toBe(true))
})

it('opens a new event socket when the phone moves from Wi-Fi to cellular', async () => {
  await launchSignedIn()
  await waitUntilShown('No mail yet')
  const openWebSocket = jest.spyOn(services.network, 'openWebSocket')

  await setNetwork('cellular')

  expect(openWebSocket).toHaveBeenCalledTimes(1)
})

it('returns to Sign-in when the session is revoked', async () => {
  const { client } = await launchSignedIn()
  await waitUntilShown('No mail yet')

  await signOut({ client })

  await waitUntilShown(/^You were signed out/)
})

it('keeps unsent work for the same user after a revocation', async () => {
  const phone = await revokeSessionWithUnsentRecord()

  await signInWithSim(phone)

  expect(unsentRecords.useRecords.getState()).toEqual({ id: 'text' })
})

it('gives the next user nothing of a revoked session', async () => {
  await revokeSessionWithUnsentRecord()

  await signInWithSim(createPhoneNumber())

  expect(unsentRecords.useRecords.getState()).toEqual({})
})

it('ignores a session that the Keychain kept from an earlier install', async () => {
  await launchSignedIn()
  await closeApp()
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith('secure/')))

  await launchApp()

  await waitUntilShown('One-tap sign-in')
})

describe('sign-out', () => {
  it('warns about unsent work', async () => {
    await launchSignedIn()
    await enableSmsAlertOffline()
    await restartApp()

    void signOutAfterConfirmation(services)

    await waitUntilShown(/^1 item exists only on this device/)
  })

  it('deletes the stored token and data', async () => {
    await launchSignedIn()
    await unsentRecords.putRecord('id', 'text')

    await confirmSignOut()

    const keys = await AsyncStorage.getAllKeys()
    expect(keys.filter((key) => /^(user|secure)\//.test(key))).toEqual([])
  })

  it('deletes the stored files', async () => {
    await launchSignedIn()
    await services.files.writeBytes('documents/user/recording.pcm', new Uint8Array(8))

    await confirmSignOut()

    expect(await services.files.getSize('documents/user/recording.pcm')).toBeNull()
  })

  it('ends the session on the server', async () => {
    const { client } = await launchSignedIn()

    await confirmSignOut()

    await waitFor(() => expect(getMe({ client })).rejects.toMatchObject({ status: 401 }))
  })

  it('ends the session on the server after an offline sign-out, a restart and a reconnect', async () => {
    const { client } = await launchSignedIn()
    await setNetwork('offline')
    await confirmSignOut()
    await restartApp()

    await setNetwork('wifi')

    await waitFor(() => expect(getMe({ client })).rejects.toMatchObject({ status: 401 }))
  })
})

it('opens a link that arrived before sign-in', async () => {
  await launchApp()
  useDeviceState.setState({
    incomingUrl: 'dialpost://no/such/screen',
    simPhone: createPhoneNumber(),
  })

  await pressButton('One-tap sign-in')

  await waitUntilShown('This link leads nowhere')
})

it('offers a way to the Inbox from an unknown link', async () => {
  await launchSignedIn({ location: '/no/such/screen' })

  await pressButton('Go to Inbox')

  await waitUntilShown('No mail yet')
})

it('recovers from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  services.HtmlView = () => {
    throw new Error('render failure')
  }
  const { homeAddress } = await launchSignedIn()
  await server.deliverMail({ to: homeAddress, subject: 'Minutes', html: '<p>Hello</p>' })
  await pressButton(/Minutes/)

  await pressButton('Reopen Dialpost')

  await waitUntilShown(() => screen.queryByRole('heading', { name: 'Inbox' }))
})
