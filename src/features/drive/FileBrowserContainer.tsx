import FileIcon from 'lucide-react-native/icons/file'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/api/connectivity'
import type { DriveFile } from '@/api/generated'
import { SplitView } from '@/components/ui/split-view'
import { EmptyState } from '@/components/ui/states'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import { UploadStatusContainer } from '@/features/uploads/UploadStatusContainer'
import { useScreenBackHandler } from '@/lib/use-screen-back-handler'
import { useSelection } from '@/lib/use-selection'

import { promptNewFolder, showSortMenu, trashWithUndo } from './drive-commands'
import { findRefusalCode } from './drive-model'
import { useDrivePreferences } from './drive-preferences'
import { getThumbnailSource, useFileListing, useFolderNavigation } from './drive-queries'
import { type BrowsedGroup, FileBrowserView } from './FileBrowserView'
import { useFileCommands } from './use-file-commands'
import { useFilePane } from './use-file-pane'

interface FileBrowserProps {
  /** Without it, the browser shows the user's own drive. */
  group?: BrowsedGroup
  /** Leaves the screen. The browser first returns from a selection, a search or a subfolder. */
  onBack?: () => void
  initialFolderId?: string
  segmentedControl?: ReactNode
}

export function FileBrowserContainer({
  group,
  onBack,
  initialFolderId,
  segmentedControl,
}: FileBrowserProps): ReactElement {
  const { t } = useTranslation('drive')
  const rootName = group?.name ?? t('myDrive')
  const { folderId, breadcrumbs, openFolder, openBreadcrumb } = useFolderNavigation(
    rootName,
    initialFolderId,
  )
  const location = { groupId: group?.id, parentId: folderId }
  const [searchText, setSearchText] = useState<string | null>(null)
  const query = searchText?.trim() ?? ''
  const listing = useFileListing(query ? { groupId: group?.id, q: query } : location)
  const selection = useSelection(listing.files, `${folderId}/${query}`)
  const commands = useFileCommands(location, rootName, selection.toggle)
  const pane = useFilePane(listing.files)
  const preferences = useDrivePreferences()
  const isOnline = useIsOnline()
  const { haptics } = useServices()

  const isInSubfolder = folderId !== undefined && folderId !== initialFolderId
  const canGoBack = searchText !== null || isInSubfolder
  function goBack(): void {
    if (searchText !== null) setSearchText(null)
    else openBreadcrumb(Math.max(breadcrumbs.length - 2, 0))
  }
  useScreenBackHandler(canGoBack && selection.ids.size === 0, goBack)

  function submitSelection(operation: 'move' | 'delete'): void {
    const refusalCode = findRefusalCode(operation, selection.items)
    if (refusalCode) return showToast({ message: t(`errors.${refusalCode}`) })
    if (operation === 'move') commands.showMovePicker(selection.items)
    else trashWithUndo(selection.items)
    selection.clear()
  }

  function openItem(file: DriveFile): void {
    if (!file.isFolder) return pane.showFile(file)
    setSearchText(null)
    openFolder(file)
  }

  const browser = (
    <FileBrowserView
      {...preferences}
      breadcrumbs={breadcrumbs}
      files={listing.files}
      getThumbnail={getThumbnailSource}
      group={group}
      hasNextPage={listing.hasNextPage}
      isFolderMissing={listing.isMissing}
      isOffline={!isOnline}
      listState={listing.state}
      onBack={onBack && canGoBack ? goBack : onBack}
      onCreateFolder={() => void promptNewFolder(location)}
      onDeleteSelection={() => submitSelection('delete')}
      onEndSelection={selection.clear}
      onLayoutChange={(layout) => useDrivePreferences.setState({ layout })}
      onMoveSelection={() => submitSelection('move')}
      onOpen={openItem}
      onOpenBreadcrumb={openBreadcrumb}
      onSearchTextChange={setSearchText}
      onSelectAll={selection.selectAll}
      onShowFileMenu={commands.showFileMenu}
      onShowMenu={commands.showFolderMenu}
      onShowSortMenu={showSortMenu}
      onToggle={(file) => {
        haptics.play('selection')
        selection.toggle(file)
      }}
      onUpload={commands.showUploadMenu}
      openFileId={pane.openFileId}
      query={query}
      searchText={searchText}
      segmentedControl={segmentedControl}
      selectedIds={selection.ids}
      uploadStatus={<UploadStatusContainer owner="drive" />}
    />
  )
  const placeholder = <EmptyState icon={FileIcon} title={t('empty.noSelection')} />
  return (
    <>
      <SplitView detail={pane.viewer} list={browser} placeholder={placeholder} />
      {commands.sheets}
    </>
  )
}
