import { defineFixtures, noop } from '@/lib/fixtures'

import { ComposerLoadingView } from './ComposerLoadingView'

const callbacks = { onRetry: noop, onClose: noop }

export const fixtures = defineFixtures(ComposerLoadingView, {
  loading: { ...callbacks, status: 'loading' },
  offline: { ...callbacks, status: 'offline' },
  error: { ...callbacks, status: 'error' },
  missing: { ...callbacks, status: 'missing' },
})
