import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'

import type { LocalPath } from '@/device/file-storage'
import { type DeviceServices, ServicesContext, useServices } from '@/device/services'
import { shareFile } from '@/features/viewer/file-export'
import { FileViewerContainer } from '@/features/viewer/FileViewerContainer'
import type { ViewableFile } from '@/features/viewer/viewer-model'

import { DecryptionView } from './DecryptionView'
import { decryptToCache, exportCopy } from './plaintext-files'
import { getVaultErrorMessage } from './vault-error'
import type { ReadableEntry } from './vault-model'
import { recordActivity } from './vault-session'

export interface OpenedFile {
  entry: ReadableEntry
  /** Opens the share sheet once the file is decrypted. */
  isExport: boolean
}

/** Makes the shared viewer hand files to other apps through `exportCopy`. */
function wrapShareSheet(services: DeviceServices): DeviceServices {
  const { files, shareSheet } = services
  return {
    ...services,
    shareSheet: {
      ...shareSheet,
      shareFile: (file) => exportCopy(files, file, shareSheet.shareFile),
      openInOtherApp: (file) => exportCopy(files, file, shareSheet.openInOtherApp),
    },
  }
}

export function VaultViewerContainer({
  entry,
  isExport,
  onClose,
}: OpenedFile & { onClose: () => void }): ReactElement {
  const services = wrapShareSheet(useServices())
  const [progress, setProgress] = useState<{ fraction: number; errorMessage?: string }>({
    fraction: 0,
  })
  const [file, setFile] = useState<ViewableFile>()
  const [attemptNumber, setAttemptNumber] = useState(1)

  const startDecryption = useEffectEvent((controller: AbortController) => {
    const showProgress = (fraction: number): void => {
      recordActivity()
      setProgress({ fraction })
    }
    const showFile = (localPath: LocalPath): void => {
      if (controller.signal.aborted) return
      const { name, mime, sizeBytes } = entry.metadata
      const decryptedFile = { name, mime, sizeBytes, localPath }
      setFile(decryptedFile)
      if (isExport) void shareFile(services, decryptedFile)
    }
    decryptToCache(services, entry, controller, showProgress).then(showFile, (error: unknown) => {
      if (controller.signal.aborted) return
      setProgress({ fraction: 0, errorMessage: getVaultErrorMessage(error) })
    })
  })
  useEffect(() => {
    const controller = new AbortController()
    startDecryption(controller)
    return () => controller.abort()
  }, [attemptNumber])

  if (file) {
    return (
      <ServicesContext value={services}>
        <FileViewerContainer backIcon="close" file={file} onBack={onClose} />
      </ServicesContext>
    )
  }
  const retryDecryption = (): void => {
    setProgress({ fraction: 0 })
    setAttemptNumber(attemptNumber + 1)
  }
  return (
    <DecryptionView
      {...progress}
      metadata={entry.metadata}
      onClose={onClose}
      onRetry={retryDecryption}
    />
  )
}
