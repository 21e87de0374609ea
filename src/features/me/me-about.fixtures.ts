import { defineFixtures, noop } from '@/lib/fixtures'

import { AboutView } from './AboutView'

export const fixtures = defineFixtures(AboutView, {
  about: { version: '1.0.0', onOpenFeedback: noop, onOpenPrivacy: noop, onBack: noop },
})
