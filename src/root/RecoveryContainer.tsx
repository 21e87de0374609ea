import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

import { AppFrame } from '@/components/common/app-frame'

import { RecoveryView } from './RecoveryView'

/** Replaces the root layout when a route throws, so it supplies its own frame. */
export function RecoveryContainer({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppFrame>
      <RecoveryView kind="recovery" onContinue={() => void retry()} />
    </AppFrame>
  )
}
