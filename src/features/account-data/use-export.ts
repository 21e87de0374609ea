import { lightFormat } from 'date-fns/lightFormat'
import { useState } from 'react'

import { getAuthorizedSource } from '@/api/client'
import type { ExportKind } from '@/api/generated'
import { USER_CACHE_DIRECTORY } from '@/device/file-storage'
import { useServices } from '@/device/services'
import { shareFile } from '@/features/viewer/file-export'
import { useAbortableTask } from '@/lib/use-abortable-task'

import type { ExportDownload, ExportViewProps } from './ExportView'

const EXPORT_DIRECTORY = `${USER_CACHE_DIRECTORY}/exports`

/** Downloads one archive at a time and opens the share sheet. Unmounting cancels the download. */
export function useExport(): Pick<
  ExportViewProps,
  'download' | 'failedKind' | 'onExport' | 'onCancel'
> {
  const services = useServices()
  const [download, setDownload] = useState<ExportDownload>()
  const [failedKind, setFailedKind] = useState<ExportKind>()
  const { startTask, abortTask } = useAbortableTask()

  async function exportArchive(kind: ExportKind): Promise<void> {
    const signal = startTask()
    const name = `dialpost-${kind}-${lightFormat(new Date(), 'yyyy-MM-dd')}.zip`
    const localPath = `${EXPORT_DIRECTORY}/${kind}/${name}`
    setFailedKind(undefined)
    setDownload({ kind, receivedBytes: 0 })
    try {
      // Another app may read a shared archive after the sheet closes, so only its successor deletes it.
      await services.files.deletePath(`${EXPORT_DIRECTORY}/${kind}`)
      await services.files.downloadFile(getAuthorizedSource(`/me/export/${kind}`), localPath, {
        signal,
        onProgress: (receivedBytes) => setDownload((current) => current && { kind, receivedBytes }),
      })
    } catch {
      if (!signal.aborted) setFailedKind(kind)
      return
    } finally {
      setDownload(undefined)
    }
    const sizeBytes = (await services.files.getSize(localPath)) ?? 0
    if (!signal.aborted)
      await shareFile(services, { name, mime: 'application/zip', sizeBytes, localPath })
  }

  return {
    download,
    failedKind,
    onExport: (kind) => void exportArchive(kind),
    onCancel: abortTask,
  }
}
