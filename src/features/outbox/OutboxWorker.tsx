import { useEffect } from 'react'

import { useServices } from '@/device/services'
import { useReportUnsentWork } from '@/session/unsent-work'
import { countRecords } from '@/storage/record-store'

import { localDrafts } from './local-drafts'
import { startOutboxScheduler } from './outbox-scheduler'
import { queuedSends, releaseQueuedSends } from './queued-sends'

/** Takes the drafts and sends of this device to the server. */
export function OutboxWorker(): null {
  const { appLifecycle } = useServices()
  useEffect(() => startOutboxScheduler(), [])
  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'background') void releaseQueuedSends()
      }),
    [appLifecycle],
  )

  const sendCount = queuedSends.useRecords(countRecords)
  const draftCount = localDrafts.useRecords(
    (records) =>
      Object.values(records).filter(({ state }) => state !== 'synced' && state !== 'deleted')
        .length,
  )
  useReportUnsentWork('outbox', sendCount + draftCount)
  return null
}
