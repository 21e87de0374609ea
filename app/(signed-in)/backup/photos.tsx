import type { ReactElement } from 'react'

import { TimelineContainer } from '@/features/backup/TimelineContainer'

export default function BackupTimelineRoute(): ReactElement {
  return <TimelineContainer />
}
