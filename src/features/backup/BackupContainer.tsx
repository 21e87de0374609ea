import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import Power from 'lucide-react-native/icons/power'
import type { ReactElement, ReactNode } from 'react'

import { listSystemFoldersOptions } from '@/api/generated/@tanstack/react-query.gen'
import { showActionSheet } from '@/components/ui/dialogs'
import type { AccessControl } from '@/device/access'
import { useServices } from '@/device/services'
import { useUploadStore } from '@/features/uploads/upload-queue'
import { usePickFiles } from '@/features/uploads/use-pick-files'
import { i18n } from '@/i18n/i18n'

import { sumSizes } from './asset-content'
import type { JobKind } from './backup-job'
import { restartJob, runJobs } from './backup-runner'
import { getPhotoIndex, useBackupJobs, useBackupSettings } from './backup-store'
import { listJobUploads } from './backup-uploads'
import { BackupView } from './BackupView'
import { grantAccess } from './request-access'
import { receiveFiles } from './use-incoming-shares'
import { useSpacePlan } from './use-space-plan'

const t = i18n.getFixedT(null, 'backup')

function showDeniedMenu(kind: JobKind): void {
  const turnOff = (): void => useBackupSettings.setState({ [kind]: false })
  showActionSheet({
    title: t(`jobs.${kind}`),
    actions: [{ icon: Power, label: t('turnOff'), onPress: turnOff }],
  })
}

export function BackupContainer({
  segmentedControl,
}: {
  segmentedControl: ReactNode
}): ReactElement {
  const { addressBook, files, links, photoLibrary } = useServices()
  const pickFiles = usePickFiles()
  const settings = useBackupSettings()
  const jobs = useBackupJobs()
  const heldCount = useUploadStore((uploads) => listJobUploads('messenger', uploads).length)
  const { data: folders } = useQuery(listSystemFoldersOptions())
  const {
    removableAssets = [],
    unprotectedAssets = [],
    inVaultCount = 0,
  } = useSpacePlan().data ?? {}
  const getAccessControl = (kind: JobKind): AccessControl =>
    kind === 'photos' ? photoLibrary : addressBook

  async function toggleJob(kind: JobKind, isEnabled: boolean): Promise<void> {
    if (isEnabled && kind !== 'messenger') await getAccessControl(kind).requestAccess()
    useBackupSettings.setState({ [kind]: isEnabled })
  }

  async function backUpDeletedPhotos(): Promise<void> {
    await getPhotoIndex().requestUploads(unprotectedAssets.map(({ id }) => id))
    restartJob('photos')
  }

  async function importFiles(type: 'files' | 'audio'): Promise<void> {
    const pickedFiles = await pickFiles(
      'documents',
      type === 'audio' ? { mimeTypes: ['audio/*'] } : {},
    )
    if (pickedFiles.length === 0) return
    await receiveFiles(files, pickedFiles)
    await Promise.all(pickedFiles.map(({ path }) => files.deletePath(path)))
  }

  return (
    <BackupView
      heldMessengerFileCount={heldCount}
      inVaultCount={inVaultCount}
      jobs={jobs}
      messengerFileCount={folders?.items.find(({ role }) => role === 'messenger')?.childCount ?? 0}
      onBackUpAgain={() => void backUpDeletedPhotos()}
      onGrantAccess={(kind) =>
        void grantAccess(getAccessControl(kind), links).then(() => restartJob(kind))
      }
      onImport={(type) => void importFiles(type)}
      onOpenPage={(page) => router.push(`/backup/${page}`)}
      onOpenTrash={() => router.push('/drive-trash')}
      onRunNow={() => void runJobs()}
      onShowDeniedMenu={showDeniedMenu}
      onToggleJob={(kind, isEnabled) => void toggleJob(kind, isEnabled)}
      onWifiOnlyChange={(wifiOnly) => useBackupSettings.setState({ wifiOnly })}
      removable={{
        count: removableAssets.length,
        sizeBytes: sumSizes(removableAssets),
        isUpperBound: photoLibrary.isApplePhotos,
      }}
      segmentedControl={segmentedControl}
      settings={settings}
      unprotectedCount={unprotectedAssets.length}
    />
  )
}
