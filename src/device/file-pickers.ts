import type { LocalPath } from './file-storage'

/** A temporary copy that the app owns. Move it into `documents/` to keep it. */
export interface PickedFile {
  path: LocalPath
  name: string
  mime: string
  sizeBytes: number
}

/** A cancelled picker gives `picked` with no files. */
export type PickResult = { status: 'picked'; files: PickedFile[] } | { status: 'denied' }

export interface PickOptions {
  /** Defaults to true. */
  allowsMultiple?: boolean
}

export interface FilePickers {
  pickDocuments: (options?: PickOptions & { mimeTypes?: string[] }) => Promise<PickResult>
  /** Picks original photos and videos. With `imagesOnly`, iOS converts HEIC to JPEG. */
  pickPhotos: (options?: PickOptions & { imagesOnly?: boolean }) => Promise<PickResult>
  takePhoto: () => Promise<PickResult>
  /** Deletes every picked copy that was not moved, and the system's own intermediate copies. */
  deleteCachedCopies: () => Promise<void>
}
