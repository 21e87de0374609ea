import type { Problem } from './generated'

/** A failed API call. `status` is 0 when no response arrived: `code` is `unreachable` or `timeout`. */
export class ApiError extends Error implements Problem {
  readonly status: number
  readonly title: string
  readonly code: string
  readonly detail: string
  readonly retryAfterSeconds?: number
  readonly attemptsLeft?: number

  constructor(readonly problem: Problem) {
    super(`${problem.code}: ${problem.detail}`)
    this.name = 'ApiError'
    this.status = problem.status
    this.title = problem.title
    this.code = problem.code
    this.detail = problem.detail
    this.retryAfterSeconds = problem.retryAfterSeconds
    this.attemptsLeft = problem.attemptsLeft
  }
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'status' in body
}

/** Converts an error response. A proxy in front of the server may answer with any `body`. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isProblem(body)) return new ApiError(body)
  return new ApiError({
    status,
    title: 'Unexpected response',
    code: status >= 500 ? 'unreachable' : 'unexpectedResponse',
    detail: `response with status ${status} is not a problem document`,
  })
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined
}

/** Reports whether the same request may succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false
  return [0, 401, 408, 429].includes(error.status) || error.status >= 500
}
