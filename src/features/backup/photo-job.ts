import { getErrorCode, isTransientError } from '@/api/api-error'
import type { Access } from '@/device/access'
import type { LibraryAsset, PhotoLibrary } from '@/device/photo-library'
import { throwIfAborted } from '@/lib/abort'

import {
  type ContentServices,
  type HashedResource,
  sumSizes,
  withHashedContent,
} from './asset-content'
import { JobInterruption, type JobRun } from './backup-job'
import { type BackedUpEntry, type IndexEntry, isBackedUp, type PhotoIndex } from './photo-index'

const CONCURRENT_ASSET_COUNT = 4
const FAILURE_RETRY_INTERVAL_MS = 24 * 60 * 60_000

export interface StoreOptions {
  /** Also uploads the resources that the user deleted from the drive. */
  includesDeleted: boolean
  signal: AbortSignal
}

export interface PhotoJob extends ContentServices {
  photoLibrary: ContentServices['photoLibrary'] & Pick<PhotoLibrary, 'getAccess' | 'listAssets'>
  index: PhotoIndex
  albumIds: string[] | null
  /** Resolves once the drive holds each resource, or knows it as deleted or moved to the vault. */
  storeResources: (
    asset: LibraryAsset,
    resources: HashedResource[],
    options: StoreOptions,
  ) => Promise<Pick<BackedUpEntry, 'isInVault'>>
}

/** The upload queue refused one file. */
export class UploadFailure extends Error {
  constructor(readonly errorCode: string) {
    super(`upload failed with errorCode=${errorCode}`)
  }
}

interface Scan {
  /** Newest first. */
  pendingAssets: LibraryAsset[]
  itemsDone: number
  itemsFailed: number
}

function isPending(
  asset: LibraryAsset,
  entry: IndexEntry | undefined,
  hasLocation: boolean,
): boolean {
  if (entry?.modifiedAtMs !== asset.modifiedAtMs) return true
  if (!isBackedUp(entry)) return Date.now() - entry.failedAtMs > FAILURE_RETRY_INTERVAL_MS
  if (entry.isUploadRequested) return true
  return hasLocation && entry.limitation === 'locationStripped'
}

/** With limited access the user has chosen each item, and iOS refuses to list albums. */
export function getEffectiveAlbumIds(albumIds: string[] | null, access: Access): string[] | null {
  return access === 'limited' ? null : albumIds
}

/** Compares the library's metadata with the index. It reads no file content. */
async function scanLibrary(job: PhotoJob, access: Access, signal: AbortSignal): Promise<Scan> {
  const { photoLibrary, index, albumIds } = job
  const assets = await photoLibrary.listAssets(getEffectiveAlbumIds(albumIds, access))
  const hasLocation = await photoLibrary.canReadLocation()
  throwIfAborted(signal)
  const scan: Scan = { pendingAssets: [], itemsDone: 0, itemsFailed: 0 }
  for (const asset of assets) {
    const entry = index.getEntry(asset.id)
    if (isPending(asset, entry, hasLocation)) scan.pendingAssets.push(asset)
    else if (isBackedUp(entry)) scan.itemsDone += 1
    else scan.itemsFailed += 1
  }
  scan.pendingAssets.sort((first, second) => second.capturedAtMs - first.capturedAtMs)

  // An asset outside the chosen albums or the permitted items may still exist, so its hashes stay.
  const isWholeLibrary = albumIds === null && access === 'granted'
  const listedIds = new Set(assets.map(({ id }) => id))
  const staleEntries = index
    .listEntries()
    .filter(([id, entry]) => !listedIds.has(id) && (isWholeLibrary || !isBackedUp(entry)))
  await index.removeEntries(staleEntries.map(([id]) => id))
  return scan
}

/** Resolves to a failed entry when only this asset is at fault, and rejects when the job must stop. */
async function backUpAsset(
  job: PhotoJob,
  asset: LibraryAsset,
  signal: AbortSignal,
): Promise<IndexEntry> {
  const { name, modifiedAtMs } = asset
  const entry = job.index.getEntry(asset.id)
  const includesDeleted = isBackedUp(entry) && entry.isUploadRequested === true
  try {
    return await withHashedContent(
      job,
      asset,
      { allowsDownload: true, signal },
      async (content) => {
        const { resources, limitation } = content
        const outcome = await job.storeResources(asset, resources, { includesDeleted, signal })
        const hashes = resources.map(({ sha256 }) => sha256)
        return { ...outcome, modifiedAtMs, hashes, sizeBytes: sumSizes(resources), limitation }
      },
    )
  } catch (error) {
    if (error instanceof JobInterruption || isTransientError(error)) throw error
    const errorCode = error instanceof UploadFailure ? error.errorCode : getErrorCode(error)
    return { modifiedAtMs, name, errorCode: errorCode ?? 'fileUnreadable', failedAtMs: Date.now() }
  }
}

/** Backs up the new and changed assets. Each finished asset is a checkpoint in the index. */
export async function backUpPhotos(job: PhotoJob, run: JobRun): Promise<void> {
  const access = await job.photoLibrary.getAccess()
  if (access === 'denied') throw new JobInterruption('failed', 'accessDenied')
  const { pendingAssets, ...counts } = await scanLibrary(job, access, run.signal)
  const itemsTotal = counts.itemsDone + counts.itemsFailed + pendingAssets.length
  run.report({ ...counts, itemsTotal, isLimited: access === 'limited' })

  const startedAtMs = Date.now()
  const queue = pendingAssets.values()
  const errors: unknown[] = []
  let finishedCount = 0
  async function backUpRemainingAssets(): Promise<void> {
    for (const asset of queue) {
      if (errors.length > 0) return
      // Reading an asset may download it from iCloud.
      run.requireConnection()
      const entry = await backUpAsset(job, asset, run.signal)
      throwIfAborted(run.signal)
      await job.index.putEntry(asset.id, entry)
      counts[isBackedUp(entry) ? 'itemsDone' : 'itemsFailed'] += 1
      finishedCount += 1
      const secondsPerAsset = (Date.now() - startedAtMs) / 1000 / finishedCount
      run.report({
        ...counts,
        secondsLeft: secondsPerAsset * (pendingAssets.length - finishedCount),
      })
    }
  }
  await Promise.all(
    Array.from({ length: CONCURRENT_ASSET_COUNT }, () =>
      backUpRemainingAssets().catch((error: unknown) => errors.push(error)),
    ),
  )
  if (errors.length > 0) throw errors[0]
}
