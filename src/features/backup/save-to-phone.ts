import type { DriveFile } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import type { DeviceServices } from '@/device/services'
import { toViewableFile } from '@/features/drive/drive-model'
import { getLocalCopy } from '@/features/viewer/file-cache'
import { i18n } from '@/i18n/i18n'

import { offerSettings } from './request-access'

const PROGRESS_TOAST_DURATION_MS = 60 * 60_000

const t = i18n.getFixedT(null, 'backup')

/** Adds the originals to the photo library. It shows progress, and reports failures itself. */
export async function saveToPhone(
  { files, links, photoLibrary }: DeviceServices,
  driveFiles: DriveFile[],
): Promise<void> {
  const access = (await photoLibrary.requestAccess()) ?? (await photoLibrary.getAccess())
  if (access === 'denied')
    return offerSettings(links, t('photoAccess.title'), t('photoAccess.message'))

  const controller = new AbortController()
  const { signal } = controller
  let savedCount = 0
  for (const file of driveFiles) {
    if (signal.aborted) break
    showToast({
      message: t('timeline.saving', {
        number: String(savedCount + 1),
        total: String(driveFiles.length),
      }),
      action: { label: i18n.t('cancel'), onPress: () => controller.abort() },
      durationMs: PROGRESS_TOAST_DURATION_MS,
    })
    try {
      const path = await getLocalCopy(files, toViewableFile(file), { signal })
      await photoLibrary.saveFile(path)
      savedCount += 1
      await files.deletePath(path)
    } catch {
      if (!signal.aborted)
        return showToast({ message: t('timeline.saveFailed', { name: file.name }) })
    }
  }
  showToast({ message: t('timeline.saved', { count: savedCount }) })
}
