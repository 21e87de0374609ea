import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { DeviceEventEmitter } from 'react-native'

import { typeText } from '../acceptance/support/app'
import { waitUntilGone } from '../acceptance/support/drive'
import { findMailRow, launchWithMails } from '../acceptance/support/mail'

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

  expect(await findMailRow('Lunch')).toBeOnTheScreen()
})

it('returns from a mail to the search that found it', async () => {
  await launchWithSearch()
  fireEvent.press(await findMailRow('Budget'))
  await screen.findByRole('button', { name: 'Reply' })

  await pressBackButton()

  await waitFor(() => expect(router.canGoBack()).toBe(false))
  expect(screen.getByLabelText('Search mail')).toHaveDisplayValue('Budget')
})
