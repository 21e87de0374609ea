import type { AccessControl } from './access'
import type { LocalPath } from './file-storage'

export interface LibraryAsset {
  id: string
  name: string
  capturedAtMs: number
  modifiedAtMs: number
}

export interface LibraryAlbum {
  id: string
  name: string
}

export interface AssetResource {
  path: LocalPath
  name: string
}

export interface AssetContent {
  /** Every file of the asset, such as both halves of a Live Photo. */
  resources: AssetResource[]
  /** The asset holds more than `resources`: an edit history, or the other shots of a burst. */
  isPartial: boolean
}

export interface ReadOptions {
  /** Receives the resources that must be exported. The caller deletes it. */
  exportDirectory: LocalPath
  /** Without it, reading an asset that is only in iCloud rejects. */
  allowsDownload: boolean
  /** No download starts once it is aborted. */
  signal: AbortSignal
}

/** The phone's photos and videos. Only `readAsset` reads file content. */
export interface PhotoLibrary extends AccessControl {
  /** Deleting an asset also deletes it from iCloud Photos, and frees its space 30 days later. */
  isApplePhotos: boolean
  /** When false, the system strips the location from every file that the app reads. */
  canReadLocation: () => Promise<boolean>
  /** It needs full access, and so does `listAssets` with `albumIds`. */
  listAlbums: () => Promise<LibraryAlbum[]>
  /** Lists each asset of those albums once, or the whole library for null. */
  listAssets: (albumIds: string[] | null) => Promise<LibraryAsset[]>
  getThumbnailUri: (assetId: string) => string
  /** False when the original is only in iCloud. It starts no download. */
  isOnDevice: (assetId: string) => Promise<boolean>
  readAsset: (asset: LibraryAsset, options: ReadOptions) => Promise<AssetContent>
  /** iOS and Android 11 or later ask the user first. Rejects when the user declines. */
  deleteAssets: (assetIds: string[]) => Promise<void>
  /** Adds a photo or video, whose type is taken from the extension of `path`. */
  saveFile: (path: LocalPath) => Promise<void>
  /** Returns a function that removes `listener`. On iOS, subscribing prompts for access. */
  subscribe: (listener: () => void) => () => void
}
