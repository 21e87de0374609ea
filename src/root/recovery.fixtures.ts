import { defineFixtures, noop } from '@/lib/fixtures'

import { RecoveryView } from './RecoveryView'

export const fixtures = defineFixtures(RecoveryView, {
  error: { kind: 'recovery', onContinue: noop },
  notFound: { kind: 'notFound', onContinue: noop },
})
