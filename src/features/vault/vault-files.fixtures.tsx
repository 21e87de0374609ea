import { SampleSegments } from '@/features/drive/drive.fixtures'
import { i18n } from '@/i18n/i18n'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import type { ImportRow, ImportStatus, ReadableEntry } from './vault-model'
import { VaultFilesView, type VaultFilesViewProps } from './VaultFilesView'

function createEntry(name: string, mime: string, sizeBytes: number, days = 0): ReadableEntry {
  const file = { id: name, sizeBytes, createdAt: getPastTime({ days }) }
  return { kind: 'readable', file, metadata: { name, mime, sizeBytes, fileKey: '' } }
}

function createImport(name: string, mime: string, status: ImportStatus): ImportRow {
  return { kind: 'import', id: name, metadata: createEntry(name, mime, 0).metadata, status }
}

const passport = createEntry('Passport.jpg', 'image/jpeg', 2_400_000)

const props: VaultFilesViewProps = {
  entries: [
    passport,
    createEntry(
      '房屋租赁合同（2027年续签，双方已签字盖章的最终版本）.pdf',
      'application/pdf',
      860_000,
      1,
    ),
    createEntry('Recovery codes.txt', 'text/plain', 1_200, 9),
    createEntry('Home inventory.mp4', 'video/mp4', 184_000_000, 40),
  ],
  imports: [],
  listState: { status: 'ready' },
  segmentedControl: <SampleSegments value="vault" />,
  onAdd: noop,
  onLock: noop,
  onShowSettings: noop,
  onOpen: noop,
  onShowFileMenu: noop,
  onRetryImport: noop,
  onCancelImport: noop,
}

export const fixtures = defineFixtures(
  VaultFilesView,
  {
    list: props,
    importing: {
      ...props,
      entries: [
        { kind: 'unreadable', file: passport.file, message: i18n.t('vault:errors.fileDamaged') },
      ],
      imports: [
        createImport('Will.pdf', 'application/pdf', { stage: 'verifying' }),
        createImport('ID card.jpg', 'image/jpeg', { stage: 'uploading', fraction: 0.7 }),
        createImport('Interview.m4a', 'audio/mp4', { stage: 'encrypting', fraction: 0.3 }),
        createImport('Tax return.pdf', 'application/pdf', { stage: 'waitingForNetwork' }),
        createImport('Wedding.mov', 'video/quicktime', {
          stage: 'failed',
          canRetry: true,
          message: i18n.t('drive:errors.storageFull'),
        }),
        createImport('Scan.pdf', 'application/pdf', {
          stage: 'failed',
          canRetry: false,
          message: i18n.t('vault:errors.sourceDeleted'),
        }),
      ],
    },
    empty: { ...props, entries: [] },
    loading: { ...props, entries: [], listState: { status: 'loading' } },
    error: { ...props, entries: [], listState: { status: 'error' } },
    offline: { ...props, entries: [], listState: { status: 'offline' } },
  },
  { tab: 'drive' },
)
