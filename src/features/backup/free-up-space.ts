import { listPendingMutations } from '@/api/pending-mutations'
import type { DeviceServices } from '@/device/services'
import type { LibraryAsset } from '@/device/photo-library'
import { splitIntoBatches } from '@/lib/batches'

import { sumSizes, withHashedContent } from './asset-content'
import { checkHashes } from './backup-hashes'
import { getPhotoIndex } from './backup-store'
import type { BackedUpAsset } from './space-plan'

/** The system asks the user once per batch. Android accepts at most 2,000 items in one request. */
const DELETION_BATCH_SIZE = 1000

type PhotoServices = Pick<DeviceServices, 'files' | 'photoLibrary'>

export interface FreeUpResult {
  removedCount: number
  freedBytes: number
  /** How many could not be confirmed. */
  keptCount: number
  /** Why it did not finish. `declined` covers every refusal by the system. */
  interruption?: 'cancelled' | 'declined' | 'checkFailed'
}

/** Resolves to null unless the hashes cover everything that deleting the asset would delete. */
function hashCurrentContent(
  services: PhotoServices,
  asset: LibraryAsset,
  signal: AbortSignal,
): Promise<BackedUpAsset | null> {
  // An asset that is only in iCloud uses no space here, so it is not worth a download.
  const options = { allowsDownload: false, signal }
  return withHashedContent(services, asset, options, async ({ resources, limitation }) => {
    if (limitation) return null
    const hashes = resources.map(({ sha256 }) => sha256)
    return { ...asset, hashes, sizeBytes: sumSizes(resources) }
  }).catch(() => null)
}

/** Keeps the assets whose every resource the drive holds now, and that are unchanged since the hash. */
async function selectConfirmed(
  { photoLibrary }: PhotoServices,
  assets: BackedUpAsset[],
  signal: AbortSignal,
): Promise<BackedUpAsset[]> {
  // The server would confirm a file whose deletion this phone has not sent yet.
  if (listPendingMutations().some(({ operation }) => operation === 'deleteFiles')) {
    throw new Error('a deleteFiles mutation is pending')
  }
  const check = await checkHashes(
    assets.flatMap(({ hashes }) => hashes),
    signal,
  )
  const storedHashes = new Set(check.storedHashes)
  const currentAssets = await photoLibrary.listAssets(null)
  const currentTimes = new Map(currentAssets.map(({ id, modifiedAtMs }) => [id, modifiedAtMs]))
  return assets.filter(
    ({ id, modifiedAtMs, hashes }) =>
      currentTimes.get(id) === modifiedAtMs && hashes.every((hash) => storedHashes.has(hash)),
  )
}

/** Before Android 11, a deletion resolves even when some of its files could not be deleted. */
async function selectRemoved(
  { photoLibrary }: PhotoServices,
  assets: BackedUpAsset[],
): Promise<BackedUpAsset[]> {
  const remainingIds = new Set((await photoLibrary.listAssets(null)).map(({ id }) => id))
  return assets.filter(({ id }) => !remainingIds.has(id))
}

/**
 * Deletes those of `assets` that it can confirm. For each batch it hashes every resource again, then
 * asks the server, then looks for changes in the library, and deletes right after that.
 */
export async function freeUpSpace(
  services: PhotoServices,
  assets: LibraryAsset[],
  { signal, onAssetChecked }: { signal: AbortSignal; onAssetChecked: () => void },
): Promise<FreeUpResult> {
  const result: FreeUpResult = { removedCount: 0, freedBytes: 0, keptCount: 0 }
  for (const batch of splitIntoBatches(assets, DELETION_BATCH_SIZE)) {
    const hashedAssets: BackedUpAsset[] = []
    for (const asset of batch) {
      if (signal.aborted) return { ...result, interruption: 'cancelled' }
      const hashedAsset = await hashCurrentContent(services, asset, signal)
      if (hashedAsset) hashedAssets.push(hashedAsset)
      onAssetChecked()
    }

    const confirmedAssets = await selectConfirmed(services, hashedAssets, signal).catch(() => null)
    if (signal.aborted) return { ...result, interruption: 'cancelled' }
    if (!confirmedAssets) return { ...result, interruption: 'checkFailed' }
    const confirmedIds = confirmedAssets.map(({ id }) => id)
    try {
      if (confirmedIds.length > 0) await services.photoLibrary.deleteAssets(confirmedIds)
    } catch {
      return { ...result, interruption: 'declined' }
    }
    const removedAssets = await selectRemoved(services, confirmedAssets)
    result.removedCount += removedAssets.length
    result.freedBytes += sumSizes(removedAssets)
    result.keptCount += batch.length - confirmedAssets.length
    if (removedAssets.length < confirmedAssets.length) result.interruption = 'declined'

    // The index was wrong about the readable assets that stay, so the next run examines them again.
    await getPhotoIndex().removeEntries(hashedAssets.map(({ id }) => id))
  }
  return result
}
