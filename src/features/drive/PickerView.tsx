import FolderOpen from 'lucide-react-native/icons/folder-open'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { DriveFile } from '@/api/generated'
import type { Action } from '@/components/ui/action'
import { Button } from '@/components/ui/button'
import { PagedList } from '@/components/ui/paged-list'
import { Sheet } from '@/components/ui/sheet'
import { EmptyState } from '@/components/ui/states'
import type { ContentSource } from '@/device/file-storage'
import type { ListState } from '@/lib/list-state'
import { spacing } from '@/theme/tokens'

import { Breadcrumbs } from './Breadcrumbs'
import type { Breadcrumb } from './drive-model'
import { FileRow } from './FileItem'

export interface PickerViewProps {
  title: string
  emptyTitle: string
  files: DriveFile[]
  listState: ListState
  breadcrumbs: Breadcrumb[]
  selectedIds?: ReadonlySet<string>
  confirmAction: Action & { disabled: boolean }
  secondaryAction?: Action
  getThumbnail: (file: DriveFile) => ContentSource | undefined
  onPress: (file: DriveFile) => void
  onOpenBreadcrumb: (index: number) => void
  onClose: () => void
}

/** A sheet that browses folders, to choose a destination or files. */
export function PickerView(props: PickerViewProps): ReactElement {
  const { breadcrumbs, secondaryAction, selectedIds } = props
  return (
    <Sheet isOpen isScrollable={false} onClose={props.onClose} title={props.title}>
      <Breadcrumbs breadcrumbs={breadcrumbs} onOpen={props.onOpenBreadcrumb} />
      <View style={styles.list}>
        <PagedList
          empty={<EmptyState icon={FolderOpen} title={props.emptyTitle} />}
          getKey={({ id }) => id}
          items={props.files}
          key={breadcrumbs.at(-1)?.folderId}
          renderItem={(file) => (
            <FileRow
              file={file}
              isSelected={file.isFolder ? undefined : selectedIds?.has(file.id)}
              onPress={() => props.onPress(file)}
              thumbnail={props.getThumbnail(file)}
            />
          )}
          state={props.listState}
        />
      </View>
      <View style={styles.footer}>
        {secondaryAction && (
          <Button {...secondaryAction} style={styles.button} variant="secondary" />
        )}
        <Button {...props.confirmAction} style={styles.button} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  button: { flex: 1 },
})
