import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { RecoveryView } from './RecoveryView'

export function NotFoundContainer(): ReactElement {
  return <RecoveryView kind="notFound" onContinue={() => router.replace('/')} />
}
