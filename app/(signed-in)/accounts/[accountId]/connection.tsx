import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { EditConnectionContainer } from '@/features/accounts/EditConnectionContainer'

export default function EditConnectionRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId: string }>()
  return <EditConnectionContainer accountId={accountId} />
}
