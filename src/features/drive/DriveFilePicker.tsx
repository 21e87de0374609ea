import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DriveFile } from '@/api/generated'
import { useSelection } from '@/lib/use-selection'

import { getThumbnailSource, useFileListing, useFolderNavigation } from './drive-queries'
import { PickerView } from './PickerView'

interface DriveFilePickerProps {
  isOpen: boolean
  onPick: (files: DriveFile[]) => void
  /** Called when the user dismisses the picker, and after `onPick`. */
  onClose: () => void
}

function OpenPicker({ onPick, onClose }: DriveFilePickerProps): ReactElement {
  const { t } = useTranslation('drive')
  const { folderId, breadcrumbs, openFolder, openBreadcrumb } = useFolderNavigation(t('myDrive'))
  const listing = useFileListing({ parentId: folderId })
  const selection = useSelection(listing.files)
  const count = selection.items.length

  function confirmSelection(): void {
    onPick(selection.items)
    onClose()
  }
  return (
    <PickerView
      breadcrumbs={breadcrumbs}
      confirmAction={{
        label: count > 0 ? t('picker.attachCount', { count }) : t('picker.attach'),
        disabled: count === 0,
        onPress: confirmSelection,
      }}
      emptyTitle={t('picker.noFiles')}
      files={listing.files}
      getThumbnail={getThumbnailSource}
      listState={listing.state}
      onClose={onClose}
      onOpenBreadcrumb={openBreadcrumb}
      onPress={(file) => (file.isFolder ? openFolder(file) : selection.toggle(file))}
      selectedIds={selection.ids}
      title={t('picker.attachTitle')}
    />
  )
}

/** A sheet in which the user chooses files of their drive, from any number of folders. */
export function DriveFilePicker(props: DriveFilePickerProps): ReactElement | null {
  return props.isOpen ? <OpenPicker {...props} /> : null
}
