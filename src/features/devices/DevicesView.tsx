import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Session } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { PendingState } from '@/components/ui/pending-state'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { Footnote } from '@/components/ui/footnote'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'

import { getDeviceName } from './device-model'

export interface DevicesViewProps {
  sessions: Session[]
  state: ListState
  /** The session whose revocation is in progress. */
  revokingId?: string
  onRevoke: (session: Session) => void
  onBack: () => void
}

function DeviceRow({
  session,
  trailing,
}: {
  session: Session
  trailing?: ReactNode
}): ReactElement {
  const { t } = useTranslation('devices')
  const { formatDateTime, formatDay } = useFormatters()
  const signedInAt = t('signedInAt', { time: formatDateTime(session.createdAt) })
  const lastUsedAt = t('lastUsedAt', { time: formatDay(session.lastUsedAt) })
  return (
    <ListRow
      leading={<IconTile color={session.isCurrent ? 'accentDrive' : undefined} icon={Smartphone} />}
      subtitle={session.isCurrent ? signedInAt : `${signedInAt}\n${lastUsedAt}`}
      title={getDeviceName(session)}
      trailing={trailing}
    />
  )
}

function DeviceGroups({ sessions, revokingId, onRevoke }: DevicesViewProps): ReactElement {
  const { t } = useTranslation('devices')
  const currentSession = sessions.find(({ isCurrent }) => isCurrent)
  const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent)
  return (
    <>
      <RowGroup title={t('current')}>
        {currentSession && <DeviceRow session={currentSession} />}
      </RowGroup>
      {otherSessions.length > 0 && (
        <RowGroup separatorInset={68} title={t('others')}>
          {otherSessions.map((session) => (
            <DeviceRow
              key={session.id}
              session={session}
              trailing={
                <Button
                  accessibilityLabel={t('signOut.label', { name: getDeviceName(session) })}
                  isLoading={session.id === revokingId}
                  label={t('signOut.action')}
                  onPress={() => onRevoke(session)}
                  size="small"
                  variant="secondary"
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Footnote text={t(otherSessions.length > 0 ? 'advice' : 'noOthers')} />
    </>
  )
}

export function DevicesView(props: DevicesViewProps): ReactElement {
  const { state, onBack } = props
  const { t } = useTranslation(['devices', 'common'])
  const retryAction = { label: t('common:retry'), onPress: () => void state.onRefresh?.() }
  return (
    <Screen isScrollable onBack={onBack} title={t('title')}>
      {state.status === 'ready' && (state.hasRefreshError || state.isPaused) && (
        <Banner
          action={state.isPaused ? undefined : retryAction}
          message={t('common:states.refreshFailed')}
        />
      )}
      {state.status === 'ready' ? (
        <DeviceGroups {...props} />
      ) : (
        <Card isFilling>
          <PendingState
            onRetry={state.onRefresh}
            skeleton={{ rowCount: 3 }}
            status={state.status}
          />
        </Card>
      )}
    </Screen>
  )
}
