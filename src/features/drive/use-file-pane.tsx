import { type ReactNode, useState } from 'react'

import type { DriveFile } from '@/api/generated'
import { useIsWide } from '@/components/ui/split-view'
import { FileViewerContainer } from '@/features/viewer/FileViewerContainer'
import { openFiles } from '@/features/viewer/open-file'

import { toViewableFile } from './drive-model'

interface FilePane {
  openFileId: string | undefined
  viewer: ReactNode
  showFile: (file: DriveFile) => void
}

/** Opens a listed file beside the list on a wide window, and as a screen of its own otherwise. */
export function useFilePane(listedFiles: DriveFile[]): FilePane {
  const isWide = useIsWide()
  const [chosenId, setChosenId] = useState<string>()
  const files = listedFiles.filter(({ isFolder }) => !isFolder)
  const index = files.findIndex(({ id }) => id === chosenId)
  const openFile = isWide ? files[index] : undefined
  const showIndex = (nextIndex: number): void => setChosenId(files[nextIndex]?.id ?? chosenId)

  return {
    openFileId: openFile?.id,
    viewer: openFile && (
      <FileViewerContainer
        backIcon="close"
        file={toViewableFile(openFile)}
        onBack={() => setChosenId(undefined)}
        position={{ index, fileCount: files.length, onChange: showIndex }}
      />
    ),
    showFile: (file) =>
      isWide ? setChosenId(file.id) : openFiles(files.map(toViewableFile), files.indexOf(file)),
  }
}
