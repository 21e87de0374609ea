import { useEffect } from 'react'

import { showToast } from '@/components/ui/toast-store'
import type { FileStorage } from '@/device/file-storage'
import type { SharedInFile } from '@/device/incoming-shares'
import { useServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'
import { coalesceByKey } from '@/lib/coalesce'
import { useSessionStore } from '@/session/session-store'

import { restartJob } from './backup-runner'
import { useBackupSettings } from './backup-store'
import { keepReceivedFile } from './messenger-job'

const t = i18n.getFixedT(null, 'backup')

function describeReceipt(count: number, failedCount: number): string {
  if (count === 0) return t('received.noFiles')
  if (failedCount > 0) return t('received.failed', { count: failedCount })
  if (!useSessionStore.getState().session) return t('received.signedOut', { count })
  return t(useBackupSettings.getState().messenger ? 'received.added' : 'received.off', { count })
}

/** Copies shared or picked files at once, and tells the user what happens to them. */
export async function receiveFiles(
  files: FileStorage,
  receivedFiles: SharedInFile[],
): Promise<void> {
  const results = await Promise.allSettled(
    receivedFiles.map((file) => keepReceivedFile(files, file)),
  )
  const failedCount = results.filter(({ status }) => status === 'rejected').length
  showToast({ message: describeReceipt(receivedFiles.length, failedCount) })
  restartJob('messenger')
}

/** Takes files from the system share sheet, whether or not a user is signed in. */
export function useIncomingShares(): void {
  const { appLifecycle, files, incomingShares, links } = useServices()
  useEffect(() => {
    const receiveOnce = (): Promise<void> =>
      incomingShares
        .receiveShare((sharedFiles) => receiveFiles(files, sharedFiles))
        .catch(() => showToast({ message: t('received.unreadable') }))
    const requestReceipt = coalesceByKey(receiveOnce, 0)
    const checkForShare = (): void => requestReceipt('share')
    checkForShare()
    // Beside the chat in split screen, the app gets the share's URL without becoming active again.
    const unsubscribers = [
      appLifecycle.subscribe(checkForShare),
      links.observeIncomingUrls(checkForShare),
    ]
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
  }, [appLifecycle, files, incomingShares, links])
}
