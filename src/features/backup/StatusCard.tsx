import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Pause from 'lucide-react-native/icons/pause'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import type { BackupJob } from './backup-job'
import type { BackupStatus } from './backup-model'
import { JobProgress } from './JobProgress'

const appearances = {
  off: { icon: CloudUpload, color: 'textSecondary' },
  running: { icon: CloudUpload, color: 'accentDrive' },
  paused: { icon: Pause, color: 'accentNotes' },
  failed: { icon: CircleAlert, color: 'danger' },
  incomplete: { icon: CircleAlert, color: 'accentNotes' },
  done: { icon: CloudCheck, color: 'accentDrive' },
} as const

interface StatusCardProps {
  status: BackupStatus
  job: BackupJob
  onRunNow: () => void
}

export function StatusCard({
  status: { state, kind },
  job,
  onRunNow,
}: StatusCardProps): ReactElement {
  const { t } = useTranslation('backup')
  const { formatDateTime } = useFormatters()
  const lastRun = job.lastRunAt
    ? t('status.lastRun', { time: formatDateTime(job.lastRunAt) })
    : t('status.firstRun')
  const reason = job.reason && t(`reasons.${job.reason}`)
  // A pause holds every job, but a failure only one.
  const detail = state === 'failed' ? `${t(`jobs.${kind}`)} · ${reason}` : (reason ?? lastRun)
  const isUnderWay = state === 'running' || state === 'paused'
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.heading}>
        <IconTile {...appearances[state]} size={44} />
        <View style={styles.texts}>
          <Text variant="headline">
            {state === 'running' ? t(`status.running.${kind}`) : t(`status.${state}`)}
          </Text>
          <Text color="textTertiary" variant="caption">
            {state === 'off' ? t('status.offMessage') : detail}
          </Text>
        </View>
        {state !== 'off' && !isUnderWay && (
          <IconButton icon={RefreshCw} label={t('status.backUpNow')} onPress={onRunNow} />
        )}
      </View>
      {isUnderWay && job.itemsTotal > 0 && (
        <JobProgress
          doneCount={job.itemsDone}
          isPaused={state === 'paused'}
          label={t('status.progress')}
          secondsLeft={job.secondsLeft}
          totalCount={job.itemsTotal}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
})
