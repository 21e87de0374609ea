import { defineFixtures, noop } from '@/lib/fixtures'

import { PickerView, type PickerViewProps } from './PickerView'
import { getSampleThumbnail, sampleFiles, sampleFolders } from './sample-files'

const moveProps: PickerViewProps = {
  title: 'Move to',
  emptyTitle: 'No folders here',
  files: sampleFolders,
  listState: { status: 'ready' },
  breadcrumbs: [{ name: 'My drive' }],
  confirmAction: { label: 'Move here', disabled: false, onPress: noop },
  secondaryAction: { label: 'New folder', onPress: noop },
  getThumbnail: getSampleThumbnail,
  onPress: noop,
  onOpenBreadcrumb: noop,
  onClose: noop,
}

export const fixtures = defineFixtures(PickerView, {
  move: moveProps,
  noFolders: {
    ...moveProps,
    files: [],
    breadcrumbs: [{ name: 'My drive' }, { folderId: 'contracts', name: 'Contracts' }],
  },
  attach: {
    ...moveProps,
    title: 'Attach from drive',
    files: [...sampleFolders, ...sampleFiles],
    selectedIds: new Set(['Launch plan.pdf']),
    confirmAction: { label: 'Attach 1 file', disabled: false, onPress: noop },
    secondaryAction: undefined,
  },
})
