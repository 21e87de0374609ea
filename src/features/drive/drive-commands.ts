import { randomUUID } from 'expo-crypto'
import Users from 'lucide-react-native/icons/users'

import { showErrorToast } from '@/api/error-message'
import { copyFile, type DriveFile, listGroups } from '@/api/generated'
import { promptText, showActionSheet } from '@/components/ui/dialogs'
import { showToast, showUndoToast } from '@/components/ui/toast-store'
import type { PickedFile } from '@/device/file-pickers'
import type { FileStorage } from '@/device/file-storage'
import { enqueueUpload } from '@/features/uploads/upload-queue'
import { i18n } from '@/i18n/i18n'

import { type Breadcrumb, type FileLocation, MAX_NAME_LENGTH } from './drive-model'
import {
  createFolder,
  moveFiles,
  renameFile,
  restoreFiles,
  trashFiles,
  undoMove,
} from './drive-mutations'
import { useDrivePreferences } from './drive-preferences'

const sortings = [
  { sort: 'name', order: 'asc' },
  { sort: 'name', order: 'desc' },
  { sort: 'date', order: 'desc' },
  { sort: 'date', order: 'asc' },
  { sort: 'size', order: 'desc' },
  { sort: 'size', order: 'asc' },
] as const

export function showDriveError(error: unknown): void {
  showErrorToast(error, 'drive')
}

export function showSortMenu(): void {
  const { sort, order } = useDrivePreferences.getState().sorting
  showActionSheet({
    title: i18n.t('drive:sort.title'),
    actions: sortings.map((sorting) => ({
      label: i18n.t(`drive:sort.options.${sorting.sort}.${sorting.order}`),
      isSelected: sorting.sort === sort && sorting.order === order,
      onPress: () => useDrivePreferences.setState({ sorting }),
    })),
  })
}

export async function promptNewFolder(location: FileLocation): Promise<void> {
  const name = await promptText({
    title: i18n.t('drive:newFolder'),
    label: i18n.t('drive:folderName'),
    confirmLabel: i18n.t('create'),
    maxLength: MAX_NAME_LENGTH,
  })
  if (name) createFolder(name, location)
}

export async function promptRename(file: DriveFile): Promise<void> {
  const name = await promptText({
    title: i18n.t('rename'),
    label: i18n.t('drive:fileName'),
    confirmLabel: i18n.t('save'),
    initialValue: file.name,
    maxLength: MAX_NAME_LENGTH,
  })
  if (name && name !== file.name) renameFile(file, name)
}

export function moveWithUndo(files: DriveFile[], { folderId, name }: Breadcrumb): void {
  moveFiles(files, folderId)
  showUndoToast(i18n.t('drive:moved', { name }), () => undoMove(files))
}

export function trashWithUndo(files: DriveFile[]): void {
  trashFiles(files)
  showUndoToast(i18n.t('drive:trashed'), () => restoreFiles(files))
}

export async function uploadPickedFiles(
  files: FileStorage,
  pickedFiles: PickedFile[],
  target: FileLocation,
): Promise<void> {
  for (const { path, name, mime } of pickedFiles) {
    const request = { id: randomUUID(), path, name, mime, target }
    await enqueueUpload(files, { ...request, owner: 'drive', ownsFile: true }).catch(() =>
      showToast({ message: i18n.t('uploads:pickFailed') }),
    )
  }
}

/** Copies `file` to the root of `group`, or of the user's own drive. */
export function copyToRoot(file: DriveFile, group?: { id: string; name: string }): void {
  const name = group?.name ?? i18n.t('drive:myDrive')
  copyFile({ path: { id: file.id }, body: { id: randomUUID(), groupId: group?.id } }).then(
    () => showToast({ message: i18n.t('drive:copied', { name }) }),
    showDriveError,
  )
}

export function showCopyToGroupMenu(file: DriveFile): void {
  listGroups().then(({ data: { items: groups } }) => {
    if (groups.length === 0) return showToast({ message: i18n.t('drive:noGroups') })
    showActionSheet({
      title: i18n.t('drive:actions.copyToGroup'),
      actions: groups.map((group) => ({
        icon: Users,
        label: group.name,
        onPress: () => copyToRoot(file, group),
      })),
    })
  }, showDriveError)
}
