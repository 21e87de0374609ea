import Contact from 'lucide-react-native/icons/contact'
import Images from 'lucide-react-native/icons/images'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { useFormatters } from '@/lib/use-formatters'

import type { BackupJob, JobKind } from './backup-job'
import { countWaiting } from './backup-model'

export const jobIcons = { photos: Images, contacts: Contact, messenger: MessageCircle }

interface JobRowProps {
  kind: JobKind
  job: BackupJob
  isEnabled: boolean
  backedUpCount: number
  /** Messenger files that wait while the job is off. */
  heldCount: number
  onToggle: (isEnabled: boolean) => void
  onGrantAccess: () => void
  onShowDeniedMenu: () => void
}

function useSubtitle({ kind, job, isEnabled, backedUpCount, heldCount }: JobRowProps): string {
  const { t } = useTranslation('backup')
  const { formatListTime } = useFormatters()
  if (!isEnabled)
    return heldCount > 0 ? t('waitingCount', { count: heldCount }) : t(`jobHints.${kind}`)
  if (job.state === 'failed') return t(`reasons.${job.reason ?? 'unknown'}`)
  if (job.state === 'paused') return t('pausedCount', { count: countWaiting(job) })
  if (job.state === 'running') return t('waitingCount', { count: countWaiting(job) })
  const isUnused = kind === 'messenger' && backedUpCount === 0
  if (isUnused || !job.lastRunAt) return t(`jobHints.${kind}`)
  const outcome =
    backedUpCount > 0 ? t(`backedUp.${kind}`, { count: backedUpCount }) : t('nothingNew')
  return `${outcome} · ${formatListTime(job.lastRunAt)}`
}

export function JobRow(props: JobRowProps): ReactElement {
  const { kind, job, isEnabled } = props
  const { t } = useTranslation(['backup', 'common'])
  const hasFailed = isEnabled && job.state === 'failed'
  const content = {
    icon: jobIcons[kind],
    title: t(`jobs.${kind}`),
    subtitle: useSubtitle(props),
    subtitleColor: hasFailed ? 'danger' : undefined,
  } as const
  if (!hasFailed || job.reason !== 'accessDenied') {
    return <SwitchRow {...content} onValueChange={props.onToggle} value={isEnabled} />
  }
  return (
    <ListRow
      {...content}
      onPress={props.onShowDeniedMenu}
      trailing={
        <Button
          label={t('common:grantAccess')}
          onPress={props.onGrantAccess}
          size="small"
          variant="secondary"
        />
      }
    />
  )
}
