import { Redirect, router } from 'expo-router'
import type { ReactElement } from 'react'

import { FileViewerContainer } from './FileViewerContainer'
import { useViewerStore } from './open-file'

export function ViewerRouteContainer(): ReactElement {
  const { files, index } = useViewerStore()
  const file = files[index]
  if (!file) return <Redirect href="/" />

  function showFile(nextIndex: number): void {
    if (files[nextIndex]) useViewerStore.setState({ index: nextIndex })
  }
  return (
    <FileViewerContainer
      file={file}
      onBack={() => router.back()}
      position={{ index, fileCount: files.length, onChange: showFile }}
    />
  )
}
