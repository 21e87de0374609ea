import type { ContentSource } from '@/device/file-storage'
import { createSampleFile, drawLandscape } from '@/features/drive/sample-files'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { TimelineView, type TimelineViewProps } from './TimelineView'

export const samplePhotos = [0, 0, 0, 0, 0, 1, 1, 1, 6, 6, 40, 40, 40].map((days, index) =>
  createSampleFile(`IMG_${2418 - index}`, {
    mime: index === 3 ? 'video/quicktime' : 'image/heic',
    capturedAt: getPastTime({ days }),
  }),
)

export function drawSamplePhoto(id: string): ContentSource {
  const hue = (Number(id.slice(-2)) * 67) % 360
  return drawLandscape(`hsl(${hue},70%,84%)`, `hsl(${hue + 20},30%,40%)`)
}

const props: TimelineViewProps = {
  files: samplePhotos,
  listState: { status: 'ready' },
  isSelecting: false,
  selectedIds: new Set(),
  getThumbnail: ({ id }) => drawSamplePhoto(id),
  onOpen: noop,
  onToggle: noop,
  onStartSelection: noop,
  onSelectAll: noop,
  onEndSelection: noop,
  onSave: noop,
  onDelete: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(TimelineView, {
  photos: props,
  selecting: { ...props, isSelecting: true, selectedIds: new Set(['IMG_2418', 'IMG_2416']) },
  empty: { ...props, files: [] },
  loading: { ...props, files: [], listState: { status: 'loading' } },
  error: { ...props, files: [], listState: { status: 'error' } },
  offline: { ...props, files: [], listState: { status: 'offline' } },
})
