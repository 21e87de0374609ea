import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import { isTransientError } from './api-error'
import { useIsOnline } from './connectivity'

type QueryOutcome = Pick<
  UseQueryResult<unknown, unknown>,
  'data' | 'failureReason' | 'isPlaceholderData'
>

/**
 * Reports whether the phone is offline or the server has failed to answer `query`. A failure holds
 * until an answer arrives, also across retries and a change of the query's key.
 */
export function useIsUnreachable({
  data,
  failureReason,
  isPlaceholderData,
}: QueryOutcome): boolean {
  const isOnline = useIsOnline()
  const [hadFailed, setHadFailed] = useState(false)
  const hasAnswer = data !== undefined && !isPlaceholderData
  const hasFailed = !hasAnswer && (hadFailed || isTransientError(failureReason))
  if (hasFailed !== hadFailed) setHadFailed(hasFailed)
  return !isOnline || hasFailed
}
