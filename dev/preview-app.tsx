import type { ReactElement } from 'react'

import { DialpostApp } from '@/root/DialpostApp'

import { getDevServerUrls } from './dev-server-urls'
import { previewServices } from './preview/services'

const { apiUrl } = getDevServerUrls(location.hostname)

export default function PreviewApp(): ReactElement {
  return <DialpostApp apiUrl={apiUrl} services={previewServices} />
}
