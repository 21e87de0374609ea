import type { Network } from '@/device/network'

import { ApiError, createResponseError } from './api-error'
import { client } from './generated/client.gen'

const REQUEST_TIMEOUT_MS = 15_000
const SESSION_ENDED_CLOSE_CODE = 4401

interface ApiSettings {
  apiUrl: string
  network: Network
  getToken: () => string | undefined
  onSessionEnded: () => void
}

let settings: ApiSettings | undefined

function getSettings(): ApiSettings {
  if (!settings) throw new Error('configureApiClient must run before any API call')
  return settings
}

/** Ignores the refusal of an earlier session's token, which can arrive after a new sign-in. */
function reportRefusedToken(token: string | undefined): void {
  const { getToken, onSessionEnded } = getSettings()
  if (token !== undefined && token === getToken()) onSessionEnded()
}

/** Pass as the `fetch` option of an SDK call that needs another timeout than the default 15 s. */
export function createFetch(timeoutMs: number | 'none'): typeof fetch {
  return async (input) => {
    const request = input as Request
    const timeoutSignals = timeoutMs === 'none' ? [] : [AbortSignal.timeout(timeoutMs)]
    const signal = AbortSignal.any([request.signal, ...timeoutSignals])
    try {
      return await getSettings().network.fetch(request, { signal })
    } catch (error) {
      if (request.signal.aborted) throw error
      const code = timeoutSignals[0]?.aborted ? 'timeout' : 'unreachable'
      throw new ApiError({ status: 0, title: 'No response', code, detail: String(error) })
    }
  }
}

client.interceptors.error.use((error, response: Response | undefined, request) => {
  if (!response) return error
  if (response.status === 401) {
    reportRefusedToken(request.headers.get('Authorization')?.replace('Bearer ', ''))
  }
  return createResponseError(response.status, error)
})

export function configureApiClient(nextSettings: ApiSettings): void {
  settings = nextSettings
  client.setConfig({
    baseUrl: settings.apiUrl,
    auth: settings.getToken,
    fetch: createFetch(REQUEST_TIMEOUT_MS),
  })
}

/** Returns what a native image view, player or download needs to load `apiPath`. */
export function getAuthorizedSource(apiPath: string): {
  uri: string
  headers: Record<string, string>
} {
  const { apiUrl, getToken } = getSettings()
  return { uri: apiUrl + apiPath, headers: { Authorization: `Bearer ${getToken() ?? ''}` } }
}

export function openAuthorizedWebSocket(apiPath: string): WebSocket {
  const { apiUrl, network, getToken } = getSettings()
  const token = getToken()
  const url = apiUrl.replace(/^http/, 'ws') + apiPath
  const socket = network.openWebSocket(url, ['dialpost', `bearer.${token ?? ''}`])
  socket.addEventListener('close', (event) => {
    if (event.code === SESSION_ENDED_CLOSE_CODE) reportRefusedToken(token)
  })
  return socket
}
