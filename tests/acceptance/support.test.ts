import { screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { getSupportUnreadCount, listSupportMessages } from '@/api/generated'

import { setNextPickedFiles } from '../../dev/stand-ins/file-pickers'
import { signInToConsole } from '../support/console'
import type { TestUser } from '../support/test-server'
import { launchSignedIn, restartApp, server, serverSettings, setNetwork } from './support/app'
import { pressButton, typeText, waitUntilShown } from './support/screen'

serverSettings.DEV_SEED = 'true'

let operator: Awaited<ReturnType<typeof signInToConsole>>

beforeAll(async () => {
  operator = await signInToConsole(server)
})

async function sendMessage(text: string) {
  await typeText('Message', text)
  await pressButton('Send')
}

async function listStoredTexts({ client }: TestUser) {
  const { data } = await listSupportMessages({ client })
  return data.items.map(({ text }) => text)
}

async function openFeedback() {
  await launchSignedIn()
  router.push('/about')
  await pressButton('Feedback')
}

it('follows the AI beta from sign-up to approval', async () => {
  const user = await launchSignedIn({ location: '/me' })
  await pressButton('Join the AI tools beta')
  await waitUntilShown('Waiting')

  await operator.approveBeta(user)

  await waitUntilShown('Find them when you read or write mail')
})

describe('chat', () => {
  it('sends messages in order', async () => {
    const user = await launchSignedIn({ location: '/support' })

    await sendMessage('First')
    await sendMessage(' Second ')

    await waitFor(async () => expect(await listStoredTexts(user)).toEqual(['Second', 'First']))
  })

  it('shows an unread badge until the answer is opened', async () => {
    const user = await launchSignedIn({ location: '/me' })
    await operator.answerChat(user, 'How can I help?')

    await pressButton('Customer service, 1 unread')

    await waitUntilShown('How can I help?')
    await waitFor(async () =>
      expect((await getSupportUnreadCount({ client: user.client })).data.unreadCount).toBe(0),
    )
  })

  it('retries a failed message after a restart', async () => {
    const user = await launchSignedIn({ location: '/support' })
    await waitUntilShown('How can we help?')
    await setNetwork('offline')
    await sendMessage('Is anyone there?')
    await waitUntilShown(/Not sent/)
    await restartApp('/support')
    await setNetwork('wifi')

    await pressButton('Try again')

    await waitFor(async () => expect(await listStoredTexts(user)).toEqual(['Is anyone there?']))
  })

  it('keeps unsent text across a restart', async () => {
    await launchSignedIn({ location: '/support' })
    await typeText('Message', 'Half a thought')

    await restartApp('/support')

    await waitUntilShown(() => screen.queryByDisplayValue('Half a thought'))
  })
})

it('searches and opens help articles offline', async () => {
  await launchSignedIn({ location: '/help' })
  await setNetwork('offline')

  await typeText('Search help', 'forgot my PIN')
  await pressButton(/The vault and its PIN/)

  await waitUntilShown(/the vault locks for 15 minutes/)
})

describe('feedback', () => {
  it('reaches the console with its screenshot', async () => {
    await openFeedback()
    setNextPickedFiles([{ name: 'screen.png', mime: 'image/png', content: new Uint8Array(64) }])
    await pressButton(/Add a screenshot/)
    await waitUntilShown('screen.png')
    await typeText('Your feedback', 'The icon is cut off')

    await pressButton('Send feedback')

    await waitUntilShown('Thank you. We read every message.')
    const rows = (await operator.getFeedbackHtml()).split('</li>')
    expect(rows.find((row) => row.includes('The icon is cut off'))).toContain('alt="Screenshot"')
  })

  it('refuses blank text', async () => {
    await openFeedback()
    await typeText('Your feedback', '  ')

    await pressButton('Send feedback')

    await waitUntilShown('Write a few words first.')
  })

  it('keeps the text when sending fails', async () => {
    await openFeedback()
    await typeText('Your feedback', 'Search is slow')
    await setNetwork('offline')

    await pressButton('Send feedback')

    await waitUntilShown('Can’t reach Dialpost. Check your connection.')
    expect(screen.getByDisplayValue('Search is slow')).toBeOnTheScreen()
  })
})
