import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { PendingState } from '@/components/ui/pending-state'
import { Screen } from '@/components/ui/screen'
import { ErrorState } from '@/components/ui/states'

export interface ComposerLoadingViewProps {
  status: 'loading' | 'offline' | 'error' | 'missing'
  onRetry: () => void
  onClose: () => void
}

/** Shown until the draft or the original mail is available. */
export function ComposerLoadingView({
  status,
  onRetry,
  onClose,
}: ComposerLoadingViewProps): ReactElement {
  const { t } = useTranslation('composer')
  return (
    <Screen backIcon="close" onBack={onClose}>
      <Card isFilling>
        {status === 'missing' ? (
          <ErrorState message={t('missing')} />
        ) : (
          <PendingState
            onRetry={onRetry}
            skeleton={{ leading: 'none', lineCount: 1 }}
            status={status}
          />
        )}
      </Card>
    </Screen>
  )
}
