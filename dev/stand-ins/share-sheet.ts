import type { SharedFile, ShareSheet } from '@/device/share-sheet'

import { type SharedItem, useDeviceState } from './device-state'
import { readStoredFile } from './file-storage'

function recordSharedItem(item: SharedItem): void {
  useDeviceState.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, item] }))
}

function recordFile(kind: 'file' | 'openedFile', { path, mime }: SharedFile): void {
  const name = path.slice(path.lastIndexOf('/') + 1)
  recordSharedItem({ kind, name, mime, bytes: readStoredFile(path) })
}

/** Appends what the app hands over to `sharedItems` of the device state. */
export const standInShareSheet: ShareSheet = {
  shareFile: async (file) => recordFile('file', file),
  shareLink: async (link) => recordSharedItem({ kind: 'link', ...link }),
  shareText: async (content) => recordSharedItem({ kind: 'text', ...content }),
  openInOtherApp: async (file) => recordFile('openedFile', file),
}
