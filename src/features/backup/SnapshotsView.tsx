import BookUser from 'lucide-react-native/icons/book-user'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DriveFile } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'

export interface SnapshotsViewProps {
  files: DriveFile[]
  listState: ListState
  restoringId?: string
  onRestore: (file: DriveFile) => void
  onBack: () => void
}

export function SnapshotsView({ files, restoringId, ...props }: SnapshotsViewProps): ReactElement {
  const { t } = useTranslation('backup')
  const { formatDateTime, formatSize } = useFormatters()

  function renderSnapshot(file: DriveFile, index: number): ReactElement {
    const time = formatDateTime(file.capturedAt)
    const size = formatSize(file.sizeBytes)
    return (
      <ListRow
        leading={<IconTile color={index === 0 ? 'accentDrive' : 'textSecondary'} icon={BookUser} />}
        subtitle={index === 0 ? `${t('snapshots.latest')} · ${size}` : size}
        title={time}
        trailing={
          <Button
            accessibilityLabel={t('snapshots.restoreFrom', { time })}
            disabled={restoringId !== undefined && restoringId !== file.id}
            isLoading={restoringId === file.id}
            label={t('snapshots.restore')}
            onPress={() => props.onRestore(file)}
            size="small"
            variant="secondary"
          />
        }
      />
    )
  }

  return (
    <Screen hasReadableWidth onBack={props.onBack} title={t('snapshots.title')}>
      {files.length > 0 && <Banner message={t('snapshots.explanation')} tone="info" />}
      <PagedList
        empty={
          <EmptyState
            action={{ label: t('timeline.emptyAction'), onPress: props.onBack }}
            color="accentDrive"
            icon={BookUser}
            message={t('snapshots.emptyMessage')}
            title={t('snapshots.emptyTitle')}
          />
        }
        getKey={({ id }) => id}
        items={files}
        renderItem={renderSnapshot}
        skeleton={{ leading: 'tile', lineCount: 2 }}
        state={props.listState}
      />
    </Screen>
  )
}
