import type { ReactElement } from 'react'

import { FreeUpContainer } from '@/features/backup/FreeUpContainer'

export default function BackupFreeUpRoute(): ReactElement {
  return <FreeUpContainer />
}
