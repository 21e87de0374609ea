import { screen, waitFor, within } from '@testing-library/react-native'

import { listPendingMutations } from '@/api/pending-mutations'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { launchSignedIn, restartApp, server, setNetwork, startServerOutage } from './support/app'
import {
  launchWithMails,
  pressMailRow,
  runRowAction,
  waitForMailRow,
  waitForServerMails,
} from './support/mail'
import {
  fireWhenShown,
  pressButton,
  typeText,
  waitUntilGone,
  waitUntilShown,
} from './support/screen'

async function launchWithTrashedMail() {
  const user = await launchWithMails({ subject: 'Budget' })
  await runRowAction('Budget', 'Delete')
  await waitFor(() => expect(listPendingMutations()).toEqual([]))
  await pressButton('Trash')
  await waitForMailRow('Budget')
  return user
}

describe('the list', () => {
  it('shows a new mail and its unread count without a refresh', async () => {
    const user = await launchSignedIn()
    await waitUntilShown('No mail yet')

    await server.deliverMail({ to: user.homeAddress, subject: 'Budget' })

    await waitForMailRow('Budget')
    await waitUntilShown(() => screen.queryByRole('button', { name: 'Inbox, 1 unread' }))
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

    await waitForMailRow('Budget')
    await waitForServerMails(user, [{ folder: 'inbox' }])
  })

  it('archives only the selected mails', async () => {
    const user = await launchWithMails(
      { subject: 'First' },
      { subject: 'Second' },
      { subject: 'Third' },
    )
    await pressMailRow('First', 'longPress')
    await pressMailRow('Third')

    await fireWhenShown(
      () => within(screen.getByTestId('selection-bar')).queryByText('Archive'),
      'press',
    )

    await waitForServerMails(user, [
      { folder: 'archive' },
      { folder: 'inbox' },
      { folder: 'archive' },
    ])
  })

  it('restores a mail from Trash', async () => {
    const user = await launchWithTrashedMail()
    await pressMailRow('Budget', 'longPress')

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
    await waitForMailRow('Outing')
  })

  it('narrows the results to mail with attachments', async () => {
    await launchWithMails(
      { subject: 'Plan', attachments: [{ filename: 'plan.txt', content: 'plan' }] },
      { subject: 'Budget' },
    )
    await fireWhenShown(() => screen.queryByLabelText('Search mail'), 'focus')

    await pressButton('Attachments')

    await waitUntilGone('Budget')
    await waitForMailRow('Plan')
  })

  it('says when nothing matches', async () => {
    await launchWithMails({ subject: 'Budget' })

    await typeText('Search mail', 'invoice')

    await waitUntilShown('No results')
  })
})

describe('while the server is down', () => {
  it('searches the cached mail', async () => {
    await launchWithMails({ subject: 'Plan' }, { subject: 'Budget' })
    startServerOutage()

    await typeText('Search mail', 'plan')

    await waitUntilShown(/Searching only mail saved on this device/)
    await waitUntilGone('Budget')
    await waitForMailRow('Plan')
  })

  it('searches the server again once it answers', async () => {
    await launchWithMails({ subject: 'Plan', text: `${'Figures follow. '.repeat(20)}Appendix` })
    const endOutage = startServerOutage()
    await typeText('Search mail', 'appen')
    await waitUntilShown('No results')
    endOutage()

    await typeText('Search mail', 'appendix')

    await waitUntilGone(/Searching only mail saved on this device/)
    await waitForMailRow('Plan')
  })
})

describe('offline', () => {
  it('applies a deletion after a restart and a reconnection', async () => {
    const user = await launchWithMails({ subject: 'Budget' }, { subject: 'Plan' })
    await setNetwork('offline')
    await runRowAction('Budget', 'Delete')

    await restartApp()
    await waitForMailRow('Plan')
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

    await waitForMailRow('Budget')
  })

  it('searches the cached mail', async () => {
    await launchWithMails({ subject: 'Café' }, { subject: 'Budget' })
    await setNetwork('offline')

    await typeText('Search mail', 'CAFE')

    await waitUntilGone('Budget')
    await waitForMailRow('Café')
  })
})
