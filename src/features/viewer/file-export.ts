import { hideToast, showToast } from '@/components/ui/toast-store'
import type { FileStorage, LocalPath } from '@/device/file-storage'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import { getLocalCopy } from './file-cache'
import type { ViewableFile } from './viewer-model'

const PROGRESS_DELAY_MS = 400
const PROGRESS_TOAST_DURATION_MS = 60 * 60_000

/** Shows the progress in a toast. Resolves to null after a cancellation or a reported failure. */
async function downloadWithToast(
  files: FileStorage,
  file: ViewableFile,
): Promise<LocalPath | null> {
  const controller = new AbortController()
  let receivedBytes = 0
  let isToastShown = false
  const timer = setInterval(() => {
    if (controller.signal.aborted) return
    const percentage = Math.min(100, Math.floor((100 * receivedBytes) / (file.sizeBytes || 1)))
    isToastShown = true
    showToast({
      message: i18n.t('viewer:downloadingFile', {
        name: file.name,
        percentage: String(percentage),
      }),
      action: { label: i18n.t('cancel'), onPress: () => controller.abort() },
      durationMs: PROGRESS_TOAST_DURATION_MS,
    })
  }, PROGRESS_DELAY_MS)
  const path = await getLocalCopy(files, file, {
    signal: controller.signal,
    onProgress: (byteCount) => (receivedBytes = byteCount),
  }).catch(() => null)
  clearInterval(timer)
  if (isToastShown) hideToast()
  if (controller.signal.aborted) return null
  if (!path) showToast({ message: i18n.t('viewer:downloadFailed', { name: file.name }) })
  return path
}

/** Downloads `file` and opens the system share sheet. It reports failures to the user itself. */
export async function shareFile(services: DeviceServices, file: ViewableFile): Promise<void> {
  const path = await downloadWithToast(services.files, file)
  if (!path) return
  await services.shareSheet
    .shareFile({ path, mime: file.mime })
    .catch(() => showToast({ message: i18n.t('viewer:shareFailed', { name: file.name }) }))
}

/** Downloads `file` and hands it to another app. It reports failures to the user itself. */
export async function openInOtherApp(services: DeviceServices, file: ViewableFile): Promise<void> {
  const path = await downloadWithToast(services.files, file)
  if (!path) return
  await services.shareSheet
    .openInOtherApp({ path, mime: file.mime })
    .catch(() => showToast({ message: i18n.t('viewer:noApp', { name: file.name }) }))
}
