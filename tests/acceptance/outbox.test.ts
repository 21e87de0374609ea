import { screen, waitFor } from '@testing-library/react-native'

import { launchSignedIn, restartApp, server, setNetwork } from './support/app'
import { listServerMails, waitForSubjects, writeMail } from './support/composer'
import { sendWithoutDelay } from './support/outbox'
import { pressButton, waitForFieldValue, waitUntilShown } from './support/screen'

afterEach(() => jest.restoreAllMocks())

it('delivers exactly one copy of a mail written offline, after a restart', async () => {
  const recipient = await server.createUser()
  const sender = await launchSignedIn()
  await waitUntilShown('No mail yet')
  await setNetwork('offline')
  await writeMail({ to: recipient.phone })
  await pressButton('Send')
  await waitUntilShown('Offline. 1 mail waits in the outbox.')

  await restartApp()
  await waitUntilShown('Offline. 1 mail waits in the outbox.')
  await setNetwork('wifi')

  await waitForSubjects(sender, 'sent', ['Budget'])
  await restartApp('/outbox')
  await waitUntilShown('Everything is sent')
  expect(await listServerMails(recipient, 'inbox')).toHaveLength(1)
})

it('delivers one copy when the answer to a send is lost', async () => {
  const recipient = await server.createUser()
  await launchSignedIn()
  const fetchFromNetwork = globalThis.fetch
  let sendRequestCount = 0
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, init) => {
    const response = await fetchFromNetwork(request, init)
    const isSend = response.url.includes('/outbox/')
    if (isSend) sendRequestCount += 1
    if (isSend && sendRequestCount === 1) throw new TypeError('connection lost')
    return response
  })
  await writeMail({ to: recipient.phone })

  await sendWithoutDelay()

  await waitFor(() => expect(sendRequestCount).toBe(2))
  await restartApp('/outbox')
  await waitUntilShown('Everything is sent')
  expect(await listServerMails(recipient, 'inbox')).toHaveLength(1)
})

it('turns an undone send back into a draft', async () => {
  const user = await launchSignedIn()
  await writeMail({ to: 'maya@harbour.example' })
  await pressButton('Send')

  await pressButton('Undo')

  await waitForSubjects(user, 'drafts', ['Budget'])
  await waitForFieldValue('Subject', 'Budget')
  await restartApp('/outbox')
  await waitUntilShown('Everything is sent')
})

describe('when the relay refuses one recipient', () => {
  beforeEach(async () => {
    await launchSignedIn()
    await writeMail({ to: 'unknown@harbour.example, maya@harbour.example' })
    await sendWithoutDelay()
    await waitUntilShown('1 outgoing mail needs your attention.')
  })

  it('shows the reason in the outbox', async () => {
    await pressButton('View')

    await waitUntilShown('This address doesn’t exist.')
  })

  it('reopens the mail for that recipient alone', async () => {
    await pressButton('View')

    await pressButton('Edit')

    await screen.findByRole('button', { name: 'unknown@harbour.example' })
    expect(screen.queryByRole('button', { name: 'maya@harbour.example' })).toBeNull()
  })
})
