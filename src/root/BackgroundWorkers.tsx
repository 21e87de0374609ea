import type { ReactElement } from 'react'

import { AccountCacheWorker } from '@/features/accounts/AccountCacheWorker'
import { AlertWorker } from '@/features/alerts/AlertWorker'
import { BackupWorker } from '@/features/backup/BackupWorker'
import { SignInNoticeWorker } from '@/features/devices/SignInNoticeWorker'
import { InboxPrefetchWorker } from '@/features/inbox/InboxPrefetchWorker'
import { NotesWorker } from '@/features/notes/NotesWorker'
import { OutboxWorker } from '@/features/outbox/OutboxWorker'
import { SupportWorker } from '@/features/support/SupportWorker'
import { UploadQueueWorker } from '@/features/uploads/UploadQueueWorker'
import { VaultWorker } from '@/features/vault/VaultWorker'

import { SyncWorker } from './SyncWorker'

/** The components that render nothing and run for as long as a user is signed in. */
export function BackgroundWorkers(): ReactElement {
  return (
    <>
      <SyncWorker />
      <AccountCacheWorker />
      <InboxPrefetchWorker />
      <AlertWorker />
      <SignInNoticeWorker />
      <SupportWorker />
      <UploadQueueWorker />
      <VaultWorker />
      <OutboxWorker />
      <NotesWorker />
      <BackupWorker />
    </>
  )
}
