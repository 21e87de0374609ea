import Link from 'lucide-react-native/icons/link'
import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash'
import UserMinus from 'lucide-react-native/icons/user-minus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { GroupDetails, GroupMember } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { formatPhoneNumber } from '@/lib/phone-number'

export interface GroupMembersViewProps extends GroupDetails {
  userId: string
  onBack: () => void
  onInvite: () => void
  onShareLink: () => void
  onResetLink: () => void
  onWithdraw: (invitationId: string) => void
  onRemoveMember: (member: GroupMember) => void
  onRename: () => void
  onLeave: () => void
  onDelete: () => void
}

function MemberList({
  group,
  members,
  pendingMembers,
  userId,
  ...props
}: GroupMembersViewProps): ReactElement {
  const { t } = useTranslation('groups')
  return (
    <RowGroup separatorInset={68} title={t('memberCount', { count: members.length })}>
      {members.map((member) => {
        const phone = formatPhoneNumber(member.phone)
        const isSelf = member.userId === userId
        return (
          <ListRow
            key={member.userId}
            leading={<Avatar isEmphasized={isSelf} />}
            subtitle={t(`roles.${member.role}`)}
            title={isSelf ? t('you', { phone }) : phone}
            trailing={
              group.role === 'owner' &&
              !isSelf && (
                <IconButton
                  color="textSecondary"
                  icon={UserMinus}
                  label={t('remove.named', { phone })}
                  onPress={() => props.onRemoveMember(member)}
                  size={18}
                />
              )
            }
          />
        )
      })}
      {pendingMembers.map(({ id, phone }) => (
        <ListRow
          key={id}
          leading={<Avatar icon={UserPlus} />}
          subtitle={t('invite.pending')}
          subtitleColor="accentNotes"
          title={formatPhoneNumber(phone)}
          trailing={
            <IconButton
              color="textSecondary"
              icon={X}
              label={t('invite.withdrawNamed', { phone: formatPhoneNumber(phone) })}
              onPress={() => props.onWithdraw(id)}
              size={18}
            />
          }
        />
      ))}
    </RowGroup>
  )
}

export function GroupMembersView(props: GroupMembersViewProps): ReactElement {
  const { t } = useTranslation('groups')
  const isOwner = props.group.role === 'owner'
  return (
    <Screen isScrollable onBack={props.onBack} title={props.group.name}>
      {isOwner && (
        <RowGroup separatorInset={48} title={t('invite.title')}>
          <ListRow icon={UserPlus} onPress={props.onInvite} title={t('invite.byPhone')} />
          <ListRow icon={Link} onPress={props.onShareLink} title={t('invite.shareLink')} />
          <ListRow icon={RefreshCw} onPress={props.onResetLink} title={t('invite.resetLink')} />
        </RowGroup>
      )}
      <MemberList {...props} />
      <RowGroup separatorInset={48}>
        {isOwner && <ListRow icon={Pencil} onPress={props.onRename} title={t('rename')} />}
        {isOwner ? (
          <ListRow icon={Trash} isDestructive onPress={props.onDelete} title={t('delete.action')} />
        ) : (
          <ListRow icon={LogOut} isDestructive onPress={props.onLeave} title={t('leave.action')} />
        )}
      </RowGroup>
    </Screen>
  )
}
