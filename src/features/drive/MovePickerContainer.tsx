import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DriveFile } from '@/api/generated'

import { moveWithUndo, promptNewFolder } from './drive-commands'
import type { FileLocation } from './drive-model'
import { getThumbnailSource, useFileListing, useFolderNavigation } from './drive-queries'
import { PickerView } from './PickerView'

interface MovePickerProps {
  files: DriveFile[]
  /** The folder at which the picker opens. */
  location: FileLocation
  rootName: string
  onClose: () => void
}

export function MovePickerContainer({
  files,
  location,
  rootName,
  onClose,
}: MovePickerProps): ReactElement {
  const { t } = useTranslation('drive')
  const { folderId, breadcrumbs, openFolder, openBreadcrumb } = useFolderNavigation(
    rootName,
    location.parentId,
  )
  const destination = { groupId: location.groupId, parentId: folderId }
  // The browser's own listing has the folders first, and is cached for use offline.
  const listing = useFileListing(destination)
  const movedIds = new Set(files.map(({ id }) => id))
  const hasAllFolders = listing.files.some(({ isFolder }) => !isFolder)

  function confirmMove(): void {
    moveWithUndo(files, { folderId, name: breadcrumbs.at(-1)?.name ?? rootName })
    onClose()
  }
  return (
    <PickerView
      breadcrumbs={breadcrumbs}
      confirmAction={{
        label: t('picker.moveHere'),
        disabled: files.every(({ parentId }) => parentId === folderId),
        onPress: confirmMove,
      }}
      emptyTitle={t('picker.noFolders')}
      files={listing.files.filter(({ id, isFolder }) => isFolder && !movedIds.has(id))}
      getThumbnail={getThumbnailSource}
      listState={hasAllFolders ? { ...listing.state, onEndReached: undefined } : listing.state}
      onClose={onClose}
      onOpenBreadcrumb={openBreadcrumb}
      onPress={openFolder}
      secondaryAction={{ label: t('newFolder'), onPress: () => void promptNewFolder(destination) }}
      title={t('picker.moveTitle')}
    />
  )
}
