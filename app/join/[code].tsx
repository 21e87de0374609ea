import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { JoinRouteContainer } from '@/features/groups/JoinRouteContainer'

export default function JoinRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>()
  return <JoinRouteContainer code={code} />
}
