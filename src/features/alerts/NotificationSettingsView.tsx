import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import MessageSquare from 'lucide-react-native/icons/message-square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { User } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { Footnote } from '@/components/ui/footnote'
import { IconTile } from '@/components/ui/icon-tile'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { SkeletonRows } from '@/components/ui/skeleton-rows'
import { SwitchRow } from '@/components/ui/switch-row'
import { formatPhoneNumber } from '@/lib/phone-number'

export type AlertSettings = Pick<User, 'pushAlert' | 'smsAlert'>

export interface NotificationSettingsViewProps {
  user: (AlertSettings & Pick<User, 'phone'>) | undefined
  isPermitted: boolean
  isPushRegistered: boolean
  onChange: (settings: Partial<AlertSettings>) => void
  onOpenSystemSettings: () => void
  onBack: () => void
}

export function NotificationSettingsView({
  user,
  isPermitted,
  isPushRegistered,
  onChange,
  onOpenSystemSettings,
  onBack,
}: NotificationSettingsViewProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common'])
  return (
    <Screen isScrollable onBack={onBack} title={t('title')}>
      {user?.pushAlert && !isPermitted && (
        <Banner
          action={{ label: t('common:grantAccess'), onPress: onOpenSystemSettings }}
          icon={BellOff}
          message={t('permissionDenied')}
        />
      )}
      {user?.pushAlert && isPermitted && !isPushRegistered && (
        <Banner message={t('pushUnavailable')} tone="info" />
      )}
      {user ? (
        <RowGroup separatorInset={68} title={t('newMail')}>
          <SwitchRow
            leading={<IconTile color="accentMail" icon={Bell} />}
            onValueChange={(pushAlert) => onChange({ pushAlert })}
            subtitle={t('pushHint')}
            title={t('push')}
            value={user.pushAlert}
          />
          <SwitchRow
            leading={<IconTile color="accentDrive" icon={MessageSquare} />}
            onValueChange={(smsAlert) => onChange({ smsAlert })}
            subtitle={t('smsHint', { phone: formatPhoneNumber(user.phone) })}
            title={t('sms')}
            value={user.smsAlert}
          />
        </RowGroup>
      ) : (
        <Card>
          <SkeletonRows leading="tile" rowCount={2} />
        </Card>
      )}
      <Footnote text={t('limits')} />
    </Screen>
  )
}
