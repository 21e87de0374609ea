import type { ReactElement } from 'react'

import { AddAccountContainer } from '@/features/accounts/AddAccountContainer'

export default function AddAccountRoute(): ReactElement {
  return <AddAccountContainer />
}
