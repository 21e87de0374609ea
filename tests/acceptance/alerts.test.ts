import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { getMe } from '@/api/generated'
import { nativePushGateway } from '@/device/native/push-gateway'
import { endSession } from '@/session/session-lifecycle'

import { setPermission, useDeviceState } from '../../dev/stand-ins/device-state'
import { tapNotification } from '../../dev/stand-ins/notifications'
import { launchSignedIn, pressButton, server, services } from './support/app'
import { findMailRow } from './support/mail'

async function receiveNotification() {
  const user = await launchSignedIn()
  await screen.findByText('No mail yet')
  await server.deliverMail({ to: user.homeAddress, subject: 'Lunch', text: 'On Friday?' })
  await waitFor(() => expect(useDeviceState.getState().notifications).toHaveLength(1))
  return useDeviceState.getState().notifications[0]
}

it('notifies over the WebSocket when push registration fails', async () => {
  services.push = nativePushGateway

  expect(await receiveNotification()).toMatchObject({ title: 'Maya Chen', body: 'Lunch' })
})

it('opens the mail when its notification is tapped', async () => {
  const { id } = await receiveNotification()

  await act(async () => tapNotification(id))

  expect(await screen.findByRole('button', { name: 'Reply' })).toBeOnTheScreen()
})

it('removes notifications at sign-out', async () => {
  await receiveNotification()

  await act(() => endSession(services))

  await waitFor(() => expect(useDeviceState.getState().notifications).toEqual([]))
})

it('shows no notification once Push notifications is off', async () => {
  const user = await launchSignedIn({ location: '/notifications' })
  fireEvent.press(await screen.findByRole('switch', { name: 'Push notifications', checked: true }))
  await screen.findByRole('switch', { name: 'Push notifications', checked: false })
  await pressButton('Back')

  await server.deliverMail({ to: user.homeAddress, subject: 'Lunch' })

  await findMailRow('Lunch')
  expect(useDeviceState.getState().notifications).toEqual([])
})

it('sends a text for new mail once SMS alerts is on', async () => {
  const user = await launchSignedIn({ location: '/notifications' })
  fireEvent.press(await screen.findByRole('switch', { name: 'SMS alerts', checked: false }))
  await waitFor(async () => expect((await getMe({ client: user.client })).data.smsAlert).toBe(true))

  await server.deliverMail({ to: user.homeAddress, subject: 'Lunch' })

  await waitFor(async () =>
    expect(await server.listTextMessages(user.phone)).toEqual([
      expect.stringContaining('You have new mail'),
    ]),
  )
})

it('leads to the system settings when the permission is denied', async () => {
  setPermission('notifications', 'denied')
  await launchSignedIn({ location: '/notifications' })

  await pressButton('Grant access')

  expect(useDeviceState.getState().openedUrls).toEqual(['app-settings:'])
})
