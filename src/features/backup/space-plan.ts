import type { LibraryAsset, PhotoLibrary } from '@/device/photo-library'
import { throwIfAborted } from '@/lib/abort'
import { splitIntoBatches } from '@/lib/batches'

import { listDeletedHashes } from './backup-hashes'
import { getPhotoIndex, useBackupSettings } from './backup-store'
import { isBackedUp } from './photo-index'
import { getEffectiveAlbumIds } from './photo-job'

const CONCURRENT_CLOUD_CHECK_COUNT = 32

export interface BackedUpAsset extends LibraryAsset {
  hashes: string[]
  sizeBytes: number
}

/** What "Free up space" expects to do. It is only a proposal: `freeUpSpace` trusts none of its hashes. */
export interface SpacePlan {
  /** Newest first. */
  removableAssets: BackedUpAsset[]
  /** The user deleted their copies from the drive. */
  unprotectedAssets: BackedUpAsset[]
  /** How many are backed up, but hold more on the phone: edits, a burst or the location. */
  partialCount: number
  /** How many the user moved from the drive to the vault. They stay on the phone. */
  inVaultCount: number
}

export async function planFreeUp(photoLibrary: PhotoLibrary): Promise<SpacePlan> {
  const plan: SpacePlan = {
    removableAssets: [],
    unprotectedAssets: [],
    partialCount: 0,
    inVaultCount: 0,
  }
  const access = await photoLibrary.getAccess()
  if (access === 'denied') return plan
  const { albumIds } = useBackupSettings.getState()
  const assets = await photoLibrary.listAssets(getEffectiveAlbumIds(albumIds, access))
  const deletedHashes = await listDeletedHashes()
  for (const asset of assets) {
    const entry = getPhotoIndex().getEntry(asset.id)
    if (!isBackedUp(entry) || entry.modifiedAtMs !== asset.modifiedAtMs) continue
    const item = { ...asset, hashes: entry.hashes, sizeBytes: entry.sizeBytes }
    if (entry.isInVault) plan.inVaultCount += 1
    else if (entry.hashes.some((hash) => deletedHashes.has(hash))) plan.unprotectedAssets.push(item)
    else if (entry.limitation) plan.partialCount += 1
    else plan.removableAssets.push(item)
  }
  plan.removableAssets.sort((first, second) => second.capturedAtMs - first.capturedAtMs)
  return plan
}

/** Leaves out the assets that are only in iCloud. It asks the system about each one, which is slow. */
export async function selectLocalAssets(
  photoLibrary: PhotoLibrary,
  assets: BackedUpAsset[],
  signal: AbortSignal,
): Promise<BackedUpAsset[]> {
  const localAssets: BackedUpAsset[] = []
  for (const batch of splitIntoBatches(assets, CONCURRENT_CLOUD_CHECK_COUNT)) {
    throwIfAborted(signal)
    // An asset that was deleted since the listing rejects.
    const isLocal = await Promise.all(
      batch.map(({ id }) => photoLibrary.isOnDevice(id).catch(() => false)),
    )
    localAssets.push(...batch.filter((_, index) => isLocal[index]))
  }
  return localAssets
}
