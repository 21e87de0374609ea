import { router } from 'expo-router'
import { create } from 'zustand'

import { observeUserStorage } from '@/storage/user-storage'

import type { ViewableFile } from './viewer-model'

/**
 * What the viewer route shows. It is not in the route's parameters, because a deep link could
 * then name any URL to request with the session token, or any local file.
 */
export const useViewerStore = create<{ files: ViewableFile[]; index: number }>(() => ({
  files: [],
  index: 0,
}))

// The next user must not see these names.
observeUserStorage(() => useViewerStore.setState({ files: [] }))

/** Opens the viewer at `files[index]`, from where the user can step through the others. */
export function openFiles(files: ViewableFile[], index: number): void {
  useViewerStore.setState({ files, index })
  router.push('/viewer')
}
