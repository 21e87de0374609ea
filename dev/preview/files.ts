import type { FileStorage, LocalPath } from '@/device/file-storage'
import type { SharedFile, ShareSheet } from '@/device/share-sheet'
import { showToast } from '@/components/ui/toast-store'

import { type ChosenFile, createFilePickers } from '../stand-ins/file-pickers'
import { readStoredFile, standInFileStorage, storedFiles } from '../stand-ins/file-storage'

const objectUrls = new WeakMap<Uint8Array, string>()

function getObjectUrl(path: LocalPath): string {
  if (!storedFiles.has(path)) return ''
  const bytes = readStoredFile(path)
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]))
  objectUrls.set(bytes, url)
  return url
}

export const previewFileStorage: FileStorage = { ...standInFileStorage, getUri: getObjectUrl }

async function readChosenFile(file: File): Promise<ChosenFile> {
  return { name: file.name, mime: file.type, content: new Uint8Array(await file.arrayBuffer()) }
}

export const previewFilePickers = createFilePickers(
  ({ mimeTypes, allowsMultiple }) =>
    new Promise((resolve) => {
      const input = document.createElement('input')
      input.type = 'file'
      input.accept = mimeTypes.join(',')
      input.multiple = allowsMultiple
      input.onchange = () => resolve(Promise.all(Array.from(input.files ?? [], readChosenFile)))
      input.oncancel = () => resolve([])
      input.click()
    }),
)

async function saveAsDownload({ path }: SharedFile): Promise<void> {
  const anchor = document.createElement('a')
  anchor.href = getObjectUrl(path)
  anchor.download = path.slice(path.lastIndexOf('/') + 1)
  anchor.click()
}

/** A shared file becomes a browser download, and a shared link a toast that can open it. */
export const previewShareSheet: ShareSheet = {
  shareFile: saveAsDownload,
  openInOtherApp: saveAsDownload,
  shareText: async ({ text }) => showToast({ message: `Share sheet: ${text.slice(0, 80)}` }),
  shareLink: async ({ url }) =>
    showToast({
      message: `Share sheet: ${url}`,
      action: { label: 'Open', onPress: () => void window.open(url, '_blank', 'noopener') },
      durationMs: 15_000,
    }),
}
