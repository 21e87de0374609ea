import { defineFixtures, failedListState, noop } from '@/lib/fixtures'

import { GroupUnavailableView } from './GroupUnavailableView'

const props = { onBack: noop, onShowGroups: noop }

export const fixtures = defineFixtures(GroupUnavailableView, {
  removed: { ...props, state: { status: 'ready' } },
  error: { ...props, state: failedListState },
})
