import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Link from 'lucide-react-native/icons/link'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'

import type { DriveFile } from '@/api/generated'
import { type SheetAction, showActionSheet } from '@/components/ui/dialogs'
import type { DeviceServices } from '@/device/services'
import { requestMoveToVault } from '@/features/vault/vault-commands'
import { shareFile } from '@/features/viewer/file-export'
import { i18n } from '@/i18n/i18n'

import { copyToRoot, promptRename, showCopyToGroupMenu, trashWithUndo } from './drive-commands'
import { getFileLabel, toViewableFile } from './drive-model'

interface FileMenuContext {
  services: DeviceServices
  onShareLink: () => void
  onMove: () => void
  onSelect: () => void
}

function listSharingActions(file: DriveFile, context: FileMenuContext): SheetAction[] {
  if (file.isFolder) return []
  const sendCopy = {
    icon: Share,
    label: i18n.t('drive:actions.sendCopy'),
    onPress: () => void shareFile(context.services, toViewableFile(file)),
  }
  const shareLink = {
    icon: Link,
    label: i18n.t('drive:actions.shareLink'),
    onPress: context.onShareLink,
  }
  const copy = file.groupId
    ? {
        icon: CloudDownload,
        label: i18n.t('drive:actions.copyToDrive'),
        onPress: () => copyToRoot(file),
      }
    : {
        icon: Users,
        label: i18n.t('drive:actions.copyToGroup'),
        onPress: () => showCopyToGroupMenu(file),
      }
  return file.canModify ? [sendCopy, shareLink, copy] : [sendCopy, copy]
}

function listEditingActions(file: DriveFile, context: FileMenuContext): SheetAction[] {
  const select = { icon: CircleCheck, label: i18n.t('drive:select'), onPress: context.onSelect }
  if (!file.canModify) return [select]
  const rename = { icon: Pencil, label: i18n.t('rename'), onPress: () => void promptRename(file) }
  const move = { icon: FolderInput, label: i18n.t('move'), onPress: context.onMove }
  const trash = {
    icon: Trash,
    label: i18n.t('delete'),
    isDestructive: true,
    onPress: () => trashWithUndo([file]),
  }
  const moveToVault = {
    icon: LockKeyhole,
    label: i18n.t('vault:move.action'),
    onPress: () => requestMoveToVault(file),
  }
  const moves = file.isFolder || file.groupId ? [move] : [move, moveToVault]
  return file.role ? [select, trash] : [rename, ...moves, select, trash]
}

/** Offers only what the server allows this user to do with `file`. */
export function showFileMenu(file: DriveFile, context: FileMenuContext): void {
  showActionSheet({
    title: getFileLabel(file, i18n.getFixedT(null, 'drive')),
    actions: [...listSharingActions(file, context), ...listEditingActions(file, context)],
  })
}
