import { act, screen, waitFor } from '@testing-library/react-native'

import { getMe } from '@/api/generated'
import { subscribeToLiveEvents } from '@/api/live-events'
import { nativePushGateway } from '@/device/native/push-gateway'
import { endSession } from '@/session/session-lifecycle'

import { setPermission, useDeviceState } from '../../dev/stand-ins/device-state'
import { tapNotification } from '../../dev/stand-ins/notifications'
import { launchSignedIn, server, services } from './support/app'
import { waitForMailRow } from './support/mail'
import { fireWhenShown, pressButton, waitUntilShown } from './support/screen'

/** A mail that arrives before the socket's first event is listed without an alert. */
async function launchConnected(location?: string) {
  const onEvent = jest.fn()
  const unsubscribe = subscribeToLiveEvents(onEvent)
  const user = await launchSignedIn({ location })
  await waitFor(() => expect(onEvent).toHaveBeenCalled())
  unsubscribe()
  return user
}

async function receiveNotification() {
  const user = await launchConnected()
  await waitUntilShown('No mail yet')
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

  await waitUntilShown(() => screen.queryByRole('button', { name: 'Reply' }))
})

it('removes notifications at sign-out', async () => {
  await receiveNotification()

  await act(() => endSession(services))

  await waitFor(() => expect(useDeviceState.getState().notifications).toEqual([]))
})

it('shows no notification once Push notifications is off', async () => {
  const user = await launchConnected('/notifications')
  await fireWhenShown(
    () => screen.queryByRole('switch', { name: 'Push notifications', checked: true }),
    'press',
  )
  await screen.findByRole('switch', { name: 'Push notifications', checked: false })
  await pressButton('Back')

  await server.deliverMail({ to: user.homeAddress, subject: 'Lunch' })

  await waitForMailRow('Lunch')
  expect(useDeviceState.getState().notifications).toEqual([])
})

it('sends a text for new mail once SMS alerts is on', async () => {
  const user = await launchSignedIn({ location: '/notifications' })
  await fireWhenShown(
    () => screen.queryByRole('switch', { name: 'SMS alerts', checked: false }),
    'press',
  )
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
