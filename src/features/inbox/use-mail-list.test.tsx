import { FlashList } from '@shopify/flash-list'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { MailSummary } from '@/api/generated'
import { client } from '@/api/generated/client.gen'
import { PagedList } from '@/components/ui/paged-list'
import { createSampleSummary } from '@/features/mail/sample-mails'

import { useMailList } from './use-mail-list'

const ROW_HEIGHT = 80
const sampleSummary = createSampleSummary({})

let newestNumber: number
let queryClient: QueryClient

/** Serves mails numbered from `newestNumber` down to 1, with the API's keyset pagination. */
async function serveMailPage(request: RequestInfo | URL) {
  const parameters = new URL((request as Request).url).searchParams
  const first = Number(parameters.get('cursor') ?? newestNumber)
  const length = Math.min(first, Number(parameters.get('limit')))
  const items = Array.from({ length }, (_, index) => ({
    ...sampleSummary,
    id: String(first - index),
  }))
  return Response.json({ items, nextCursor: first > length ? String(first - length) : undefined })
}

function MailList() {
  const { mails, state } = useMailList({ kind: 'allInboxes' })
  return (
    <PagedList
      empty={null}
      getKey={({ id }) => id}
      items={mails}
      renderItem={() => <View testID="row" />}
      state={state}
      testID="list"
    />
  )
}

function listLoadedNumbers() {
  return screen.UNSAFE_getByType(FlashList).props.data.map(({ id }: MailSummary) => Number(id))
}

function scrollToEnd() {
  const height = listLoadedNumbers().length * ROW_HEIGHT
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: height - 844 },
      contentSize: { width: 390, height },
      layoutMeasurement: { width: 390, height: 844 },
    },
  })
}

/** Keeps scrolling, as a finger does: FlashList ignores scroll events for 100 ms after a page swap. */
async function loadNextPage() {
  const lastNumber = listLoadedNumbers().at(-1)
  await waitFor(() => {
    if (listLoadedNumbers().at(-1) === lastNumber) scrollToEnd()
    expect(listLoadedNumbers().at(-1)).not.toBe(lastNumber)
  })
}

function wrapper({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }))
afterAll(() => jest.useRealTimers())

beforeEach(() => {
  newestNumber = 10_000
  client.setConfig({ baseUrl: 'https://api.dialpost.example', fetch: serveMailPage })
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
})

it('keeps mounted rows and cached pages bounded while scrolling 10,000 rows', async () => {
  render(<MailList />, { wrapper })
  await screen.findAllByTestId('row')
  const seenNumbers = new Set<number>()
  let maxLoadedCount = 0
  let maxMountedCount = 0

  while (!seenNumbers.has(1)) {
    await loadNextPage()
    listLoadedNumbers().forEach((number: number) => seenNumbers.add(number))
    maxLoadedCount = Math.max(maxLoadedCount, listLoadedNumbers().length)
    maxMountedCount = Math.max(maxMountedCount, screen.getAllByTestId('row').length)
  }

  expect(seenNumbers.size).toBe(10_000)
  expect(maxLoadedCount).toBe(300)
  expect(maxMountedCount).toBeLessThan(50)
})

it('leaves no gap when mail arrived while the first page was dropped', async () => {
  const { result } = renderHook(() => useMailList({ kind: 'allInboxes' }), { wrapper })
  const getNumbers = () => result.current.mails.map(({ id }) => Number(id))
  await waitFor(() => expect(getNumbers()).toHaveLength(50))
  for (let lastNumber = 9901; lastNumber > 9650; lastNumber -= 50) {
    act(() => result.current.state.onEndReached?.())
    await waitFor(() => expect(getNumbers().at(-1)).toBe(lastNumber))
  }
  newestNumber = 10_003

  act(() => result.current.state.onStartReached?.())

  const expected = Array.from({ length: 300 }, (_, index) => 10_003 - index)
  await waitFor(() => expect(getNumbers()).toEqual(expected))
})
