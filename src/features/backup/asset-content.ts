import { type FileStorage, USER_CACHE_DIRECTORY } from '@/device/file-storage'
import type { AssetResource, LibraryAsset, PhotoLibrary } from '@/device/photo-library'

import type { BackedUpEntry } from './photo-index'

/** Holds the temporary files of every job, and is emptied when the backup starts. */
export const EXPORT_DIRECTORY = `${USER_CACHE_DIRECTORY}/backup`

export interface HashedResource extends AssetResource {
  sha256: string
  sizeBytes: number
}

export interface HashedContent extends Pick<BackedUpEntry, 'limitation'> {
  resources: HashedResource[]
}

export interface ContentServices {
  photoLibrary: Pick<PhotoLibrary, 'canReadLocation' | 'readAsset'>
  files: Pick<FileStorage, 'computeSha256' | 'deletePath' | 'getSize'>
}

let exportCount = 0

/** Reads and hashes every resource of `asset`. Their paths are valid until `consume` settles. */
export async function withHashedContent<Result>(
  { photoLibrary, files }: ContentServices,
  asset: LibraryAsset,
  { allowsDownload, signal }: { allowsDownload: boolean; signal: AbortSignal },
  consume: (content: HashedContent) => Promise<Result>,
): Promise<Result> {
  exportCount += 1
  const exportDirectory = `${EXPORT_DIRECTORY}/${exportCount}`
  try {
    const hasLocation = await photoLibrary.canReadLocation()
    const content = await photoLibrary.readAsset(asset, { exportDirectory, allowsDownload, signal })
    if (content.resources.length === 0) throw new Error(`asset id=${asset.id} has no resource`)
    const resources: HashedResource[] = []
    for (const resource of content.resources) {
      const sizeBytes = await files.getSize(resource.path)
      // An unreadable file can look empty, and the hash of nothing would match any empty file.
      if (!sizeBytes) throw new Error(`resource path=${resource.path} is missing or empty`)
      const sha256 = await files.computeSha256(resource.path, signal)
      resources.push({ ...resource, sizeBytes, sha256 })
    }
    if (!hasLocation) return await consume({ resources, limitation: 'locationStripped' })
    return await consume({ resources, limitation: content.isPartial ? 'partial' : undefined })
  } finally {
    await files.deletePath(exportDirectory)
  }
}

export function sumSizes(items: { sizeBytes: number }[]): number {
  return items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
}
