import { focusManager, QueryObserver } from '@tanstack/react-query'

import { standInNetwork } from '../../dev/stand-ins/network'
import { configureApiClient } from './client'
import { useNetworkStore } from './connectivity'
import type { EventTopic } from './generated'
import { invalidateUnlessEventArrives, startLiveEvents } from './live-events'
import { queryClient } from './query-client'

const fetchMails = jest.fn(async () => 'fetched')
let socket: WebSocket
let stopLiveEvents: () => void
let unmountQuery: () => void

function openWebSocket() {
  socket = { addEventListener: () => {}, close: () => {} } as unknown as WebSocket
  return socket
}

async function receiveEvent(topic: EventTopic) {
  socket.onmessage?.({ data: JSON.stringify({ topic }) } as MessageEvent)
  await jest.advanceTimersByTimeAsync(5000)
}

beforeEach(() => {
  jest.useFakeTimers()
  fetchMails.mockClear()
  configureApiClient({
    apiUrl: 'https://api.dialpost.example',
    network: { ...standInNetwork, openWebSocket },
    getToken: () => 'token',
    onSessionEnded: () => {},
  })
  useNetworkStore.setState({ type: 'wifi' })
  queryClient.mount()
  stopLiveEvents = startLiveEvents()
  unmountQuery = new QueryObserver(queryClient, {
    queryKey: [{ tags: ['mails'] }],
    queryFn: fetchMails,
    initialData: 'cached',
    staleTime: 0,
  }).subscribe(() => {})
})

afterEach(() => {
  unmountQuery()
  stopLiveEvents()
  queryClient.unmount()
  queryClient.clear()
  jest.useRealTimers()
})

describe('at a cold start', () => {
  it('refetches a cached query once', async () => {
    await jest.advanceTimersByTimeAsync(100)

    await receiveEvent('all')

    expect(fetchMails).toHaveBeenCalledTimes(1)
  })

  it('refetches a cached query when the socket stays silent', async () => {
    await jest.advanceTimersByTimeAsync(2000)

    expect(fetchMails).toHaveBeenCalledTimes(1)
  })
})

describe('once connected', () => {
  beforeEach(async () => {
    await receiveEvent('all')
    fetchMails.mockClear()
  })

  it('refetches once when the app returns to the foreground', async () => {
    focusManager.setFocused(false)
    focusManager.setFocused(true)
    await jest.advanceTimersByTimeAsync(100)

    await receiveEvent('all')

    expect(fetchMails).toHaveBeenCalledTimes(1)
  })

  it('refetches once when the event of a change follows its response', async () => {
    invalidateUnlessEventArrives('mails')
    await jest.advanceTimersByTimeAsync(50)

    await receiveEvent('mails')

    expect(fetchMails).toHaveBeenCalledTimes(1)
  })

  it('refetches after a change when only another topic has an event', async () => {
    invalidateUnlessEventArrives('mails')

    await receiveEvent('notes')

    expect(fetchMails).toHaveBeenCalledTimes(1)
  })
})
