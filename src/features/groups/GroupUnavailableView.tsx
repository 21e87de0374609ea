import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { PendingState } from '@/components/ui/pending-state'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'

export interface GroupUnavailableViewProps {
  /** `ready` means that the server no longer shows the group to this user. */
  state: ListState
  onBack: () => void
  onShowGroups: () => void
}

/** Replaces a group's screen while the group is loading, unreachable or gone. */
export function GroupUnavailableView({
  state,
  onBack,
  onShowGroups,
}: GroupUnavailableViewProps): ReactElement {
  const { t } = useTranslation('groups')
  return (
    <Screen onBack={onBack}>
      <Card isFilling>
        <PendingState onRetry={state.onRefresh} status={state.status} />
        {state.status === 'ready' && (
          <EmptyState
            action={{ label: t('missing.action'), onPress: onShowGroups }}
            icon={Users}
            message={t('missing.message')}
            title={t('missing.title')}
          />
        )}
      </Card>
    </Screen>
  )
}
