import type { ReactElement } from 'react'

import { LinksContainer } from '@/features/sharing/LinksContainer'

export default function LinksRoute(): ReactElement {
  return <LinksContainer />
}
