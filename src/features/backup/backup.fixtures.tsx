import { SampleSegments } from '@/features/drive/drive.fixtures'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { type BackupJob, IDLE_JOB } from './backup-job'
import { BackupView, type BackupViewProps } from './BackupView'

const lastRunAt = getPastTime({ hours: 2 })
const photos: BackupJob = {
  state: 'done',
  itemsTotal: 2418,
  itemsDone: 2418,
  itemsFailed: 0,
  lastRunAt,
}
const unfinishedPhotos: BackupJob = { ...photos, itemsDone: 1886, secondsLeft: 340 }

const props: BackupViewProps = {
  segmentedControl: <SampleSegments value="backup" />,
  settings: { photos: true, contacts: true, messenger: true, wifiOnly: true, albumIds: null },
  jobs: {
    photos,
    contacts: { ...photos, itemsTotal: 214, itemsDone: 214 },
    messenger: { ...IDLE_JOB, state: 'done', lastRunAt },
  },
  messengerFileCount: 112,
  heldMessengerFileCount: 0,
  removable: { count: 1886, sizeBytes: 6.8 * 1024 ** 3 },
  unprotectedCount: 0,
  inVaultCount: 0,
  onToggleJob: noop,
  onWifiOnlyChange: noop,
  onGrantAccess: noop,
  onShowDeniedMenu: noop,
  onRunNow: noop,
  onBackUpAgain: noop,
  onImport: noop,
  onOpenPage: noop,
  onOpenTrash: noop,
}

function withJobs(jobs: Partial<BackupViewProps['jobs']>): BackupViewProps {
  return { ...props, jobs: { ...props.jobs, ...jobs } }
}

const deniedJob: BackupJob = { ...IDLE_JOB, state: 'failed', reason: 'accessDenied' }

export const fixtures = defineFixtures(
  BackupView,
  {
    running: withJobs({ photos: { ...unfinishedPhotos, state: 'running' }, contacts: deniedJob }),
    done: props,
    off: {
      ...props,
      settings: { ...props.settings, photos: false, contacts: false, messenger: false },
      heldMessengerFileCount: 2,
      removable: { count: 0, sizeBytes: 0 },
    },
    paused: withJobs({ photos: { ...unfinishedPhotos, state: 'paused', reason: 'needsWifi' } }),
    offline: withJobs({ photos: { ...unfinishedPhotos, state: 'paused', reason: 'offline' } }),
    denied: { ...withJobs({ photos: deniedJob }), removable: { count: 0, sizeBytes: 0 } },
    storageFull: withJobs({
      photos: { ...unfinishedPhotos, state: 'failed', reason: 'storageFull' },
    }),
    notices: {
      ...withJobs({ photos: { ...photos, itemsDone: 2415, itemsFailed: 3, isLimited: true } }),
      unprotectedCount: 12,
    },
  },
  { tab: 'drive' },
)
