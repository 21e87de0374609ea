import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import List from 'lucide-react-native/icons/list'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { DriveFile } from '@/api/generated'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { PagedList } from '@/components/ui/paged-list'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Separator } from '@/components/ui/separator'
import { Text } from '@/components/ui/text'
import type { ContentSource } from '@/device/file-storage'
import type { ListState } from '@/lib/list-state'
import { minTouchSize, spacing } from '@/theme/tokens'

import { Breadcrumbs } from './Breadcrumbs'
import type { Breadcrumb, FileLayout, Sorting } from './drive-model'
import { FileRow, FileTile } from './FileItem'

const GRID_COLUMN_COUNT = 3

export interface FileListProps {
  files: DriveFile[]
  listState: ListState
  breadcrumbs: Breadcrumb[]
  layout: FileLayout
  sorting: Sorting
  /** The text whose matches are listed; empty while the folder itself is shown. */
  query: string
  selectedIds: ReadonlySet<string>
  openFileId?: string
  getThumbnail: (file: DriveFile) => ContentSource | undefined
  onOpen: (file: DriveFile) => void
  onToggle: (file: DriveFile) => void
  onShowFileMenu: (file: DriveFile) => void
  onOpenBreadcrumb: (index: number) => void
  onShowSortMenu: () => void
  onLayoutChange: (layout: FileLayout) => void
}

function SortBar({ layout, sorting, onShowSortMenu, onLayoutChange }: FileListProps): ReactElement {
  const { t } = useTranslation('drive')
  const isGrid = layout === 'grid'
  return (
    <View style={styles.sortBar}>
      <PressableScale
        aria-label={`${t('sort.title')}: ${t(`sort.options.${sorting.sort}.${sorting.order}`)}`}
        onPress={onShowSortMenu}
        style={styles.sortButton}
      >
        <Text color="textSecondary" variant="caption" weight="medium">
          {t(`sort.fields.${sorting.sort}`)}
        </Text>
        <Icon
          color="textSecondary"
          icon={sorting.order === 'asc' ? ArrowUp : ArrowDown}
          size={13}
        />
      </PressableScale>
      <IconButton
        color="textSecondary"
        icon={isGrid ? List : LayoutGrid}
        label={t(isGrid ? 'showList' : 'showGrid')}
        onPress={() => onLayoutChange(isGrid ? 'list' : 'grid')}
        size={18}
      />
    </View>
  )
}

export function FileList({ empty, ...props }: FileListProps & { empty: ReactNode }): ReactElement {
  const { files, breadcrumbs, layout, query, selectedIds } = props
  const isSelecting = selectedIds.size > 0
  const Item = layout === 'grid' ? FileTile : FileRow
  const header = (
    <>
      {breadcrumbs.length > 1 && !query && (
        <>
          <Breadcrumbs breadcrumbs={breadcrumbs} onOpen={props.onOpenBreadcrumb} />
          <Separator />
        </>
      )}
      {files.length > 0 && <SortBar {...props} />}
    </>
  )
  return (
    <PagedList
      empty={empty}
      getKey={({ id }) => id}
      header={header}
      items={files}
      // Each folder and order starts at its first row.
      key={[breadcrumbs.at(-1)?.folderId, props.sorting.sort, props.sorting.order, query].join()}
      numColumns={layout === 'grid' ? GRID_COLUMN_COUNT : 1}
      renderItem={(file) => (
        <Item
          file={file}
          isOpen={file.id === props.openFileId}
          isSelected={isSelecting ? selectedIds.has(file.id) : undefined}
          onLongPress={() => props.onToggle(file)}
          onPress={() => (isSelecting ? props.onToggle(file) : props.onOpen(file))}
          onShowMenu={() => props.onShowFileMenu(file)}
          query={query}
          thumbnail={props.getThumbnail(file)}
        />
      )}
      state={props.listState}
    />
  )
}

const styles = StyleSheet.create({
  sortBar: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -spacing.xs,
    paddingRight: spacing.xs,
  },
  sortButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: minTouchSize,
    paddingHorizontal: spacing.lg,
  },
})
