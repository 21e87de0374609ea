import Unlink from 'lucide-react-native/icons/unlink'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { GroupPreview } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon-tile'
import { PendingState } from '@/components/ui/pending-state'
import { Sheet } from '@/components/ui/sheet'
import { EmptyState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import type { ListState } from '@/lib/list-state'
import { formatPhoneNumber } from '@/lib/phone-number'
import { spacing } from '@/theme/tokens'

export interface InvitationLinkViewProps {
  /** `ready` without a `group` means that the link no longer works. */
  status: ListState['status']
  group?: GroupPreview
  isJoining: boolean
  onJoin: (group: GroupPreview) => void
  onRetry: () => void
  onClose: () => void
}

function GroupSummary({
  group,
  isJoining,
  onJoin,
  onClose,
}: InvitationLinkViewProps & { group: GroupPreview }): ReactElement {
  const { t } = useTranslation('groups')
  const inviter = t('invitation.from', { phone: formatPhoneNumber(group.ownerPhone) })
  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        <IconTile color="accentDrive" icon={Users} size={56} />
        <Text align="center" variant="title">
          {group.name}
        </Text>
        <Text align="center" color="textSecondary" variant="secondary">
          {inviter} · {t('memberCount', { count: group.memberCount })}
        </Text>
        <Text align="center" color="textTertiary" variant="caption">
          {t(group.isMember ? 'invitation.alreadyMember' : 'invitation.explanation')}
        </Text>
      </View>
      <Button
        isLoading={isJoining}
        label={t(group.isMember ? 'invitation.open' : 'invitation.accept')}
        onPress={() => onJoin(group)}
      />
      {!group.isMember && (
        <Button label={t('invitation.decline')} onPress={onClose} variant="secondary" />
      )}
    </View>
  )
}

export function InvitationLinkView(props: InvitationLinkViewProps): ReactElement {
  const { status, group, onClose } = props
  const { t } = useTranslation(['groups', 'common'])
  return (
    <Sheet isOpen onClose={onClose} title={t('invitation.title')}>
      <PendingState onRetry={props.onRetry} skeleton={{ rowCount: 3 }} status={status} />
      {status === 'ready' && group && <GroupSummary {...props} group={group} />}
      {status === 'ready' && !group && (
        <EmptyState
          action={{ label: t('common:close'), onPress: onClose }}
          icon={Unlink}
          message={t('invitation.expiredMessage')}
          title={t('invitation.expiredTitle')}
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingTop: spacing.sm,
  },
})
