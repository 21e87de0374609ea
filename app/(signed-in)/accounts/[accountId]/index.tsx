import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { AccountDetailsContainer } from '@/features/accounts/AccountDetailsContainer'

export default function AccountDetailsRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId: string }>()
  return <AccountDetailsContainer accountId={accountId} />
}
