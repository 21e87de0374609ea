import type { ReactElement } from 'react'

import { AccountsContainer } from '@/features/accounts/AccountsContainer'

export default function AccountsRoute(): ReactElement {
  return <AccountsContainer />
}
