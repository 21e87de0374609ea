import { router } from 'expo-router'
import { type ReactElement, useEffect, useState } from 'react'

import { confirmAction } from '@/components/ui/dialogs'
import { removeUpload } from '@/features/uploads/upload-queue'
import { i18n } from '@/i18n/i18n'

import type { ItemFailure } from './backup-job'
import type { BackupJobs } from './backup-model'
import { restartJob } from './backup-runner'
import { useBackupJobs } from './backup-store'
import { FailuresView } from './FailuresView'
import { listFailures, retryFailures } from './item-failures'

async function confirmDiscard({ id, kind, name }: ItemFailure): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('backup:failures.discardTitle', { name }),
    message: i18n.t('backup:failures.discardMessage'),
    confirmLabel: i18n.t('remove'),
    isDestructive: true,
  })
  if (!isConfirmed) return
  await removeUpload(id)
  restartJob(kind)
}

function haveFailuresChanged(jobs: BackupJobs, previous: BackupJobs): boolean {
  return (
    jobs.photos.itemsFailed !== previous.photos.itemsFailed || jobs.messenger !== previous.messenger
  )
}

export function FailuresContainer(): ReactElement {
  const [failures, setFailures] = useState(listFailures)
  useEffect(
    () =>
      useBackupJobs.subscribe((jobs, previous) => {
        if (haveFailuresChanged(jobs, previous)) setFailures(listFailures())
      }),
    [],
  )
  return (
    <FailuresView
      failures={failures}
      onBack={() => router.back()}
      onDiscard={(failure) => void confirmDiscard(failure)}
      onRetry={(chosenFailures) => void retryFailures(chosenFailures)}
    />
  )
}
