import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { addAccount, listAccounts, removeAccount, searchMails } from '@/api/generated'
import { suggestValues, toAccountConnection } from '@/features/accounts/connection-model'

import type { TestUser } from '../support/test-server'
import { launchSignedIn, server, setNetwork } from './support/app'
import { pressMailRow, runRowAction, waitForCachedBody } from './support/mail'
import { pressButton, typeText, waitUntilGone, waitUntilShown } from './support/screen'

const providerPassword = 'dialpost-dev'
const providerSubject = 'Photos from the reunion'

function getProviderAddress(user: TestUser) {
  return user.homeAddress.replace(/@.*/, '@post.example')
}

async function getAccounts(user: TestUser) {
  return (await listAccounts({ client: user.client })).data.items
}

/** Launches the Inbox of a user who has one mail at home, and a second account with sample mail. */
async function launchWithTwoAccounts() {
  const user = await server.createUser()
  const address = getProviderAddress(user)
  const values = { ...suggestValues(address, undefined), password: providerPassword }
  const body = { id: crypto.randomUUID(), address, connection: toAccountConnection(values) }
  await addAccount({ client: user.client, body })
  await server.deliverMail({ to: user.homeAddress, subject: 'Sent to my number', html: 'Hello' })
  await launchSignedIn({ user })
  await waitUntilShown('Sent to my number')
  return { user, address, accountId: body.id }
}

async function selectAllInboxes() {
  await pressButton(/^Switch account/)
  await pressButton(/All inboxes/)
}

async function readDeviceStorage(keySubstring = '') {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(keySubstring))
  return JSON.stringify(await AsyncStorage.multiGet(keys))
}

async function submitNewAccount(password: string) {
  const user = await launchSignedIn()
  await pressButton('Add account')
  await typeText('Mail address', getProviderAddress(user))
  await typeText('Password', password)
  await pressButton('Test and add')
  return user
}

it('check 3: a bad password is reported, and nothing is saved until the test passes', async () => {
  const user = await submitNewAccount('wrong')

  await waitUntilShown(/didn’t accept this user name or password/)
  expect(await getAccounts(user)).toHaveLength(1)

  await typeText('Password', providerPassword)
  await pressButton('Test and add')

  await waitUntilShown(providerSubject)
  expect(await getAccounts(user)).toHaveLength(2)
})

it('check 4: after a switch, the Inbox lists only the selected account’s mail', async () => {
  await launchWithTwoAccounts()
  expect(screen.queryByText(providerSubject)).not.toBeOnTheScreen()

  await pressButton(/^Switch to .*@post\.example/)

  await waitUntilShown(providerSubject)
  expect(screen.queryByText('Sent to my number')).not.toBeOnTheScreen()
})

it('lists the mail of every account under All inboxes', async () => {
  await launchWithTwoAccounts()

  await selectAllInboxes()

  await waitUntilShown(providerSubject)
  expect(screen.getByText('Sent to my number')).toBeOnTheScreen()
})

it('moves a mail deleted under All inboxes to the Trash of its own account', async () => {
  await launchWithTwoAccounts()
  await selectAllInboxes()

  await runRowAction(providerSubject, 'Delete')
  await waitUntilGone(providerSubject)
  await pressButton(/^Switch to .*@post\.example/)
  await pressButton('Trash')

  await waitUntilShown(providerSubject)
})

it('shows new mail live under All inboxes', async () => {
  const { user } = await launchWithTwoAccounts()
  await selectAllInboxes()
  await waitUntilShown(providerSubject)

  await server.deliverMail({ to: user.homeAddress, subject: 'Just arrived', html: 'Hello' })

  await waitUntilShown('Just arrived')
})

it('has the new mail of an account that was not selected when the phone went offline', async () => {
  const { user } = await launchWithTwoAccounts()
  await pressButton(/^Switch to .*@post\.example/)
  await waitUntilShown(providerSubject)
  await server.deliverMail({ to: user.homeAddress, subject: 'Just arrived', html: 'Hello' })
  await waitFor(async () => expect(await readDeviceStorage('mailList')).toContain('Just arrived'))
  await setNetwork('offline')

  await pressButton(/^Switch to .*@dialpost\.example/)

  await waitUntilShown('Just arrived')
})

it('opens a mail offline in an account that was never selected', async () => {
  const { user, accountId } = await launchWithTwoAccounts()
  const id = await waitFor(async () => {
    const { data } = await searchMails({ client: user.client, query: { accountId } })
    return data.items.find(({ subject }) => subject === providerSubject)!.id
  })
  await waitForCachedBody(id)
  await setNetwork('offline')
  await pressButton(/^Switch to .*@post\.example/)

  await pressMailRow(providerSubject)

  await waitUntilShown(() => screen.queryByRole('heading', { name: providerSubject }))
  await waitUntilShown(/which ones you would like printed/)
})

it('deletes the device’s copy of the mail of a removed account', async () => {
  const { user, accountId } = await launchWithTwoAccounts()
  await pressButton(/^Switch to .*@post\.example/)
  await waitFor(async () => expect(await readDeviceStorage()).toContain(providerSubject))

  await removeAccount({ client: user.client, path: { id: accountId } })

  await waitFor(async () => expect(await readDeviceStorage()).not.toContain(providerSubject))
})

it('offers no password form for Outlook', async () => {
  await launchSignedIn({ location: '/accounts/new' })

  await typeText('Mail address', 'jo@hotmail.com')

  await waitUntilShown('Outlook can’t be added')
  expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Test and add' })).not.toBeOnTheScreen()
})

it('accepts a pasted host with spaces, capitals and a port', async () => {
  const user = await launchSignedIn()
  await pressButton('Add account')
  await typeText('Mail address', getProviderAddress(user))
  await typeText('Password', providerPassword)

  await typeText('Incoming server', ' IMAP.Post.Example:143 ')
  await pressButton('Test and add')

  await waitUntilShown(providerSubject)
})

it('asks before it discards a half-filled form', async () => {
  await launchSignedIn()
  await pressButton('Add account')
  await typeText('Mail address', 'jo@corp.example')

  await pressButton('Back')

  await waitUntilShown('Discard changes?')
})

it('shows the re-enter banner until the new password is saved', async () => {
  const { address } = await launchWithTwoAccounts()
  await server.callControl('/provider-password', { address, password: 'changed' })

  await pressButton('Re-enter')
  await typeText('Password', 'changed')
  await pressButton('Test and save')

  await waitUntilShown('Sent to my number')
  await waitUntilGone(/no longer works/)
})

it('saves an account’s name and signature', async () => {
  const { user, accountId } = await launchWithTwoAccounts()
  await act(async () => router.push(`/accounts/${accountId}`))

  await typeText('Your name', 'Jo Lee')
  await typeText('Signature', 'Jo\nHarbour')
  await pressButton('Save')

  await waitUntilShown('Saved')
  expect((await getAccounts(user))[1]).toMatchObject({
    displayName: 'Jo Lee',
    signature: 'Jo\nHarbour',
  })
})

it('returns to the home account when the selected account is removed', async () => {
  const { user, accountId } = await launchWithTwoAccounts()
  await pressButton(/^Switch to .*@post\.example/)
  await act(async () => router.push(`/accounts/${accountId}`))

  await pressButton('Remove account')
  await pressButton('Remove')

  await waitUntilShown('Sent to my number')
  expect(await getAccounts(user)).toHaveLength(1)
})
