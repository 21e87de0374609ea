import Headset from 'lucide-react-native/icons/headset'
import LogOut from 'lucide-react-native/icons/log-out'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { SkeletonRows } from '@/components/ui/skeleton-rows'

import { AiBetaCard } from './AiBetaCard'
import { MeMenu, type MeMenuProps } from './MeMenu'
import { ProfileCard } from './ProfileCard'

export interface MeViewProps extends MeMenuProps {
  displayName?: string
  storageUsage: ReactNode
  unreadAnswerCount: number
  /** Describes the sign-ins on other devices that the user has not reviewed. */
  signInNotice?: string
  isJoiningBeta: boolean
  onCopyAddress: (address: string) => void
  onJoinBeta: () => void
  onOpenChat: () => void
  onSignOut: () => void
}

export function MeView(props: MeViewProps): ReactElement {
  const { user, unreadAnswerCount, signInNotice } = props
  const { t } = useTranslation(['me', 'app', 'devices'])
  const chatButton = (
    <IconButton
      hasBadge={unreadAnswerCount > 0}
      icon={Headset}
      label={unreadAnswerCount > 0 ? t('chatUnread', { count: unreadAnswerCount }) : t('chat')}
      onPress={props.onOpenChat}
    />
  )
  return (
    <Screen actions={chatButton} isScrollable title={t('title')}>
      {!!signInNotice && (
        <Banner
          action={{ label: t('devices:review'), onPress: () => props.onSelect('devices') }}
          icon={ShieldAlert}
          message={signInNotice}
        />
      )}
      {user ? (
        <>
          <ProfileCard
            displayName={props.displayName}
            onCopyAddress={props.onCopyAddress}
            user={user}
          >
            {props.storageUsage}
          </ProfileCard>
          <AiBetaCard
            isJoining={props.isJoiningBeta}
            onJoin={props.onJoinBeta}
            status={user.aiBeta}
          />
        </>
      ) : (
        <Card>
          <SkeletonRows leading="avatar" rowCount={2} />
        </Card>
      )}
      <MeMenu {...props} />
      <Card>
        <ListRow
          icon={LogOut}
          isDestructive
          onPress={props.onSignOut}
          title={t('app:signOut.action')}
        />
      </Card>
    </Screen>
  )
}
