import type { ReactElement } from 'react'

import { OutboxContainer } from '@/features/outbox/OutboxContainer'

export default function OutboxRoute(): ReactElement {
  return <OutboxContainer />
}
