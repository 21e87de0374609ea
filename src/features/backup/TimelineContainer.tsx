import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'

import type { DriveFile } from '@/api/generated'
import { useServices } from '@/device/services'
import { trashWithUndo } from '@/features/drive/drive-commands'
import { toViewableFile } from '@/features/drive/drive-model'
import { getThumbnailSource } from '@/features/drive/drive-queries'
import { openFiles } from '@/features/viewer/open-file'
import { useSelection } from '@/lib/use-selection'

import { saveToPhone } from './save-to-phone'
import { TimelineView } from './TimelineView'
import { useTimeline } from './use-timeline'

export function TimelineContainer(): ReactElement {
  const services = useServices()
  const { files, listState } = useTimeline('backup_photo')
  const selection = useSelection(files)
  const [hasPressedSelect, setHasPressedSelect] = useState(false)

  function endSelection(): void {
    selection.clear()
    setHasPressedSelect(false)
  }

  function applyToSelection(command: (selectedFiles: DriveFile[]) => unknown): void {
    command(selection.items)
    endSelection()
  }

  return (
    <TimelineView
      files={files}
      getThumbnail={getThumbnailSource}
      isSelecting={hasPressedSelect || selection.ids.size > 0}
      listState={listState}
      onBack={() => router.back()}
      onDelete={() => applyToSelection(trashWithUndo)}
      onEndSelection={endSelection}
      onOpen={(file) => openFiles(files.map(toViewableFile), files.indexOf(file))}
      onSave={() => applyToSelection((selectedFiles) => saveToPhone(services, selectedFiles))}
      onSelectAll={selection.selectAll}
      onStartSelection={() => setHasPressedSelect(true)}
      onToggle={selection.toggle}
      selectedIds={selection.ids}
    />
  )
}
