import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { FileBrowserContainer } from '@/features/drive/FileBrowserContainer'

export default function DriveFolderRoute(): ReactElement {
  const { folderId } = useLocalSearchParams<{ folderId: string }>()
  return <FileBrowserContainer initialFolderId={folderId} onBack={() => router.back()} />
}
