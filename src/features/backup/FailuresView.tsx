import CloudCheck from 'lucide-react-native/icons/cloud-check'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import { getUploadErrorMessage } from '@/features/uploads/upload-messages'

import type { ItemFailure } from './backup-job'
import { jobIcons } from './JobRow'

export interface FailuresViewProps {
  failures: ItemFailure[]
  onRetry: (failures: ItemFailure[]) => void
  onDiscard: (failure: ItemFailure) => void
  onBack: () => void
}

export function FailuresView({
  failures,
  onRetry,
  onDiscard,
  onBack,
}: FailuresViewProps): ReactElement {
  const { t } = useTranslation(['backup', 'common'])

  function renderFailure(failure: ItemFailure): ReactElement {
    const { kind, name, errorCode } = failure
    const isUnreadablePhoto = kind === 'photos' && errorCode === 'fileUnreadable'
    return (
      <ListRow
        leading={<IconTile color="textSecondary" icon={jobIcons[kind]} />}
        subtitle={isUnreadablePhoto ? t('failures.unreadable') : getUploadErrorMessage(errorCode)}
        subtitleColor="danger"
        title={name}
        trailing={
          <>
            {kind === 'messenger' && (
              <IconButton
                icon={X}
                label={t('common:removeItem', { name })}
                onPress={() => onDiscard(failure)}
              />
            )}
            <IconButton
              icon={RotateCw}
              label={t('failures.retryItem', { name })}
              onPress={() => onRetry([failure])}
            />
          </>
        }
      />
    )
  }

  return (
    <Screen
      footer={
        failures.length > 0 && (
          <Button label={t('failures.retryAll')} onPress={() => onRetry(failures)} />
        )
      }
      hasReadableWidth
      onBack={onBack}
      title={t('failures.title')}
    >
      <PagedList
        empty={
          <EmptyState
            action={{ label: t('common:done'), onPress: onBack }}
            color="accentDrive"
            icon={CloudCheck}
            message={t('failures.emptyMessage')}
            title={t('failures.emptyTitle')}
          />
        }
        getKey={({ id }) => id}
        items={failures}
        renderItem={renderFailure}
        state={{ status: 'ready' }}
      />
    </Screen>
  )
}
