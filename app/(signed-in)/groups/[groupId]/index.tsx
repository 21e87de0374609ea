import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { GroupFilesContainer } from '@/features/groups/GroupFilesContainer'

export default function GroupFilesRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>()
  return <GroupFilesContainer groupId={groupId} />
}
