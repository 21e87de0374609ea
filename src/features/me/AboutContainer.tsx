import Constants from 'expo-constants'
import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { AboutView } from './AboutView'

export function AboutContainer(): ReactElement {
  return (
    <AboutView
      onBack={router.back}
      onOpenFeedback={() => router.push('/feedback')}
      onOpenPrivacy={() => router.push('/help/privacy')}
      version={Constants.expoConfig?.version}
    />
  )
}
