import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { GroupDetails } from '@/api/generated'
import { useServices } from '@/device/services'
import { useSessionStore } from '@/session/session-store'

import {
  confirmGroupDeletion,
  confirmLeaving,
  confirmLinkReset,
  confirmMemberRemoval,
  deleteInvitation,
  promptGroupName,
  promptInvitation,
} from './group-commands'
import { GroupLoader } from './GroupLoader'
import { GroupMembersView } from './GroupMembersView'

function GroupMembers(details: GroupDetails): ReactElement {
  const { group } = details
  const { t } = useTranslation('groups')
  const { shareSheet } = useServices()
  const userId = useSessionStore(({ session }) => session?.userId ?? '')

  function shareLink(): void {
    const title = t('invite.shareTitle', { name: group.name })
    if (group.inviteUrl) void shareSheet.shareLink({ url: group.inviteUrl, title })
  }
  return (
    <GroupMembersView
      {...details}
      onBack={() => router.back()}
      onDelete={() => void confirmGroupDeletion(group)}
      onInvite={() => void promptInvitation(group)}
      onLeave={() => void confirmLeaving(group, userId)}
      onRemoveMember={(member) => void confirmMemberRemoval(group, member)}
      onRename={() => void promptGroupName(group)}
      onResetLink={() => void confirmLinkReset(group)}
      onShareLink={shareLink}
      onWithdraw={(id) => void deleteInvitation(id)}
      userId={userId}
    />
  )
}

export function GroupMembersContainer({ groupId }: { groupId: string }): ReactElement {
  return <GroupLoader groupId={groupId}>{(details) => <GroupMembers {...details} />}</GroupLoader>
}
