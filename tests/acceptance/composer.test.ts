import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { getMail, listAccounts, signOut, updateAccountIdentity } from '@/api/generated'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { setNextPickedFiles } from '../../dev/stand-ins/file-pickers'
import { closeApp, launchSignedIn, restartApp, server, setNetwork } from './support/app'
import { listServerMails, typeBody, waitForSubjects, writeMail } from './support/composer'
import { sendWithoutDelay } from './support/outbox'
import { fireWhenShown, pressButton, typeText, waitUntilShown } from './support/screen'
import { waitForSharedItem } from './support/share-sheet'

it('check 5: Send via messenger shares a link that shows the mail, without a recipient', async () => {
  await launchSignedIn()
  await writeMail({ body: 'Meet at the harbour' })

  await pressButton('Send via messenger')

  await waitUntilShown('Kept in Sent. The link works for 7 days.')
  const shared = await waitForSharedItem()
  const page = await fetch(shared?.kind === 'link' ? shared.url : '')
  expect(await page.text()).toContain('Meet at the harbour')
})

it('sends a mail with an attachment to a phone number', async () => {
  const recipient = await server.createUser()
  await launchSignedIn()
  await writeMail({ to: recipient.phone })
  setNextPickedFiles([{ name: '预算表.csv', mime: 'text/csv', content: 'travel,108' }])
  await pressButton('Take a photo')
  await waitUntilShown('预算表.csv')

  await sendWithoutDelay()

  await waitForSubjects(recipient, 'inbox', ['Budget'])
  const [{ id = '' } = {}] = await listServerMails(recipient, 'inbox')
  const { data: mail } = await getMail({ client: recipient.client, path: { id } })
  expect(mail).toMatchObject({
    snippet: 'Here are the figures',
    attachments: [{ name: '预算表.csv', sizeBytes: 10 }],
  })
})

it('replies to the Reply-To address with the original quoted', async () => {
  const user = await launchSignedIn()
  await server.deliverMail({
    to: user.homeAddress,
    subject: 'Plan',
    text: 'Is Thursday fine',
    replyTo: 'team@harbour.example',
  })
  await pressButton(/Plan/)
  await pressButton('Reply')
  await typeBody('Yes')

  await sendWithoutDelay()

  await waitForSubjects(user, 'sent', ['Re: Plan'])
  const { items } = await server.callControl('/relay')
  expect(items).toEqual([
    expect.objectContaining({
      recipients: ['team@harbour.example'],
      raw: expect.stringContaining('Is Thursday fine'),
    }),
  ])
})

it('signs a new mail with the name and signature of the account', async () => {
  const [user, recipient] = [await server.createUser(), await server.createUser()]
  const [{ id = '' } = {}] = (await listAccounts({ client: user.client })).data.items
  const body = { displayName: 'Yu Lan', signature: 'Lan, Finance' }
  await updateAccountIdentity({ client: user.client, path: { id }, body })
  await launchSignedIn({
    user,
    location: `/compose?to=${recipient.homeAddress}&subject=Notes&body=Hello`,
  })

  await sendWithoutDelay()

  await waitForSubjects(recipient, 'inbox', ['Notes'])
  expect(await listServerMails(recipient, 'inbox')).toMatchObject([
    { fromName: 'Yu Lan', snippet: 'Hello Lan, Finance' },
  ])
})

it('signs an open mail with the signature that the user sets from its From row', async () => {
  const user = await launchSignedIn()
  await writeMail({ to: user.homeAddress, body: 'Hello' })
  await pressButton(/Cc/)
  await pressButton(/^From/)
  await pressButton(/signature/i)
  await typeText('Signature', 'Jo Lee')
  await pressButton('Save')

  await sendWithoutDelay()

  await waitFor(async () =>
    expect(await listServerMails(user, 'sent')).toMatchObject([{ snippet: 'Hello Jo Lee' }]),
  )
})

