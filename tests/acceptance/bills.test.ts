import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { claimPerk, listBills, listPerks } from '@/api/generated'
import { createFormatters } from '@/lib/formatters'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { signInToConsole } from '../support/console'
import type { TestUser } from '../support/test-server'
import {
  launchSignedIn,
  restartApp,
  server,
  serverSettings,
  services,
  setNetwork,
} from './support/app'
import { pressButton, pressControl, waitUntilGone, waitUntilShown } from './support/screen'

serverSettings.DEV_SEED = 'true'

const { formatMoney, formatMonth } = createFormatters('en')
const dataPerk = '5 GB of extra data'
const carrierMessage = 'Can’t reach your carrier. Try again later.'

afterEach(() => server.callControl('/outages', {}))

function createCustomer() {
  return server.createUser({ isCarrierCustomer: true })
}

async function openBills(segment: 'Invoices' | 'Perks' | null = null, customer?: TestUser) {
  const user = await launchSignedIn({
    user: customer ?? (await createCustomer()),
    location: '/bills',
  })
  if (segment) await pressControl('tab', segment)
  return user
}

async function getServerBill({ client }: TestUser, index: number) {
  const bill = (await listBills({ client })).data.items[index]
  if (!bill) throw new Error(`the server has no bill at index ${index}`)
  return bill
}

async function getPerkId({ client }: TestUser, title: string) {
  return (await listPerks({ client })).data.items.find((perk) => perk.title === title)?.id ?? ''
}

async function waitForTotal(expectedCents: number) {
  await waitFor(() =>
    expect(screen.getByTestId('bill-total')).toHaveTextContent(formatMoney(expectedCents)),
  )
}

describe('acceptance check 12: Bills', () => {
  it('has no Bills tab for a user who is not a carrier customer', async () => {
    await launchSignedIn()

    await screen.findByRole('tab', { name: 'Drive' })
    expect(screen.queryByRole('tab', { name: 'Bills' })).toBeNull()
  })

  it('keeps a user who is not a carrier customer out of a link to Bills', async () => {
    await launchSignedIn()

    await act(async () => router.navigate('/bills'))

    await waitUntilShown('No mail yet')
    expect(screen.queryByText('Invoices')).toBeNull()
  })

  it('shows a carrier customer the newest bill under the Bills tab', async () => {
    const user = await launchSignedIn({ user: await createCustomer() })

    await pressControl('tab', 'Bills')

    await waitForTotal((await getServerBill(user, 0)).totalCents)
    expect(screen.getByText('−¥10.00')).toBeOnTheScreen()
  })
})

it('shows the bill of an earlier month', async () => {
  const bill = await getServerBill(await openBills(), 7)

  await pressButton(new RegExp(formatMonth(bill.month)))

  await screen.findByRole('heading', { name: formatMonth(bill.month) })
  await waitForTotal(bill.totalCents)
})

it('shows the cached bill with its date when the carrier fails', async () => {
  const user = await createCustomer()
  const bill = await getServerBill(user, 0)
  await server.callControl('/outages', { carrier: true })

  await openBills(null, user)

  await waitUntilShown(/^Can’t reach your carrier\. Last updated: Today, \d\d:\d\d$/)
  await waitForTotal(bill.totalCents)
})

it('shows the cached bill with its date after a restart offline', async () => {
  const bill = await getServerBill(await openBills(), 0)
  await waitForTotal(bill.totalCents)
  await setNetwork('offline')

  await restartApp('/bills')

  await waitUntilShown(/^You’re offline\. Last updated: Today, \d\d:\d\d$/)
  await waitForTotal(bill.totalCents)
})

it('loads the bills on a retry after the first fetch failed', async () => {
  const user = await createCustomer()
  await server.callControl('/outages', { carrier: true })
  await openBills(null, user)
  await waitUntilShown(carrierMessage)
  await server.callControl('/outages', {})

  await pressButton('Try again')

  await waitUntilShown('Monthly plan')
})

it('saves an invoice and opens it in the viewer', async () => {
  const user = await openBills()

  await pressButton('Download invoice')

  await screen.findByTestId('pdf-view')
  expect((await getServerBill(user, 0)).invoice?.pdfFileId).toEqual(expect.any(String))
})

it('shares an invoice as a PDF', async () => {
  const bill = await getServerBill(await openBills('Invoices'), 0)

  await pressButton(`Share the invoice for ${formatMonth(bill.month)}`)

  await waitFor(() =>
    expect(useDeviceState.getState().sharedItems).toMatchObject([
      { kind: 'file', mime: 'application/pdf' },
    ]),
  )
})

it('names the carrier when an invoice cannot be fetched', async () => {
  await openBills()
  await waitUntilShown('Monthly plan')
  await server.callControl('/outages', { carrier: true })

  await pressButton('Download invoice')

  await waitUntilShown(carrierMessage)
})

it('sends one claim for a double tap', async () => {
  const fetchSpy = jest.fn(services.network.fetch)
  services.network = { ...services.network, fetch: fetchSpy }
  await openBills('Perks')
  await waitUntilShown(dataPerk)
  const button = screen.getByRole('button', { name: `Claim ${dataPerk}` })

  fireEvent.press(button)
  fireEvent.press(button)

  await waitUntilShown('Claimed')
  const urls = fetchSpy.mock.calls.map(([request]) => (request as Request).url)
  expect(urls.filter((url) => url.endsWith('/claim'))).toHaveLength(1)
})

it('shows a claim that another device made', async () => {
  const user = await openBills('Perks')
  await waitUntilShown(dataPerk)

  await claimPerk({ client: user.client, path: { id: await getPerkId(user, dataPerk) } })

  await waitUntilShown('Claimed')
})

it('leaves a perk claimable when the carrier fails', async () => {
  await openBills('Perks')
  await server.callControl('/outages', { carrier: true })

  await pressButton(`Claim ${dataPerk}`)

  await waitUntilShown(carrierMessage)
  await waitUntilShown(() =>
    screen.queryByRole('button', { name: `Claim ${dataPerk}`, disabled: false }),
  )
})

it('removes a perk that expired while it was shown', async () => {
  const title = '100 minutes abroad'
  const user = await openBills('Perks')
  await waitUntilShown(title)
  await (await signInToConsole(server)).endPerk(await getPerkId(user, title))

  await pressButton(`Claim ${title}`)

  await waitUntilShown('This perk has expired.')
  await waitUntilGone(title)
})
