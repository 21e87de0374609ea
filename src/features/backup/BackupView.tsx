import AudioLines from 'lucide-react-native/icons/audio-lines'
import BookUser from 'lucide-react-native/icons/book-user'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import FilePlus from 'lucide-react-native/icons/file-plus'
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end'
import Wifi from 'lucide-react-native/icons/wifi'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import { JOB_KINDS, type JobKind } from './backup-job'
import { type BackupJobs, getBackupStatus } from './backup-model'
import type { BackupSettings } from './backup-store'
import { JobRow } from './JobRow'
import { StatusCard } from './StatusCard'

export type BackupPage = 'albums' | 'photos' | 'contacts' | 'failures' | 'free-up'

export interface BackupViewProps {
  segmentedControl: ReactNode
  settings: BackupSettings
  jobs: BackupJobs
  messengerFileCount: number
  heldMessengerFileCount: number
  /** With `isUpperBound`, the size includes any items that are only in iCloud. */
  removable: { count: number; sizeBytes: number; isUpperBound?: boolean }
  /** The photos on this phone whose copies the user deleted from the drive. */
  unprotectedCount: number
  /** The photos on this phone whose copies the user moved to the vault. */
  inVaultCount: number
  onToggleJob: (kind: JobKind, isEnabled: boolean) => void
  onWifiOnlyChange: (wifiOnly: boolean) => void
  onGrantAccess: (kind: JobKind) => void
  onShowDeniedMenu: (kind: JobKind) => void
  onRunNow: () => void
  onBackUpAgain: () => void
  onImport: (type: 'files' | 'audio') => void
  onOpenPage: (page: BackupPage) => void
  onOpenTrash: () => void
}

function Notices({ settings, jobs, unprotectedCount, ...props }: BackupViewProps): ReactElement {
  const { t } = useTranslation('backup')
  const enabledJobs = JOB_KINDS.filter((kind) => settings[kind]).map((kind) => jobs[kind])
  const failedCount = enabledJobs.reduce((sum, { itemsFailed }) => sum + itemsFailed, 0)
  const limitedKinds = (['photos', 'contacts'] as const).filter(
    (kind) => settings[kind] && jobs[kind].isLimited && jobs[kind].reason !== 'accessDenied',
  )
  return (
    <>
      {enabledJobs.some(({ reason }) => reason === 'storageFull') && (
        <Banner
          action={{ label: t('openTrash'), onPress: props.onOpenTrash }}
          message={t('storageFull')}
          tone="error"
        />
      )}
      {failedCount > 0 && (
        <Banner
          action={{ label: t('review'), onPress: () => props.onOpenPage('failures') }}
          message={t('failedCount', { count: failedCount })}
        />
      )}
      {limitedKinds.map((kind) => (
        <Banner
          action={{ label: t('limited.action'), onPress: () => props.onGrantAccess(kind) }}
          key={kind}
          message={t(`limited.${kind}`)}
          tone="info"
        />
      ))}
      {settings.photos && unprotectedCount > 0 && (
        <Banner
          action={{ label: t('backUpAgain'), onPress: props.onBackUpAgain }}
          message={t('unprotectedCount', { count: unprotectedCount })}
          tone="info"
        />
      )}
    </>
  )
}

function Settings({ settings, jobs, ...props }: BackupViewProps): ReactElement {
  const { t } = useTranslation('backup')
  const backedUpCounts = {
    photos: Math.max(0, jobs.photos.itemsDone - props.unprotectedCount - props.inVaultCount),
    contacts: jobs.contacts.itemsDone,
    messenger: props.messengerFileCount,
  }
  return (
    <>
      <RowGroup separatorInset={48} title={t('whatToBackUp')}>
        {JOB_KINDS.map((kind) => (
          <JobRow
            backedUpCount={backedUpCounts[kind]}
            heldCount={kind === 'messenger' ? props.heldMessengerFileCount : 0}
            isEnabled={settings[kind]}
            job={jobs[kind]}
            key={kind}
            kind={kind}
            onGrantAccess={() => props.onGrantAccess(kind)}
            onShowDeniedMenu={() => props.onShowDeniedMenu(kind)}
            onToggle={(isEnabled) => props.onToggleJob(kind, isEnabled)}
          />
        ))}
      </RowGroup>
      <RowGroup separatorInset={48}>
        <SwitchRow
          icon={Wifi}
          onValueChange={props.onWifiOnlyChange}
          title={t('wifiOnly')}
          value={settings.wifiOnly}
        />
        <ListRow
          hasChevron
          icon={GalleryVerticalEnd}
          onPress={() => props.onOpenPage('albums')}
          title={t('albums.title')}
          value={settings.albumIds ? String(settings.albumIds.length) : t('albums.allValue')}
        />
      </RowGroup>
    </>
  )
}

function PhoneSpace({ removable, onOpenPage }: BackupViewProps): ReactElement {
  const { t } = useTranslation('backup')
  const { formatSize } = useFormatters()
  const size = formatSize(removable.sizeBytes)
  return (
    <RowGroup title={t('onThisPhone')}>
      <View style={styles.space}>
        <View style={styles.spaceTexts}>
          <Text variant="title">{removable.isUpperBound ? t('maximumSize', { size }) : size}</Text>
          <Text color="textTertiary" variant="caption">
            {t('safeCount', { count: removable.count })}
          </Text>
        </View>
        <Button label={t('freeUp.title')} onPress={() => onOpenPage('free-up')} size="small" />
      </View>
    </RowGroup>
  )
}

export function BackupView(props: BackupViewProps): ReactElement {
  const { jobs, onImport, onOpenPage } = props
  const { t } = useTranslation(['backup', 'drive'])
  const status = getBackupStatus(jobs, props.settings)
  return (
    <Screen isScrollable title={t('drive:title')} toolbar={props.segmentedControl}>
      <StatusCard job={jobs[status.kind]} onRunNow={props.onRunNow} status={status} />
      <Notices {...props} />
      <Settings {...props} />
      {props.removable.count > 0 && <PhoneSpace {...props} />}
      <RowGroup separatorInset={48} title={t('inYourDrive')}>
        <ListRow
          hasChevron
          icon={CalendarDays}
          onPress={() => onOpenPage('photos')}
          title={t('timeline.title')}
        />
        <ListRow
          hasChevron
          icon={BookUser}
          onPress={() => onOpenPage('contacts')}
          title={t('snapshots.title')}
        />
      </RowGroup>
      <RowGroup separatorInset={48} title={t('addFiles')}>
        <ListRow icon={FilePlus} onPress={() => onImport('files')} title={t('importFiles')} />
        <ListRow icon={AudioLines} onPress={() => onImport('audio')} title={t('importAudio')} />
      </RowGroup>
    </Screen>
  )
}

const styles = StyleSheet.create({
  space: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.lg,
  },
  spaceTexts: { flexBasis: 140, flexGrow: 1 },
})
