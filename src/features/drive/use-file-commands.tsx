import { router } from 'expo-router'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type DriveFile, shareFile } from '@/api/generated'
import { showActionSheet } from '@/components/ui/dialogs'
import { useServices } from '@/device/services'
import { LinkSheetContainer } from '@/features/sharing/LinkSheetContainer'
import { getPickActions, type PickSource, usePickFiles } from '@/features/uploads/use-pick-files'

import { promptNewFolder, uploadPickedFiles } from './drive-commands'
import type { FileLocation } from './drive-model'
import { showFileMenu } from './file-menu'
import { MovePickerContainer } from './MovePickerContainer'

interface FileCommands {
  /** The open move picker or link sheet. */
  sheets: ReactNode
  showUploadMenu: () => void
  showFolderMenu: () => void
  showFileMenu: (file: DriveFile) => void
  showMovePicker: (files: DriveFile[]) => void
}

/** The menus and sheets of the browser for the folder at `location`. */
export function useFileCommands(
  location: FileLocation,
  rootName: string,
  selectFile: (file: DriveFile) => void,
): FileCommands {
  const { t } = useTranslation('drive')
  const services = useServices()
  const pickFiles = usePickFiles()
  const [filesToMove, setFilesToMove] = useState<DriveFile[] | null>(null)
  const [linkedFile, setLinkedFile] = useState<DriveFile | null>(null)

  const uploadFrom = (source: PickSource): void =>
    void pickFiles(source).then((picked) => uploadPickedFiles(services.files, picked, location))
  const newFolderAction = {
    icon: FolderPlus,
    label: t('newFolder'),
    onPress: () => void promptNewFolder(location),
  }
  const trashAction = {
    icon: Trash,
    label: t('trash.title'),
    onPress: () => router.push({ pathname: '/drive-trash', params: { groupId: location.groupId } }),
  }

  return {
    sheets: (
      <>
        {filesToMove && (
          <MovePickerContainer
            files={filesToMove}
            location={location}
            onClose={() => setFilesToMove(null)}
            rootName={rootName}
          />
        )}
        {linkedFile && (
          <LinkSheetContainer
            getLink={() => shareFile({ path: { id: linkedFile.id } })}
            onClose={() => setLinkedFile(null)}
            title={linkedFile.name}
          />
        )}
      </>
    ),
    showUploadMenu: () =>
      showActionSheet({ title: t('uploadFrom'), actions: getPickActions(uploadFrom) }),
    // The header of the user's own drive has a New folder button.
    showFolderMenu: () =>
      showActionSheet({
        actions: location.groupId ? [newFolderAction, trashAction] : [trashAction],
      }),
    showFileMenu: (file) =>
      showFileMenu(file, {
        services,
        onMove: () => setFilesToMove([file]),
        onSelect: () => selectFile(file),
        onShareLink: () => setLinkedFile(file),
      }),
    showMovePicker: setFilesToMove,
  }
}
