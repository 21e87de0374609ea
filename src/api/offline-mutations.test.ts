import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager, QueryObserver } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'

import { closeUserStorage, openUserStorage } from '@/storage/user-storage'

import { standInNetwork } from '../../dev/stand-ins/network'
import { configureApiClient } from './client'
import { enqueueMutation, startMutationQueue } from './offline-mutations'
import { listPendingMutations } from './pending-mutations'
import { invalidateTopic, queryClient } from './query-client'

const queryKey = [{ tags: ['sessions'] }]
const fetchMock = jest.fn()
const onRefused = jest.fn()
let stopQueue: () => void

function enqueueRevocation(id: string) {
  return enqueueMutation({
    operation: 'revokeSession',
    options: { path: { id } },
    topics: ['sessions'],
    updateCache: (client) => client.setQueryData(queryKey, 'optimistic'),
  })
}

async function drainQueue() {
  onlineManager.setOnline(true)
  await waitFor(() => expect(listPendingMutations()).toEqual([]), { timeout: 10_000 })
  return fetchMock.mock.calls.map(([request]) => request.url.split('/').at(-1))
}

function observeServerValue() {
  const options = {
    queryKey,
    queryFn: async () => 'server',
    initialData: 'server',
    staleTime: Infinity,
  }
  new QueryObserver(queryClient, options).subscribe(() => {})
}

beforeEach(async () => {
  fetchMock.mockReset().mockImplementation(async () => new Response(null, { status: 204 }))
  onRefused.mockReset()
  configureApiClient({
    apiUrl: 'https://api.dialpost.example',
    network: { ...standInNetwork, fetch: fetchMock },
    getToken: () => 'token',
    onSessionEnded: () => {},
  })
  await AsyncStorage.clear()
  await openUserStorage('user')
  onlineManager.setOnline(false)
  stopQueue = startMutationQueue(onRefused)
})

afterEach(() => {
  stopQueue()
  queryClient.clear()
})

it('sends the mutations made offline in order after a restart', async () => {
  const expected = [...'abcdefghijkl']
  for (const id of expected) await enqueueRevocation(id)
  closeUserStorage()
  await openUserStorage('user')

  const actual = await drainQueue()

  expect(actual).toEqual(expected)
})

it('repeats a mutation that got no response before it sends the next', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'))
  await enqueueRevocation('a')
  await enqueueRevocation('b')

  const actual = await drainQueue()

  expect(actual).toEqual(['a', 'a', 'b'])
})

it('keeps the optimistic update while its mutation is unsent', async () => {
  observeServerValue()
  fetchMock.mockReturnValue(new Promise(() => {}))
  onlineManager.setOnline(true)
  await enqueueRevocation('a')

  await invalidateTopic('all')

  expect(queryClient.getQueryData(queryKey)).toBe('optimistic')
})

describe('when the server refuses a mutation', () => {
  beforeEach(async () => {
    observeServerValue()
    const problem = { status: 404, code: 'notFound', title: '', detail: '' }
    fetchMock.mockResolvedValueOnce(Response.json(problem, { status: 404 }))
    await enqueueRevocation('a')
    await drainQueue()
  })

  it('reports the refusal', () => {
    expect(onRefused).toHaveBeenCalledWith(expect.objectContaining({ code: 'notFound' }))
  })

  it('rolls the optimistic update back', async () => {
    await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('server'))
  })
})
