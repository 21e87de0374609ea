import { screen } from '@testing-library/react-native'

import { formatPhoneNumber } from '@/lib/phone-number'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { createPhoneNumber } from '../support/test-server'
import { launchApp, server, setNetwork } from './support/app'
import { pressButton, typeText, waitUntilShown } from './support/screen'

function getHomeAddress(phone: string) {
  return `${phone.replace('+86', '')}@dialpost.example`
}

async function submitPhone(text: string) {
  await typeText('Phone number', text)
  await pressButton('One-tap sign-in')
}

async function requestCode(phone: string) {
  await launchApp()
  await submitPhone(phone)
  await waitUntilShown('Enter the code')
  return server.getSignInCode(phone)
}

async function enterFiveWrongCodes(correctCode: string) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000'
  for (const expected of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await typeText('Sign-in code', wrongCode)
    await screen.findByText(`Wrong code. ${expected} left.`)
  }
  await typeText('Sign-in code', wrongCode)
}

it('check 1: a code opens an empty Inbox whose address is the number at the home domain', async () => {
  const phone = createPhoneNumber()

  await typeText('Sign-in code', await requestCode(phone))

  await waitUntilShown('No mail yet')
  expect(screen.getByText(getHomeAddress(phone))).toBeOnTheScreen()
})

it('check 2: five wrong codes lock sign-in and show the resend timer', async () => {
  await enterFiveWrongCodes(await requestCode(createPhoneNumber()))

  await waitUntilShown(/^Sign-in is locked/)
  expect(screen.getByLabelText('Sign-in code')).toBeDisabled()
  expect(screen.getByText(/^Send a new code in \d\d:\d\d$/)).toBeOnTheScreen()
})

it('signs in with one tap and no code when the carrier confirms the SIM', async () => {
  const simPhone = createPhoneNumber()
  useDeviceState.setState({ simPhone })
  await launchApp()

  await pressButton('One-tap sign-in')

  await waitUntilShown('No mail yet')
  expect(screen.getByText(getHomeAddress(simPhone))).toBeOnTheScreen()
  expect(await server.listTextMessages(simPhone)).toEqual([])
})

it('sends a code when the typed number is not the number of the SIM', async () => {
  useDeviceState.setState({ simPhone: createPhoneNumber() })

  const code = await requestCode(createPhoneNumber())

  expect(code).toMatch(/^\d{6}$/)
})

it('says what is expected when the number is invalid', async () => {
  await launchApp()

  await submitPhone('138 0013')

  const expected = 'Enter an 11-digit mobile number that starts with 1.'
  await waitUntilShown(expected)
})

it('keeps the typed number for a retry when the server is unreachable', async () => {
  const phone = createPhoneNumber()
  await launchApp()
  await setNetwork('offline')
  await submitPhone(phone)
  await waitUntilShown(/^Can’t reach Dialpost/)

  await setNetwork('wifi')
  await pressButton('Try again')

  await waitUntilShown(`+86 ${formatPhoneNumber(phone)}`)
})

it('accepts the first code after the user goes back and asks again', async () => {
  const code = await requestCode(createPhoneNumber())
  await pressButton('Back')
  await pressButton('One-tap sign-in')

  await typeText('Sign-in code', code)

  await waitUntilShown('No mail yet')
})

it('says that a code has expired after five minutes', async () => {
  const code = await requestCode(createPhoneNumber())
  await server.advanceClock(301)

  await typeText('Sign-in code', code)

  await waitUntilShown(/^This code has expired/)
})
