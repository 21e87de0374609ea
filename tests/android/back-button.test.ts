import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { DeviceEventEmitter } from 'react-native'

import { launchWithMails, pressMailRow, waitForMailRow } from '../acceptance/support/mail'
import { typeText, waitUntilGone } from '../acceptance/support/screen'

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
}

async function launchWithSearch() {
  await launchWithMails({ subject: 'Budget' }, { subject: 'Lunch' })
  await typeText('Search mail', 'Budget')
  await waitUntilGone('Lunch')
}

it('ends a search', async () => {
  await launchWithSearch()

  await pressBackButton()

  await waitForMailRow('Lunch')
})

it('returns from a mail to the search that found it', async () => {
  await launchWithSearch()
  await pressMailRow('Budget')
  await screen.findByRole('button', { name: 'Reply' })

  await pressBackButton()

  await waitFor(() => expect(router.canGoBack()).toBe(false))
  expect(screen.getByLabelText('Search mail')).toHaveDisplayValue('Budget')
})
