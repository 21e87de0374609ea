import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { DriveFile } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import { countDaysUntilPurge, getFileLabel } from './drive-model'
import { FileThumbnail } from './FileThumbnail'

export interface TrashViewProps {
  files: DriveFile[]
  listState: ListState
  isEmptying: boolean
  onBack: () => void
  onRestore: (file: DriveFile) => void
  onShowFileMenu: (file: DriveFile) => void
  onEmptyTrash: () => void
}

function TrashRow({
  file,
  onRestore,
  onShowFileMenu,
}: TrashViewProps & { file: DriveFile }): ReactElement {
  const { t } = useTranslation('drive')
  const { formatSize } = useFormatters()
  const name = getFileLabel(file, t)
  const daysLeft = t('trash.daysLeft', {
    count: countDaysUntilPurge(file.deletedAt ?? file.createdAt),
  })
  return (
    <ListRow
      leading={<FileThumbnail file={file} variant="row" />}
      onPress={() => onShowFileMenu(file)}
      subtitle={file.isFolder ? daysLeft : `${formatSize(file.sizeBytes)} · ${daysLeft}`}
      title={name}
      trailing={
        <IconButton
          color="textSecondary"
          icon={RotateCcw}
          label={t('trash.restoreFile', { name })}
          onPress={() => onRestore(file)}
          size={18}
        />
      }
    />
  )
}

export function TrashView(props: TrashViewProps): ReactElement {
  const { t } = useTranslation('drive')
  const hasFiles = props.files.length > 0
  return (
    <Screen
      actions={
        hasFiles && (
          <Button
            color="danger"
            isLoading={props.isEmptying}
            label={t('trash.emptyAction')}
            onPress={props.onEmptyTrash}
            size="small"
            variant="plain"
          />
        )
      }
      hasReadableWidth
      onBack={props.onBack}
      title={t('trash.title')}
    >
      <PagedList
        empty={
          <EmptyState
            icon={Trash}
            message={t('trash.emptyMessage')}
            title={t('trash.emptyTitle')}
          />
        }
        getKey={({ id }) => id}
        header={
          hasFiles && (
            <Text color="textTertiary" style={styles.notice} variant="caption">
              {t('trash.notice')}
            </Text>
          )
        }
        items={props.files}
        renderItem={(file) => <TrashRow {...props} file={file} />}
        state={props.listState}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
