import type { ReactElement } from 'react'

import { SnapshotsContainer } from '@/features/backup/SnapshotsContainer'

export default function BackupSnapshotsRoute(): ReactElement {
  return <SnapshotsContainer />
}
