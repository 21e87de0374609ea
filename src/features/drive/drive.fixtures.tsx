import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '@/components/ui/segmented-control'
import type { QueuedUpload } from '@/features/uploads/upload-queue'
import { sampleUploads, uploadProps } from '@/features/uploads/uploads.fixtures'
import { UploadStatusView } from '@/features/uploads/UploadStatusView'
import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { FileBrowserView, type FileBrowserViewProps } from './FileBrowserView'
import { createSampleFile, getSampleThumbnail, sampleFiles, sampleFolders } from './sample-files'

export function SampleSegments({
  value,
}: {
  value: 'files' | 'vault' | 'groups' | 'backup'
}): ReactElement {
  const { t } = useTranslation('drive')
  const options = (['files', 'vault', 'groups', 'backup'] as const).map((segment) => ({
    value: segment,
    label: t(`segments.${segment}`),
  }))
  return <SegmentedControl onChange={noop} options={options} value={value} />
}

function renderUploads(uploads: QueuedUpload[], isOnline = true): ReactElement {
  return (
    <UploadStatusView {...uploadProps} isOnline={isOnline} onShowAll={noop} uploads={uploads} />
  )
}

export const browserProps: FileBrowserViewProps = {
  files: [...sampleFolders, ...sampleFiles],
  listState: { status: 'ready' },
  breadcrumbs: [{ name: i18n.t('drive:myDrive') }],
  layout: 'list',
  sorting: { sort: 'date', order: 'desc' },
  query: '',
  searchText: null,
  selectedIds: new Set(),
  isOffline: false,
  isFolderMissing: false,
  segmentedControl: <SampleSegments value="files" />,
  getThumbnail: getSampleThumbnail,
  onOpen: noop,
  onToggle: noop,
  onShowFileMenu: noop,
  onOpenBreadcrumb: noop,
  onShowSortMenu: noop,
  onLayoutChange: noop,
  onSearchTextChange: noop,
  onUpload: noop,
  onCreateFolder: noop,
  onShowMenu: noop,
  onSelectAll: noop,
  onEndSelection: noop,
  onMoveSelection: noop,
  onDeleteSelection: noop,
}

const withoutFiles = { ...browserProps, files: [] }
const selectedIds = new Set(['West Lake.heic', 'Launch plan.pdf'])
const breadcrumbs = [
  { name: i18n.t('drive:myDrive') },
  { folderId: 'contracts', name: 'Contracts' },
  { folderId: 'renewals', name: '续约合同及补充协议' },
]
const longNames = [
  '华东区域第一季度市场推广方案与预算审批材料（最终修订版）请勿外传 🎉.docx',
  'IMG_20260108_093015_HDR_edited_final_copy_for_the_printer_do_not_delete.png',
].map((name) => createSampleFile(name, { sizeBytes: 48_000 }))

export const fixtures = defineFixtures(
  FileBrowserView,
  {
    uploading: { ...browserProps, uploadStatus: renderUploads([sampleUploads.uploading]) },
    grid: { ...browserProps, layout: 'grid' },
    selecting: { ...browserProps, selectedIds },
    selectingInLongFolder: { ...browserProps, selectedIds, hasNextPage: true },
    selectingInGrid: { ...browserProps, layout: 'grid', selectedIds },
    longNames: { ...browserProps, breadcrumbs, files: longNames },
    storageFull: {
      ...browserProps,
      uploadStatus: renderUploads([sampleUploads.paused, sampleUploads.storageFull]),
    },
    duplicate: { ...browserProps, uploadStatus: renderUploads([sampleUploads.duplicate]) },
    offline: {
      ...browserProps,
      isOffline: true,
      uploadStatus: renderUploads([sampleUploads.queued], false),
    },
    search: { ...browserProps, files: sampleFiles.slice(0, 2), query: 'la', searchText: 'la' },
    noResults: { ...withoutFiles, query: 'passport', searchText: 'passport' },
    empty: withoutFiles,
    emptyFolder: { ...withoutFiles, breadcrumbs },
    missingFolder: { ...withoutFiles, breadcrumbs, isFolderMissing: true },
    loading: { ...withoutFiles, listState: { status: 'loading' } },
    error: { ...withoutFiles, listState: { status: 'error' } },
  },
  { tab: 'drive' },
)
