import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'

import { act, configure, renderHook, waitFor } from '@testing-library/react-native'

import { configureApiClient } from '@/api/client'
import { type AiChunk, summariseMailWithAi } from '@/api/generated'

import { standInNetwork } from '../../../dev/stand-ins/network'
import { useAiAnswer } from './use-ai-answer'

const server = createServer()

configure({ asyncUtilTimeout: 10_000 })

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  configureApiClient({
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    network: standInNetwork,
    getToken: () => 'token',
    onSessionEnded: jest.fn(),
  })
})

afterAll(() => {
  server.closeAllConnections()
  server.close()
})

function formatEvent(chunk: AiChunk) {
  return `data: ${JSON.stringify(chunk)}\n\n`
}

/** Starts a request, and returns the hook with the response that the test writes. */
async function startRequest() {
  const hook = renderHook(() =>
    useAiAnswer((options) => summariseMailWithAi({ ...options, body: { mailId: 'mail' } })),
  )
  const received = once(server, 'request')
  act(() => hook.result.current.onGenerate())
  const response: ServerResponse = (await received)[1]
  const waitForAnswer = (expected: object) =>
    waitFor(() => expect(hook.result.current.answer).toEqual(expected))
  return { ...hook, response, waitForAnswer }
}

async function startStream() {
  const request = await startRequest()
  request.response.write(formatEvent({ type: 'text', text: '周四' }))
  await request.waitForAnswer({ status: 'streaming', text: '周四' })
  return request
}

it('appends each piece as it arrives', async () => {
  const { response, waitForAnswer } = await startStream()

  response.write(formatEvent({ type: 'text', text: '开会' }))

  await waitForAnswer({ status: 'streaming', text: '周四开会' })
})

it.each([
  [false, 'complete'],
  [true, 'truncated'],
])('marks an answer with isTruncated %s as %s', async (isTruncated, status) => {
  const { response, waitForAnswer } = await startStream()

  response.end(formatEvent({ type: 'done', isTruncated }))

  await waitForAnswer({ status, text: '周四' })
})

it.each<[string, (response: ServerResponse) => void]>([
  ['ends with an error chunk', (response) => response.end(formatEvent({ type: 'error' }))],
  ['ends without a done chunk', (response) => response.end()],
  ['loses its connection', (response) => response.destroy()],
])('fails and discards the text when the stream %s', async (_description, breakStream) => {
  const { response, waitForAnswer } = await startStream()

  breakStream(response)

  await waitForAnswer({ status: 'failed' })
})

it('reports the code of a refusal', async () => {
  const { response, waitForAnswer } = await startRequest()

  response.writeHead(429).end(JSON.stringify({ status: 429, code: 'aiRateLimited' }))

  await waitForAnswer({ status: 'failed', errorCode: 'aiRateLimited' })
})

it('closes the connection and keeps the text on stop', async () => {
  const { result, response } = await startStream()

  act(() => result.current.onStop())

  await once(response, 'close')
  expect(result.current.answer).toEqual({ status: 'stopped', text: '周四' })
})

it('closes the connection on unmount', async () => {
  const { unmount, response } = await startStream()

  unmount()

  await waitFor(() => expect(response.destroyed).toBe(true))
})
