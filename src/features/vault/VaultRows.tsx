import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FileIcon } from '@/components/ui/file-icon'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import type { ImportRow, ReadableEntry, VaultEntry } from './vault-model'

export interface VaultRowHandlers {
  onOpen: (entry: ReadableEntry) => void
  onShowFileMenu: (entry: VaultEntry) => void
  onRetryImport: (id: string) => void
  onCancelImport: (id: string) => void
}

const iconProps = { color: 'textSecondary', size: 18 } as const

export function EntryRow({
  entry,
  onOpen,
  onShowFileMenu,
}: VaultRowHandlers & { entry: VaultEntry }): ReactElement {
  const { t } = useTranslation(['vault', 'drive'])
  const { formatDay, formatSize } = useFormatters()
  const name = entry.kind === 'readable' ? entry.metadata.name : t('unreadableFile')
  const showMenu = (): void => onShowFileMenu(entry)
  const menuButton = (
    <View style={styles.buttons}>
      <IconButton
        {...iconProps}
        icon={Ellipsis}
        label={t('drive:moreFor', { name })}
        onPress={showMenu}
      />
    </View>
  )
  if (entry.kind === 'unreadable') {
    const icon = <IconTile color="danger" icon={CircleAlert} />
    return <ListRow leading={icon} subtitle={entry.message} title={name} trailing={menuButton} />
  }
  return (
    <ListRow
      leading={<FileIcon mime={entry.metadata.mime} name={name} />}
      onLongPress={showMenu}
      onPress={() => onOpen(entry)}
      subtitle={`${formatSize(entry.metadata.sizeBytes)} · ${formatDay(entry.file.createdAt)}`}
      title={name}
      trailing={menuButton}
    />
  )
}

export function ImportProgressRow({
  row: { id, metadata, status },
  onRetryImport,
  onCancelImport,
}: VaultRowHandlers & { row: ImportRow }): ReactElement {
  const { t } = useTranslation(['vault', 'uploads'])
  const { name, mime } = metadata
  const subtitle = status.stage === 'failed' ? status.message : t(`stages.${status.stage}`)
  return (
    <View>
      <ListRow
        leading={<FileIcon mime={mime} name={name} />}
        subtitle={subtitle}
        subtitleColor={status.stage === 'failed' ? 'danger' : 'textTertiary'}
        title={name}
        trailing={
          <View style={styles.buttons}>
            {status.stage === 'failed' && status.canRetry && (
              <IconButton
                {...iconProps}
                icon={RotateCw}
                label={t('uploads:retryFile', { name })}
                onPress={() => onRetryImport(id)}
              />
            )}
            {status.stage !== 'verifying' && (
              <IconButton
                {...iconProps}
                icon={X}
                label={t('uploads:removeFile', { name })}
                onPress={() => onCancelImport(id)}
              />
            )}
          </View>
        }
      />
      {'fraction' in status && (
        <View style={styles.progress}>
          <ProgressBar height={4} label={subtitle} value={status.fraction} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
  progress: { paddingBottom: spacing.md, paddingLeft: 68, paddingRight: spacing.lg },
})
