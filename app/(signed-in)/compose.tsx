import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { type ComposeParams, ComposerLoader } from '@/features/composer/ComposerLoader'

export default function ComposeRoute(): ReactElement {
  const params = useLocalSearchParams<Record<keyof ComposeParams, string>>()
  return <ComposerLoader {...params} />
}
