import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { TrashContainer } from '@/features/drive/TrashContainer'

export default function TrashRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>()
  return <TrashContainer groupId={groupId} />
}
