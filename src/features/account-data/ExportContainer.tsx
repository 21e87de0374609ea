import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/api/connectivity'
import { getStorageUsageOptions } from '@/api/generated/@tanstack/react-query.gen'
import { useDiscardGuard } from '@/components/common/use-discard-guard'

import { ExportView } from './ExportView'
import { useExport } from './use-export'

export function ExportContainer(): ReactElement {
  const { t } = useTranslation('accountData')
  const isOnline = useIsOnline()
  const usage = useQuery(getStorageUsageOptions()).data
  const exportProps = useExport()
  const isDownloading = exportProps.download !== undefined
  const { setIsDirty } = useDiscardGuard({
    title: t('export.stop.title'),
    message: t('export.stop.message'),
    confirmLabel: t('export.stop.action'),
  })

  useEffect(() => setIsDirty(isDownloading), [isDownloading, setIsDirty])

  return (
    <ExportView
      {...exportProps}
      // `notesBytes` counts the recordings, which are exported with the files.
      estimatedBytes={
        usage ? { mail: usage.mailBytes, files: usage.driveBytes + usage.notesBytes } : {}
      }
      isOnline={isOnline}
      onBack={router.back}
    />
  )
}
