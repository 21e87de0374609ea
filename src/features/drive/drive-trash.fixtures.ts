import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { sampleFiles, sampleFolders } from './sample-files'
import { TrashView, type TrashViewProps } from './TrashView'

const props: TrashViewProps = {
  files: [...sampleFolders.slice(-1), ...sampleFiles.slice(0, 3)].map((file, index) => ({
    ...file,
    deletedAt: getPastTime({ days: index * 10 }),
  })),
  listState: { status: 'ready' },
  isEmptying: false,
  onBack: noop,
  onRestore: noop,
  onShowFileMenu: noop,
  onEmptyTrash: noop,
}

export const fixtures = defineFixtures(TrashView, { files: props, empty: { ...props, files: [] } })
