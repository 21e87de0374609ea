import { useQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'

import {
  listGroupInvitationsOptions,
  listGroupsOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { invalidateTopic } from '@/api/query-client'
import { getListState } from '@/lib/list-state'

import { acceptInvitation, deleteInvitation, openGroup, promptNewGroup } from './group-commands'
import { GroupListView } from './GroupListView'

export function GroupListContainer({
  segmentedControl,
}: {
  segmentedControl: ReactNode
}): ReactElement {
  const groups = useQuery(listGroupsOptions())
  const invitations = useQuery(listGroupInvitationsOptions())
  return (
    <GroupListView
      groups={groups.data?.items ?? []}
      invitations={invitations.data?.items ?? []}
      listState={{ ...getListState(groups), onRefresh: () => invalidateTopic('groups') }}
      onAccept={(id) => void acceptInvitation(id)}
      onCreate={() => void promptNewGroup()}
      onDecline={(id) => void deleteInvitation(id)}
      onOpen={openGroup}
      segmentedControl={segmentedControl}
    />
  )
}
