import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { PendingState } from '@/components/ui/pending-state'
import { ErrorState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'

/** Stands in for data that is not there. If `state` is ready, the account has been removed. */
export function LoadStateCard({ state }: { state: ListState }): ReactElement {
  const { t } = useTranslation('accounts')
  return (
    <Card isFilling>
      {state.status === 'ready' ? (
        <ErrorState message={t('removedElsewhere')} />
      ) : (
        <PendingState
          onRetry={state.onRefresh}
          skeleton={{ leading: 'avatar' }}
          status={state.status}
        />
      )}
    </Card>
  )
}
