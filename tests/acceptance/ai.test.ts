import { screen, waitFor } from '@testing-library/react-native'

import { joinAiBeta } from '@/api/generated'

import { signInToConsole } from '../support/console'
import { launchSignedIn, server, serverSettings, services, setNetwork } from './support/app'
import { listServerMails, typeBody } from './support/composer'
import { launchWithMails, pressMailRow } from './support/mail'
import { pressButton, pressControl, typeText, waitUntilShown } from './support/screen'

serverSettings.DEV_SEED = 'true'

const unavailableMessage = 'AI unavailable, try later'
const reviewMail = {
  subject: 'Review',
  text: 'Hi. The review moves to Thursday. Send the figures first.',
}
const expectedSummary = 'The review moves to Thursday. Send the figures first.'

let operator: Awaited<ReturnType<typeof signInToConsole>>

beforeAll(async () => {
  operator = await signInToConsole(server)
})

afterEach(() => server.callControl('/outages', {}))

async function launchAsMember() {
  const user = await server.createUser()
  await joinAiBeta({ client: user.client })
  await operator.approveBeta(user)
  await server.deliverMail({ to: user.homeAddress, ...reviewMail })
  return launchSignedIn({ user: { ...user, user: { ...user.user, aiBeta: 'active' } } })
}

async function openReviewMail() {
  await pressMailRow('Review')
  await screen.findByRole('button', { name: 'Forward' })
}

async function typePrompt(prompt: string) {
  await pressButton('Write')
  await typeBody('My own words')
  await pressButton('AI write')
  await typeText('What should the mail say?', prompt)
}

/** Returns the editor's content as of its last replacement from outside. */
function getEditorHtml() {
  return waitFor(() => screen.getByLabelText('Message').props.defaultValue)
}

function recordAiRequests() {
  const bodies: unknown[] = []
  const { network } = services
  services.network = {
    ...network,
    fetch: async (input, init) => {
      const request = input as Request
      if (request.url.includes('/ai/')) bodies.push(await request.clone().json())
      return network.fetch(input, init)
    },
  }
  return bodies
}

describe('acceptance check 10: AI access', () => {
  it('hides the AI actions from a user outside the beta', async () => {
    await launchWithMails(reviewMail)

    await openReviewMail()

    expect(screen.queryAllByRole('button', { name: /^AI / })).toEqual([])
  })

  it('summarises in the open Reader once an operator approves the sign-up', async () => {
    const user = await launchWithMails(reviewMail)
    await pressControl('tab', 'Me')
    await pressButton('Join the AI tools beta')
    await waitUntilShown('Waiting')
    await pressControl('tab', 'Mail')
    await openReviewMail()
    expect(screen.queryByText('AI Summary')).toBeNull()

    await operator.approveBeta(user)
    await pressButton('AI Summary')

    await waitFor(() => expect(screen.getByTestId('ai-answer')).toHaveTextContent(expectedSummary))
  })
})

it('hides AI write from a user outside the beta', async () => {
  await launchSignedIn()

  await pressButton('Write')

  await screen.findByLabelText('Message')
  expect(screen.queryByRole('button', { name: 'AI write' })).toBeNull()
})

it('sends one request, with the prompt and the chosen tone, only after a tap', async () => {
  const requestBodies = recordAiRequests()
  await launchAsMember()
  await typePrompt(' Ask for a call ')
  await pressControl('radio', 'Formal')
  expect(requestBodies).toEqual([])

  await pressButton('Write with AI')

  await screen.findByRole('button', { name: 'Insert', disabled: false })
  expect(requestBodies).toEqual([{ prompt: 'Ask for a call', tone: 'formal' }])
})

it('inserts an answer as plain text only when the user accepts it', async () => {
  await launchAsMember()
  await typePrompt('Say <b>yes</b>')
  await pressButton('Write with AI')
  await screen.findByRole('button', { name: 'Insert', disabled: false })
  expect(await getEditorHtml()).not.toContain('yes')

  await pressButton('Insert')

  await waitFor(async () =>
    expect(await getEditorHtml()).toMatch(/My own words.*Say &lt;b&gt;yes&lt;\/b&gt;/s),
  )
})

it.each(['ai', 'aiMidStream'])('keeps the prompt and the body in an %s outage', async (outage) => {
  await launchAsMember()
  await typePrompt('Ask for a call')
  await server.callControl('/outages', { [outage]: true })

  await pressButton('Write with AI')

  await waitUntilShown(unavailableMessage)
  expect(screen.getByDisplayValue('Ask for a call')).toBeOnTheScreen()
  await server.callControl('/outages', {})
  await pressButton('Write with AI')
  await pressButton('Insert')
  await waitFor(async () => expect(await getEditorHtml()).toMatch(/My own words.*Ask for a call/s))
})

it('keeps the prompt when the panel is closed and reopened', async () => {
  await launchAsMember()
  await typePrompt('Ask for a call')

  await pressButton('Close AI write')
  await pressButton('AI write')

  await waitUntilShown(() => screen.queryByDisplayValue('Ask for a call'))
})

it('refuses a prompt over 2,000 characters', async () => {
  await launchAsMember()

  await typePrompt('a'.repeat(2001))

  await waitUntilShown('Shorten this to 2,000 characters or fewer.')
  expect(screen.getByRole('button', { name: 'Write with AI' })).toBeDisabled()
})

it('opens an accepted reply in the composer without sending it', async () => {
  const user = await launchAsMember()
  await openReviewMail()

  await pressButton('AI Reply')
  await pressButton('Use reply')

  expect(await getEditorHtml()).toContain('Thank you for your mail about “Review”.')
  expect(await listServerMails(user, 'sent')).toEqual([])
})

it('offers no fragment of a reply that failed in mid-stream', async () => {
  await launchAsMember()
  await openReviewMail()
  await server.callControl('/outages', { aiMidStream: true })

  await pressButton('AI Reply')

  await waitUntilShown(unavailableMessage)
  expect(screen.getByRole('button', { name: 'Use reply' })).toBeDisabled()
})

it('reports AI as unavailable while the phone is offline', async () => {
  await launchAsMember()
  await openReviewMail()
  await setNetwork('offline')

  await pressButton('AI Summary')

  await waitUntilShown(unavailableMessage)
})
