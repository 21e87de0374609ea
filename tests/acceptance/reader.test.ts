import { screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { searchMails } from '@/api/generated'

import { launchSignedIn, restartApp, setNetwork } from './support/app'
import {
  launchWithMails,
  pressMailRow,
  waitForCachedBody,
  waitForMailRow,
  waitForServerMails,
} from './support/mail'
import { pressButton, waitUntilShown } from './support/screen'

/** A snippet ends before this text, so only the Reader shows it. */
const BODY_END = /End of body/
const budgetMail = { subject: 'Budget', text: `${'Figures follow. '.repeat(20)}End of body` }

async function openBudgetMail() {
  await pressMailRow('Budget')
  await waitUntilShown(BODY_END)
}

it('marks an opened mail as read', async () => {
  const user = await launchWithMails(budgetMail)

  await openBudgetMail()

  await waitForServerMails(user, [{ read: true }])
})

it('returns to the list with the mail unread after Mark unread', async () => {
  const user = await launchWithMails(budgetMail)
  await openBudgetMail()
  await waitForServerMails(user, [{ read: true }])

  await pressButton('Mark unread')

  await waitUntilShown(() => screen.queryByRole('button', { name: /^Unread, .*Budget/ }))
  await waitForServerMails(user, [{ read: false }])
})

it('lists a starred mail under Starred', async () => {
  await launchWithMails(budgetMail)
  await openBudgetMail()

  await pressButton('Star')
  await pressButton('Back')
  await pressButton('Starred')

  await screen.findByRole('heading', { name: 'Starred' })
  await waitForMailRow('Budget')
})

it('moves a mail to the chosen folder', async () => {
  const user = await launchWithMails(budgetMail)
  await openBudgetMail()

  await pressButton('More')
  await pressButton('Move')
  await pressButton('Spam')

  await waitForServerMails(user, [{ folder: 'spam' }])
})

it('opens an attachment', async () => {
  await launchWithMails({
    ...budgetMail,
    attachments: [{ filename: 'notes.txt', content: 'Travel is 8% over' }],
  })
  await openBudgetMail()

  await pressButton(/notes\.txt/)

  await waitUntilShown('Travel is 8% over')
})

it('opens another mail of the conversation', async () => {
  const messageId = '<question@harbour.example>'
  await launchWithMails(
    { subject: 'Question', text: 'What is the total?', messageId },
    { ...budgetMail, inReplyTo: messageId, references: messageId },
  )
  await openBudgetMail()

  await pressButton(/What is the total/)

  await waitUntilShown(() => screen.queryByRole('heading', { name: 'Question' }))
})

it('opens a never opened mail after an offline cold start', async () => {
  const { client } = await launchWithMails(budgetMail)
  const [{ id = '' } = {}] = (await searchMails({ client })).data.items
  await waitForCachedBody(id)
  await setNetwork('offline')
  await restartApp()

  await pressMailRow('Budget')

  await waitUntilShown(BODY_END)
})

it('explains a link to a mail that no longer exists', async () => {
  await launchSignedIn({ location: '/mail/00000000-0000-4000-8000-000000000000' })

  await waitUntilShown('This mail is gone')
})

it('shows the mail beside the list on a tablet', async () => {
  Dimensions.set({ window: { width: 834, height: 1112, scale: 2, fontScale: 1 } })
  await launchWithMails(budgetMail)

  await openBudgetMail()

  await waitForMailRow('Budget')
})
