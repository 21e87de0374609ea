import { createSampleFile } from '@/features/drive/sample-files'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { SnapshotsView, type SnapshotsViewProps } from './SnapshotsView'

const props: SnapshotsViewProps = {
  files: [0, 1, 12, 45].map((days) =>
    createSampleFile(String(days), {
      sizeBytes: 48_000 - days * 90,
      capturedAt: getPastTime({ days, minutes: days * 17 }),
    }),
  ),
  listState: { status: 'ready' },
  onRestore: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(SnapshotsView, {
  snapshots: props,
  restoring: { ...props, restoringId: '1' },
  empty: { ...props, files: [] },
  loading: { ...props, files: [], listState: { status: 'loading' } },
  error: { ...props, files: [], listState: { status: 'error' } },
})
