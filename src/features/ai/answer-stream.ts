import { createResponseError } from '@/api/api-error'
import { createFetch } from '@/api/client'
import type { AiChunk } from '@/api/generated'

/** Allows for a long mail, which the server condenses in several completions. */
const ANSWER_TIMEOUT_MS = 10 * 60_000

interface StreamOptions {
  fetch: typeof fetch
  signal: AbortSignal
  sseMaxRetryAttempts: number
  onSseError: (error: unknown) => void
}

/** Calls one of the SDK's AI operations with `options`. */
export type OpenStream = (options: StreamOptions) => Promise<{ stream: AsyncIterable<AiChunk> }>

/** The SDK's event-stream client discards the body of a refusal, which holds the problem's code. */
const fetchStream: typeof fetch = async (request) => {
  const response = await createFetch(ANSWER_TIMEOUT_MS)(request)
  if (!response.ok) throw createResponseError(response.status, await response.json())
  return response
}

/** Passes each piece of the answer to `onText`. Rejects unless the stream delivers a `done` chunk. */
export async function readAnswer(
  openStream: OpenStream,
  signal: AbortSignal,
  onText: (text: string) => void,
): Promise<{ isTruncated: boolean }> {
  let failure: unknown = new Error('the AI stream ended without a done chunk')
  const { stream } = await openStream({
    fetch: fetchStream,
    signal,
    // A reconnection would send the text again without a tap, and restart the answer.
    sseMaxRetryAttempts: 1,
    onSseError: (error) => (failure = error),
  })
  for await (const chunk of stream) {
    if (signal.aborted) break
    if (chunk.type === 'done') return { isTruncated: chunk.isTruncated ?? false }
    if (chunk.type === 'text') onText(chunk.text ?? '')
  }
  throw failure
}
