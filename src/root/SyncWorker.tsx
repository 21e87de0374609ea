import { useEffect, useLayoutEffect } from 'react'

import { getErrorMessage } from '@/api/error-message'
import { startLiveEvents } from '@/api/live-events'
import { startMutationQueue } from '@/api/offline-mutations'
import { pendingMutations } from '@/api/pending-mutations'
import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'
import { useReportUnsentWork } from '@/session/unsent-work'
import { useCurrentUser } from '@/session/use-current-user'
import { countRecords } from '@/storage/record-store'

function showRefusal(error: unknown): void {
  showToast({ message: i18n.t('app:changeRefused', { reason: getErrorMessage(error) }) })
}

/** Receives the server's changes, and sends the changes made on this device. */
export function SyncWorker(): null {
  // An observed query is never evicted, so the user is always cached.
  useCurrentUser()
  // A layout effect runs before any query mounts, so the queries' refetches can be deferred.
  useLayoutEffect(() => startLiveEvents(), [])
  useEffect(() => startMutationQueue(showRefusal), [])
  useReportUnsentWork('mutations', pendingMutations.useRecords(countRecords))
  return null
}
