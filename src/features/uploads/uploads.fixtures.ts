import { defineFixtures, noop } from '@/lib/fixtures'

import type { QueuedUpload } from './upload-queue'
import { UploadListView } from './UploadListView'

const MB = 1024 * 1024

function createUpload(name: string, fields: Partial<QueuedUpload>): QueuedUpload {
  return {
    id: name,
    owner: 'drive',
    path: name,
    ownsFile: true,
    name,
    mime: '',
    target: {},
    state: 'queued',
    sequenceNumber: 1,
    sizeBytes: 24 * MB,
    uploadedBytes: 0,
    ...fields,
  }
}

export const sampleUploads = {
  uploading: createUpload('Site visit.mp4', {
    state: 'uploading',
    sizeBytes: 296 * MB,
    uploadedBytes: 184 * MB,
  }),
  paused: createUpload('Interview.m4a', { state: 'paused', uploadedBytes: 8 * MB }),
  queued: createUpload('预算表.xlsx', {}),
  done: createUpload('Sunset.jpg', { state: 'done', uploadedBytes: 24 * MB }),
  duplicate: createUpload('Launch plan.pdf', { state: 'done', isDuplicate: true }),
  storageFull: createUpload('Wedding.mov', { state: 'failed', errorCode: 'storageFull' }),
}

export const uploadProps = {
  uploads: Object.values(sampleUploads),
  isOnline: true,
  onPause: noop,
  onResume: noop,
  onRemove: noop,
}

export const fixtures = defineFixtures(UploadListView, { list: { ...uploadProps, onClose: noop } })
