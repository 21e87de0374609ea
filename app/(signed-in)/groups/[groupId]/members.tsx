import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { GroupMembersContainer } from '@/features/groups/GroupMembersContainer'

export default function GroupMembersRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>()
  return <GroupMembersContainer groupId={groupId} />
}
