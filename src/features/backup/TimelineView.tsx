import Download from 'lucide-react-native/icons/download'
import Images from 'lucide-react-native/icons/images'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import type { DriveFile } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SelectionBar } from '@/components/ui/selection-bar'
import { SelectionMark } from '@/components/ui/selection-mark'
import { EmptyState } from '@/components/ui/states'
import type { ContentSource } from '@/device/file-storage'
import { FileThumbnail } from '@/features/drive/FileThumbnail'
import type { ListState } from '@/lib/list-state'

import { PhotoGrid } from './PhotoGrid'

export interface TimelineViewProps {
  files: DriveFile[]
  listState: ListState
  isSelecting: boolean
  selectedIds: ReadonlySet<string>
  getThumbnail: (file: DriveFile) => ContentSource | undefined
  onOpen: (file: DriveFile) => void
  onToggle: (file: DriveFile) => void
  onStartSelection: () => void
  onSelectAll: () => void
  onEndSelection: () => void
  onSave: () => void
  onDelete: () => void
  onBack: () => void
}

function Tile({
  file,
  isSelecting,
  ...props
}: TimelineViewProps & { file: DriveFile }): ReactElement {
  const isSelected = props.selectedIds.has(file.id)
  return (
    <Pressable
      aria-label={file.name}
      aria-selected={isSelecting ? isSelected : undefined}
      onLongPress={() => props.onToggle(file)}
      onPress={() => (isSelecting ? props.onToggle(file) : props.onOpen(file))}
      role="button"
      style={({ pressed }) => pressed && styles.pressed}
    >
      <FileThumbnail file={file} source={props.getThumbnail(file)} variant="tile" />
      {isSelecting && (
        <View style={styles.mark}>
          <SelectionMark isOverImage isSelected={isSelected} />
        </View>
      )}
    </Pressable>
  )
}

export function TimelineView(props: TimelineViewProps): ReactElement {
  const { files, isSelecting, selectedIds } = props
  const { t } = useTranslation(['backup', 'common'])
  const actions = [
    { icon: Download, label: t('timeline.save'), onPress: props.onSave },
    { icon: Trash, label: t('common:delete'), onPress: props.onDelete, isDestructive: true },
  ]
  const headerAction = isSelecting
    ? { label: t('common:selectAll'), onPress: props.onSelectAll }
    : { label: t('timeline.select'), onPress: props.onStartSelection }
  return (
    <Screen
      actions={files.length > 0 && <Button {...headerAction} size="small" variant="plain" />}
      backIcon={isSelecting ? 'close' : 'back'}
      footer={isSelecting && <SelectionBar actions={actions} disabled={selectedIds.size === 0} />}
      onBack={isSelecting ? props.onEndSelection : props.onBack}
      title={
        isSelecting ? t('common:selectedCount', { count: selectedIds.size }) : t('timeline.title')
      }
    >
      <PhotoGrid
        empty={
          <EmptyState
            action={{ label: t('timeline.emptyAction'), onPress: props.onBack }}
            color="accentDrive"
            icon={Images}
            message={t('timeline.emptyMessage')}
            title={t('timeline.emptyTitle')}
          />
        }
        getTime={({ capturedAt }) => capturedAt}
        items={files}
        renderTile={(file) => <Tile {...props} file={file} />}
        state={props.listState}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  mark: { position: 'absolute', right: 6, top: 6 },
})
