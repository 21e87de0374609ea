import { requireNativeModule } from 'expo'

import { throwIfAborted } from '@/lib/abort'

import type { AssetContent, AssetResource, LibraryAsset, ReadOptions } from '../photo-library'
import { nativeFileStorage } from './file-storage'
import { type ResourceDescription, selectResources } from './photo-resource-types'

/** The iOS module in `modules/photo-resources`. */
interface PhotoResourcesModule {
  describeAsset: (id: string) => Promise<{ isBurst: boolean; resources: ResourceDescription[] }>
  exportResource: (id: string, type: number, uri: string, allowsDownload: boolean) => Promise<void>
}

export async function exportApplePhoto(
  asset: LibraryAsset,
  { exportDirectory, allowsDownload, signal }: ReadOptions,
): Promise<AssetContent> {
  const nativeModule = requireNativeModule<PhotoResourcesModule>('PhotoResources')
  const localIdentifier = asset.id.replace('ph://', '')
  const description = await nativeModule.describeAsset(localIdentifier)
  const { selected, isPartial } = selectResources(asset.name, description.resources)
  const resources: AssetResource[] = []
  for (const { type, name } of selected) {
    throwIfAborted(signal)
    const path = `${exportDirectory}/${type}`
    const uri = nativeFileStorage.getUri(path)
    await nativeModule.exportResource(localIdentifier, type, uri, allowsDownload)
    resources.push({ path, name })
  }
  return { resources, isPartial: isPartial || description.isBurst }
}
