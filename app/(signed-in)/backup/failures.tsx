import type { ReactElement } from 'react'

import { FailuresContainer } from '@/features/backup/FailuresContainer'

export default function BackupFailuresRoute(): ReactElement {
  return <FailuresContainer />
}
