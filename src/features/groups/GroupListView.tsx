import Plus from 'lucide-react-native/icons/plus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Group, GroupInvitation } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { FloatingButton } from '@/components/ui/floating-button'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'
import { formatPhoneNumber } from '@/lib/phone-number'
import { spacing } from '@/theme/tokens'

export interface GroupListViewProps {
  groups: Group[]
  invitations: GroupInvitation[]
  listState: ListState
  segmentedControl: ReactNode
  onOpen: (groupId: string) => void
  onCreate: () => void
  onAccept: (invitationId: string) => void
  onDecline: (invitationId: string) => void
}

function InvitationRow({
  invitation: { id, group },
  onAccept,
  onDecline,
}: GroupListViewProps & { invitation: GroupInvitation }): ReactElement {
  const { t } = useTranslation('groups')
  return (
    <View>
      <ListRow
        leading={<IconTile color="accentMail" icon={UserPlus} />}
        subtitle={t('invitation.from', { phone: formatPhoneNumber(group.ownerPhone) })}
        title={group.name}
      />
      <View style={styles.answers}>
        <Button
          accessibilityLabel={t('invitation.acceptNamed', { name: group.name })}
          label={t('invitation.accept')}
          onPress={() => onAccept(id)}
          size="small"
        />
        <Button
          accessibilityLabel={t('invitation.declineNamed', { name: group.name })}
          label={t('invitation.decline')}
          onPress={() => onDecline(id)}
          size="small"
          variant="secondary"
        />
      </View>
    </View>
  )
}

export function GroupListView(props: GroupListViewProps): ReactElement {
  const { t } = useTranslation(['groups', 'drive'])
  const items = [...props.invitations, ...props.groups]
  const createAction = { icon: Plus, label: t('newGroup'), onPress: props.onCreate }
  return (
    <Screen
      floatingButton={items.length > 0 && <FloatingButton {...createAction} />}
      title={t('drive:title')}
      toolbar={props.segmentedControl}
    >
      <PagedList
        empty={
          <EmptyState
            action={{ ...createAction, label: t('empty.action') }}
            color="accentDrive"
            icon={Users}
            message={t('empty.message')}
            title={t('empty.title')}
          />
        }
        getItemType={(item) => ('group' in item ? 'invitation' : 'group')}
        getKey={({ id }) => id}
        items={items}
        renderItem={(item) =>
          'group' in item ? (
            <InvitationRow {...props} invitation={item} />
          ) : (
            <ListRow
              hasChevron
              leading={<IconTile color="accentDrive" icon={Users} />}
              onPress={() => props.onOpen(item.id)}
              subtitle={`${t('memberCount', { count: item.memberCount })} · ${t(`roles.${item.role}`)}`}
              title={item.name}
            />
          )
        }
        state={props.listState}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: 68,
  },
})
