import { utf8ToBytes } from '@noble/hashes/utils.js'

import type { FilePickers, PickedFile } from '@/device/file-pickers'

import { useDeviceState } from './device-state'
import { standInFileStorage, storedFiles } from './file-storage'

export interface ChosenFile {
  name: string
  mime: string
  content: Uint8Array | string
}

type ChooseFiles = (filter: {
  mimeTypes: string[]
  allowsMultiple: boolean
}) => Promise<ChosenFile[]>

let pickedFileCount = 0

export function storeChosenFile({ name, mime, content }: ChosenFile): PickedFile {
  pickedFileCount += 1
  const path = `cache/picker/${pickedFileCount}`
  const bytes = new Uint8Array(typeof content === 'string' ? utf8ToBytes(content) : content)
  storedFiles.set(path, bytes)
  return { path, name, mime, sizeBytes: bytes.length }
}

/** Builds the three pickers on one way of choosing files. */
export function createFilePickers(chooseFiles: ChooseFiles): FilePickers {
  const pickDocuments: FilePickers['pickDocuments'] = async ({
    mimeTypes = [],
    allowsMultiple = true,
  } = {}) => {
    const chosenFiles = await chooseFiles({ mimeTypes, allowsMultiple })
    return { status: 'picked', files: chosenFiles.map(storeChosenFile) }
  }
  return {
    deleteCachedCopies: () => standInFileStorage.deletePath('cache/picker'),
    pickDocuments,
    pickPhotos: ({ allowsMultiple, imagesOnly } = {}) =>
      pickDocuments({
        allowsMultiple,
        mimeTypes: imagesOnly ? ['image/*'] : ['image/*', 'video/*'],
      }),
    takePhoto: async () =>
      useDeviceState.getState().permissions.camera === 'denied'
        ? { status: 'denied' }
        : pickDocuments({ allowsMultiple: false, mimeTypes: ['image/*'] }),
  }
}

const nextChoice: ChosenFile[] = []

/** Sets what the simulated user chooses in the next picker. Without it, the user cancels. */
export function setNextPickedFiles(files: ChosenFile[]): void {
  nextChoice.splice(0, nextChoice.length, ...files)
}

export const standInFilePickers = createFilePickers(async () => nextChoice.splice(0))
