import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { SkeletonRows } from '@/components/ui/skeleton-rows'
import { ErrorState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'

/** Stands in for data that is not there. If `state` is ready, the account has been removed. */
export function LoadStateCard({ state }: { state: ListState }): ReactElement {
  const { t } = useTranslation('accounts')
  const isRemoved = state.status === 'ready'
  return (
    <Card isFilling>
      {state.status === 'loading' ? (
        <SkeletonRows leading="avatar" lineCount={2} />
      ) : (
        <ErrorState
          isOffline={state.status === 'offline'}
          message={isRemoved ? t('removedElsewhere') : undefined}
          onRetry={isRemoved ? undefined : () => void state.onRefresh?.()}
        />
      )}
    </Card>
  )
}
