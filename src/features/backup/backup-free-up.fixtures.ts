import { defineFixtures, noop } from '@/lib/fixtures'

import { drawSamplePhoto, samplePhotos } from './backup-timeline.fixtures'
import { FreeUpView, type FreeUpViewProps } from './FreeUpView'

const props: FreeUpViewProps = {
  assets: samplePhotos.map(({ id, name, capturedAt }) => ({
    id,
    name,
    capturedAtMs: Date.parse(capturedAt),
    modifiedAtMs: 0,
    hashes: [],
    sizeBytes: 9_400_000,
  })),
  partialCount: 4,
  cloudOnlyCount: 120,
  listState: { status: 'ready' },
  isApplePhotos: true,
  getThumbnailUri: (id) => drawSamplePhoto(id).uri,
  onFreeUp: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(FreeUpView, {
  review: props,
  android: { ...props, isApplePhotos: false, partialCount: 0, cloudOnlyCount: 0 },
  empty: { ...props, assets: [], partialCount: 0, cloudOnlyCount: 0 },
  loading: { ...props, assets: [], listState: { status: 'loading' } },
  offline: { ...props, assets: [], listState: { status: 'offline' } },
})
