import { SampleSegments } from '@/features/drive/drive.fixtures'
import { defineFixtures, noop } from '@/lib/fixtures'

import { VaultNoticeView } from './VaultNoticeView'

const segmentedControl = <SampleSegments value="vault" />

export const fixtures = defineFixtures(
  VaultNoticeView,
  {
    introduction: { segmentedControl, notice: { kind: 'introduction', onStart: noop } },
    lockout: {
      segmentedControl,
      notice: { kind: 'lockout', remainingSeconds: 872, onForgotPin: noop },
    },
    loading: { segmentedControl, notice: { kind: 'loading' } },
    offline: { segmentedControl, notice: { kind: 'offline', onShowFiles: noop } },
    error: { segmentedControl, notice: { kind: 'error', onRetry: noop } },
  },
  { tab: 'drive' },
)
