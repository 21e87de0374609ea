import type { ReactElement } from 'react'

import { AlbumsContainer } from '@/features/backup/AlbumsContainer'

export default function BackupAlbumsRoute(): ReactElement {
  return <AlbumsContainer />
}
