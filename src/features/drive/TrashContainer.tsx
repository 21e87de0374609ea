import { useInfiniteQuery, useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import type { DriveFile } from '@/api/generated'
import {
  emptyTrashMutation,
  listTrashInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { cursorPagination, joinPages } from '@/api/pagination'
import { invalidateTopic } from '@/api/query-client'
import { confirmAction, showActionSheet } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'
import { getListState } from '@/lib/list-state'

import { showDriveError } from './drive-commands'
import { getFileLabel } from './drive-model'
import { purgeFiles, restoreFiles } from './drive-mutations'
import { TrashView } from './TrashView'

const t = i18n.getFixedT(null, 'drive')

function restoreFile(file: DriveFile): void {
  restoreFiles([file])
  showToast({ message: t('trash.restored', { name: getFileLabel(file, t) }) })
}

async function confirmPurge(file: DriveFile): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('trash.purgeTitle', { name: getFileLabel(file, t) }),
    message: t('trash.purgeMessage'),
    confirmLabel: t('trash.purge'),
    isDestructive: true,
  })
  if (isConfirmed) purgeFiles([file])
}

function showTrashedFileMenu(file: DriveFile): void {
  showActionSheet({
    title: getFileLabel(file, t),
    actions: [
      { icon: RotateCcw, label: t('trash.restore'), onPress: () => restoreFile(file) },
      {
        icon: Trash,
        label: t('trash.purge'),
        isDestructive: true,
        onPress: () => void confirmPurge(file),
      },
    ],
  })
}

export function TrashContainer({ groupId }: { groupId?: string }): ReactElement {
  const trash = useInfiniteQuery({
    ...listTrashInfiniteOptions({ query: { groupId } }),
    ...cursorPagination,
    select: joinPages,
  })
  // It is never queued offline: sent later, it would also delete files that the user has not seen.
  const emptyTrash = useMutation({
    ...emptyTrashMutation(),
    onSuccess: () => invalidateTopic('files'),
    onError: showDriveError,
  })

  async function confirmEmptyTrash(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('trash.emptyConfirmTitle'),
      message: t('trash.emptyConfirmMessage'),
      confirmLabel: t('trash.purge'),
      isDestructive: true,
    })
    if (isConfirmed) emptyTrash.mutate({ query: { groupId } })
  }
  return (
    <TrashView
      files={trash.data ?? []}
      isEmptying={emptyTrash.isPending}
      listState={getListState(trash)}
      onBack={() => router.back()}
      onEmptyTrash={() => void confirmEmptyTrash()}
      onRestore={restoreFile}
      onShowFileMenu={showTrashedFileMenu}
    />
  )
}
