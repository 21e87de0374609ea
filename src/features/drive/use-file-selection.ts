import { useState } from 'react'

import type { DriveFile } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import { toggleFile } from './drive-model'

interface FileSelection {
  /** Null unless the user is selecting files. */
  selectedIds: ReadonlySet<string> | null
  /** Starts selecting with `files` selected, or ends it with null. */
  setSelection: (files: DriveFile[] | null) => void
  toggle: (file: DriveFile) => void
  /** Runs `command` on the selection and ends it, or tells the user why it cannot. */
  submit: (kind: 'move' | 'delete', command: (files: DriveFile[]) => void) => void
}

/** A file that leaves `listedFiles`, such as one deleted on another device, leaves the selection. */
export function useFileSelection(listedFiles: DriveFile[]): FileSelection {
  const { haptics } = useServices()
  const [selection, setSelection] = useState<DriveFile[] | null>(null)
  const chosenIds = new Set(selection?.map(({ id }) => id))
  const selectedFiles = listedFiles.filter(({ id }) => chosenIds.has(id))

  return {
    selectedIds: selection && new Set(selectedFiles.map(({ id }) => id)),
    setSelection,
    toggle: (file) => {
      haptics.play('selection')
      setSelection(toggleFile(selectedFiles, file))
    },
    submit: (kind, command) => {
      if (selectedFiles.some(({ canModify }) => !canModify)) {
        showToast({ message: i18n.t('drive:errors.notFileOwner') })
      } else if (kind === 'move' && selectedFiles.some(({ role }) => role)) {
        showToast({ message: i18n.t('drive:errors.systemFolder') })
      } else {
        setSelection(null)
        command(selectedFiles)
      }
    },
  }
}
