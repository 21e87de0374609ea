import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClient } from '@tanstack/react-query'

import { closeUserStorage, openUserStorage } from '@/storage/user-storage'

import { MAX_QUERY_COUNT, startQueryPersistence } from './query-persistence'

async function runApp(changeCache: (queryClient: QueryClient) => void = () => {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  await openUserStorage('user')
  const stopPersistence = startQueryPersistence(queryClient)
  changeCache(queryClient)
  stopPersistence()
  closeUserStorage()
  return queryClient
}

beforeEach(() => AsyncStorage.clear())

it('restores a query after a restart', async () => {
  await runApp((queryClient) => queryClient.setQueryData(['mail'], { subject: '你好' }))

  const restarted = await runApp()

  expect(restarted.getQueryData(['mail'])).toEqual({ subject: '你好' })
})

it('stores only the first two pages of a list', async () => {
  const list = { pages: [1, 2, 3], pageParams: [{}, 'b', 'c'] }
  await runApp((queryClient) => queryClient.setQueryData(['list'], list))

  const restarted = await runApp()

  expect(restarted.getQueryData(['list'])).toEqual({ pages: [1, 2], pageParams: [{}, 'b'] })
})

it.each([
  ['the vault', [{ tags: ['vault'] }]],
  ['a search', [{ query: { q: 'salary' } }]],
])('stores nothing of %s', async (_name, queryKey) => {
  await runApp((queryClient) => queryClient.setQueryData(queryKey, 'secret'))

  const restarted = await runApp()

  expect(restarted.getQueryData(queryKey)).toBeUndefined()
})

it('evicts the oldest query beyond the count limit', async () => {
  await runApp((queryClient) => {
    for (let index = 0; index <= MAX_QUERY_COUNT; index += 1) {
      queryClient.setQueryData([index], 'data', { updatedAt: index + 1 })
    }
  })

  const restarted = await runApp()

  expect([restarted.getQueryData([0]), restarted.getQueryData([1])]).toEqual([undefined, 'data'])
})

it('evicts queries beyond the size limit', async () => {
  await runApp((queryClient) => {
    for (let index = 0; index < 10; index += 1) {
      queryClient.setQueryData([index], 'x'.repeat(500_000))
    }
  })

  const restarted = await runApp()

  expect(restarted.getQueryCache().getAll()).toHaveLength(7)
})