it('deletes a draft that was written and swiped away offline', async () => {
  const user = await launchSignedIn()
  await waitUntilShown('No mail yet')
  await setNetwork('offline')
  await writeMail({ subject: 'Train notes' })
  await pressButton('Close')
  await pressButton('Drafts')

  const queryRow = () => screen.queryByRole('button', { name: /Train notes/ })
  await fireWhenShown(queryRow, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } })
  await setNetwork('wifi')

  await waitForSubjects(user, 'trash', ['Train notes'])
  expect(await listServerMails(user, 'drafts')).toEqual([])
})

it('suggests a past correspondent', async () => {
  const user = await launchSignedIn()
  await server.deliverMail({ to: user.homeAddress, subject: 'Plan' })
  await pressButton('Write')

  await typeText('To', 'may')
  await pressButton(/^Maya Chen/)

  await waitUntilShown(() =>
    screen.queryByRole('button', { name: 'Maya Chen <maya@harbour.example>' }),
  )
})

it('marks an invalid recipient and keeps the mail open', async () => {
  await launchSignedIn()
  await writeMail({ to: 'maya@harbour' })

  await pressButton('Send')

  await waitUntilShown('One of the recipients isn’t a valid address.')
  expect(screen.getByRole('button', { name: 'maya@harbour, not a valid address' })).toBeTruthy()
})

it('saves the draft to the server when the app goes to the background', async () => {
  const user = await launchSignedIn()
  await writeMail({})

  await act(async () => useDeviceState.setState({ lifecycleState: 'background' }))

  await waitForSubjects(user, 'drafts', ['Budget'])
})

it('saves the draft while the composer stays open', async () => {
  const user = await launchSignedIn()

  await writeMail({})

  await waitUntilShown('Draft saved')
  await waitForSubjects(user, 'drafts', ['Budget'])
})

it('reopens a draft written offline after a restart', async () => {
  await launchSignedIn()
  await waitUntilShown('No mail yet')
  await setNetwork('offline')
  await writeMail({ subject: 'Train notes' })
  await pressButton('Close')
  await restartApp()

  await pressButton('Drafts')
  await pressButton(/Train notes/)

  await waitFor(() => expect(screen.getByLabelText('Subject').props.value).toBe('Train notes'))
})

it('sends text that the editor reports without a focus event', async () => {
  const user = await launchSignedIn()
  await pressButton('Write')
  await typeText('To', user.homeAddress)
  const nativeEvent = { value: '<html><p>Friday works</p></html>' }

  fireEvent(screen.getByLabelText('Message'), 'changeHtml', { nativeEvent })
  await sendWithoutDelay()

  await waitFor(async () =>
    expect(await listServerMails(user, 'sent')).toMatchObject([{ snippet: 'Friday works' }]),
  )
})

it('leaves a draft that was sent offline out of the search results', async () => {
  const user = await launchSignedIn()
  await writeMail({ to: user.homeAddress, subject: 'Train notes' })
  await pressButton('Close')
  await waitForSubjects(user, 'drafts', ['Train notes'])
  await restartApp()
  await pressButton('Drafts')
  await pressButton(/Train notes/)
  await screen.findByLabelText('Subject')
  await setNetwork('offline')
  await pressButton('Send')

  await typeText('Search mail', 'train')

  await waitUntilShown('No results')
})

it('keeps what was typed just before the session was revoked', async () => {
  const { client, phone } = await launchSignedIn()
  await writeMail({ subject: 'Unsaved' })

  await signOut({ client })

  await waitUntilShown(/^You were signed out/)
  await closeApp()
  const user = await launchSignedIn({ user: await server.createUser({ phone }) })
  await waitForSubjects(user, 'drafts', ['Unsaved'])
})

it('no longer offers to discard a draft that is opened again', async () => {
  await launchSignedIn()
  await writeMail({ subject: 'Train notes' })
  await pressButton('Close')
  await pressButton('Drafts')

  await pressButton(/Train notes/)

  await typeText('Subject', 'Train notes, edited')
  expect(screen.queryByText('Discard')).toBeNull()
})
