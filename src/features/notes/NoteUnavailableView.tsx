import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { SkeletonRows } from '@/components/ui/skeleton-rows'
import { EmptyState, ErrorState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'

interface NoteUnavailableViewProps {
  state: ListState
  isDeleted: boolean
  onBack?: () => void
}

function Content({ state, isDeleted }: NoteUnavailableViewProps): ReactElement {
  const { t } = useTranslation('notes')
  if (isDeleted) return <EmptyState icon={Trash2} title={t('deletedElsewhere')} />
  if (state.status === 'loading') return <SkeletonRows leading="none" lineCount={3} rowCount={4} />
  return (
    <ErrorState isOffline={state.status === 'offline'} onRetry={() => void state.onRefresh?.()} />
  )
}

export function NoteUnavailableView(props: NoteUnavailableViewProps): ReactElement {
  return (
    <Screen onBack={props.onBack}>
      <Card isFilling>
        <Content {...props} />
      </Card>
    </Screen>
  )
}
