import type { ReactElement } from 'react'

import type { ListState } from '@/lib/list-state'

import { SkeletonRows, type SkeletonRowsProps } from './skeleton-rows'
import { ErrorState } from './states'

interface PendingStateProps {
  status: ListState['status']
  skeleton?: SkeletonRowsProps
  errorMessage?: string
  onRetry?: () => unknown
}

/** Replaces data that has not arrived: a skeleton while it loads, and then the cause of a failure. */
export function PendingState({
  status,
  skeleton,
  errorMessage,
  onRetry,
}: PendingStateProps): ReactElement | null {
  if (status === 'ready') return null
  if (status === 'loading') return <SkeletonRows {...skeleton} />
  return <ErrorState isOffline={status === 'offline'} message={errorMessage} onRetry={onRetry} />
}
