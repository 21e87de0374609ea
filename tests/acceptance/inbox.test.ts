import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { listPendingMutations } from '@/api/pending-mutations'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import {
  launchSignedIn,
  pressButton,
  restartApp,
  server,
  setNetwork,
  typeText,
} from './support/app'
import { waitUntilGone } from './support/drive'
import { findMailRow, launchWithMails, runRowAction, waitForServerMails } from './support/mail'

async function launchWithTrashedMail() {
  const user = await launchWithMails({ subject: 'Budget' })
  await runRowAction('Budget', 'Delete')
  await waitFor(() => expect(listPendingMutations()).toEqual([]))
  await pressButton('Trash')
  await findMailRow('Budget')
  return user
}

describe('the list', () => {
  it('shows a new mail and its unread count without a refresh', async () => {
    const user = await launchSignedIn()
    await screen.findByText('No mail yet')

    await server.deliverMail({ to: user.homeAddress, subject: 'Budget' })

    expect(await findMailRow('Budget')).toBeOnTheScreen()
    expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen()
  })

  it('copies the home address from the empty Inbox', async () => {
    const user = await launchSignedIn()

    await pressButton('Copy my address')

    await waitFor(() => expect(useDeviceState.getState().clipboardText).toBe(user.homeAddress))
  })
})

describe('triage', () => {
  it('marks a mail as read with the swipe action', async () => {
    const user = await launchWithMails({ subject: 'Budget' })

    await runRowAction('Budget', 'Mark read')

    await waitForServerMails(user, [{ read: true }])
  })

  it('brings a deleted mail back with Undo', async () => {
    const user = await launchWithMails({ subject: 'Budget' })
    await runRowAction('Budget', 'Delete')
    await waitForServerMails(user, [{ folder: 'trash' }])

    await pressButton('Undo')

    expect(await findMailRow('Budget')).toBeOnTheScreen()
    await waitForServerMails(user, [{ folder: 'inbox' }])
  })

  it('archives only the selected mails', async () => {
    const user = await launchWithMails(
      { subject: 'First' },
      { subject: 'Second' },
      { subject: 'Third' },
    )
    fireEvent(await findMailRow('First'), 'longPress')
    fireEvent.press(await findMailRow('Third'))

    fireEvent.press(within(await screen.findByTestId('selection-bar')).getByText('Archive'))

    await waitForServerMails(user, [
      { folder: 'archive' },
      { folder: 'inbox' },
      { folder: 'archive' },
    ])
  })

  it('restores a mail from Trash', async () => {
    const user = await launchWithTrashedMail()
    fireEvent(await findMailRow('Budget'), 'longPress')

    await pressButton('Restore')

    await waitForServerMails(user, [{ folder: 'inbox' }])
  })

  it('empties Trash after a confirmation', async () => {
    const user = await launchWithTrashedMail()

    await pressButton('Empty Trash')
    await pressButton('Delete forever')

    await waitUntilGone('Budget')
    await waitForServerMails(user, [])
  })
})

describe('search', () => {
  it('finds a mail by a Chinese word in its body', async () => {
    await launchWithMails({ subject: 'Outing', text: '周五团建地点确认' }, { subject: 'Budget' })

    await typeText('Search mail', '团建')

    await waitUntilGone('Budget')
    expect(await findMailRow('Outing')).toBeOnTheScreen()
  })

  it('narrows the results to mail with attachments', async () => {
    await launchWithMails(
      { subject: 'Plan', attachments: [{ filename: 'plan.txt', content: 'plan' }] },
      { subject: 'Budget' },
    )
    fireEvent(screen.getByLabelText('Search mail'), 'focus')

    await pressButton('Attachments')

    await waitUntilGone('Budget')
    expect(await findMailRow('Plan')).toBeOnTheScreen()
  })

  it('says when nothing matches', async () => {
    await launchWithMails({ subject: 'Budget' })

    await typeText('Search mail', 'invoice')

    expect(await screen.findByText('No results')).toBeOnTheScreen()
  })
})

describe('offline', () => {
  it('applies a deletion after a restart and a reconnection', async () => {
    const user = await launchWithMails({ subject: 'Budget' }, { subject: 'Plan' })
    await setNetwork('offline')
    await runRowAction('Budget', 'Delete')

    await restartApp()
    await findMailRow('Plan')
    expect(screen.queryByText('Budget')).toBeNull()
    await setNetwork('wifi')

    await waitForServerMails(user, [{ folder: 'inbox' }, { folder: 'trash' }])
  })

  it('brings a deleted mail back with Undo', async () => {
    await launchWithMails({ subject: 'Budget' })
    await setNetwork('offline')
    await runRowAction('Budget', 'Delete')
    await waitUntilGone('Budget')

    await pressButton('Undo')

    expect(await findMailRow('Budget')).toBeOnTheScreen()
  })

  it('searches the cached mail', async () => {
    await launchWithMails({ subject: 'Café' }, { subject: 'Budget' })
    await setNetwork('offline')

    await typeText('Search mail', 'CAFE')

    await waitUntilGone('Budget')
    expect(await findMailRow('Café')).toBeOnTheScreen()
  })
})
