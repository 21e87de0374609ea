import { standInNetwork } from '../../dev/stand-ins/network'
import { configureApiClient, createFetch } from './client'
import { getErrorMessage } from './error-message'
import { getMe } from './generated'

const fetchMock = jest.fn()
const onSessionEnded = jest.fn()
let token: string

function createProblemResponse(status: number, code: string) {
  return Response.json({ status, code, title: '', detail: '' }, { status })
}

function waitForAbort(_request: Request, { signal }: { signal: AbortSignal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
}

beforeEach(() => {
  jest.resetAllMocks()
  token = 'first-token'
  configureApiClient({
    apiUrl: 'https://api.dialpost.example',
    network: { ...standInNetwork, fetch: fetchMock },
    getToken: () => token,
    onSessionEnded,
  })
})

it('sends the bearer token', async () => {
  fetchMock.mockResolvedValue(Response.json({}))

  await getMe()

  expect(fetchMock.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer first-token')
})

it('reports a request that outlasts its timeout', async () => {
  fetchMock.mockImplementation(waitForAbort)

  await expect(getMe({ fetch: createFetch(1) })).rejects.toMatchObject({ code: 'timeout' })
})

it('reports the error page of a proxy as an unreachable server', async () => {
  fetchMock.mockResolvedValue(new Response('<h1>Bad Gateway</h1>', { status: 502 }))

  await expect(getMe()).rejects.toMatchObject({ status: 502, code: 'unreachable' })
})

it('ends the session when the server refuses its token', async () => {
  fetchMock.mockResolvedValue(createProblemResponse(401, 'unauthenticated'))

  await getMe({ throwOnError: false })

  expect(onSessionEnded).toHaveBeenCalledTimes(1)
})

it('keeps a new session when the server refuses the previous token', async () => {
  fetchMock.mockImplementation(async () => {
    token = 'second-token'
    return createProblemResponse(401, 'unauthenticated')
  })

  await getMe({ throwOnError: false })

  expect(onSessionEnded).not.toHaveBeenCalled()
})

it.each([
  ['smsUnavailable', 'We couldn’t text you a code just now.'],
  ['codeFromNewerServer', 'Something went wrong. Please try again.'],
])('has words for the code %s', async (code, expected) => {
  fetchMock.mockResolvedValue(createProblemResponse(503, code))

  const actual = await getMe().catch(getErrorMessage)

  expect(actual).toBe(expected)
})
