import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { PickerView, type PickerViewProps } from './PickerView'
import { getSampleThumbnail, sampleFiles, sampleFolders } from './sample-files'

const moveProps: PickerViewProps = {
  title: i18n.t('drive:picker.moveTitle'),
  emptyTitle: i18n.t('drive:picker.noFolders'),
  files: sampleFolders,
  listState: { status: 'ready' },
  breadcrumbs: [{ name: i18n.t('drive:myDrive') }],
  confirmAction: { label: i18n.t('drive:picker.moveHere'), disabled: false, onPress: noop },
  secondaryAction: { label: i18n.t('drive:newFolder'), onPress: noop },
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
    breadcrumbs: [{ name: i18n.t('drive:myDrive') }, { folderId: 'contracts', name: 'Contracts' }],
  },
  attach: {
    ...moveProps,
    title: i18n.t('drive:picker.attachTitle'),
    files: [...sampleFolders, ...sampleFiles],
    selectedIds: new Set(['Launch plan.pdf']),
    confirmAction: {
      label: i18n.t('drive:picker.attachCount', { count: 1 }),
      disabled: false,
      onPress: noop,
    },
    secondaryAction: undefined,
  },
})
