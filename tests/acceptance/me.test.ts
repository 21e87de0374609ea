import { screen, waitFor } from '@testing-library/react-native'

import { getMe } from '@/api/generated'
import { useLanguageStore } from '@/i18n/language-store'
import { useAppearanceStore } from '@/theme/appearance-store'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { closeApp, launchApp, launchSignedIn, server, setNetwork } from './support/app'
import { pressButton, pressTopButton, waitUntilShown } from './support/screen'

const SIGN_IN_NOTICE = 'New sign-in on Test device'

beforeEach(() => {
  useLanguageStore.setState({ language: 'system' })
  useAppearanceStore.setState({ appearance: 'system' })
})

describe('profile and settings', () => {
  it('copies the home address', async () => {
    const { homeAddress } = await launchSignedIn({ location: '/me' })

    await pressButton('Copy address')

    await waitFor(() => expect(useDeviceState.getState().clipboardText).toBe(homeAddress))
  })

  it('switches the language', async () => {
    await launchSignedIn({ location: '/me' })

    await pressButton(/Language/)
    await pressButton('简体中文')

    await waitUntilShown(() => screen.queryByRole('heading', { name: '我的' }))
  })

  it('switches the appearance', async () => {
    await launchSignedIn({ location: '/me' })

    await pressButton(/Appearance/)
    await pressButton('Dark')

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark/),
    )
  })

  it('signs out', async () => {
    await launchSignedIn({ location: '/me' })

    await pressButton('Sign out')
    await waitUntilShown('Sign out?')
    await pressTopButton('Sign out')

    await waitUntilShown(() => screen.queryByRole('button', { name: 'One-tap sign-in' }))
  })
})

describe('devices', () => {
  it('signs another device out', async () => {
    const otherDevice = await server.createUser()
    const user = await server.createUser({ phone: otherDevice.phone })
    await launchSignedIn({ user, location: '/devices' })

    await pressButton('Sign out Test device')
    await waitUntilShown('Sign out Test device?')
    await pressTopButton('Sign out')

    await waitUntilShown('You aren’t signed in anywhere else.')
    const { response } = await getMe({ client: otherDevice.client, throwOnError: false })
    expect(response.status).toBe(401)
  })

  it('announces a sign-in on another device, with a way to review it', async () => {
    const { phone } = await launchSignedIn()
    await waitUntilShown('No mail yet')

    await server.createUser({ phone })
    await waitUntilShown(SIGN_IN_NOTICE)
    await pressButton('Review')

    await waitUntilShown(() => screen.queryByRole('button', { name: 'Sign out Test device' }))
  })

  it('announces a sign-in that happened while it was offline', async () => {
    const { phone } = await launchSignedIn()
    await waitUntilShown('No mail yet')
    await setNetwork('offline')
    await server.createUser({ phone })

    await setNetwork('wifi')

    await waitUntilShown(SIGN_IN_NOTICE)
  })

  it('announces a sign-in that happened while the app was closed', async () => {
    const { phone } = await launchSignedIn({ location: '/devices' })
    await waitUntilShown('This device')
    await closeApp()
    await server.createUser({ phone })

    await launchApp()

    await waitUntilShown(SIGN_IN_NOTICE)
  })
})
