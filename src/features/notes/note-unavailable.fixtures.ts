import { defineFixtures, noop } from '@/lib/fixtures'

import { NoteUnavailableView } from './NoteUnavailableView'

const props = { isDeleted: false, onBack: noop }

export const fixtures = defineFixtures(NoteUnavailableView, {
  loading: { ...props, state: { status: 'loading' } },
  offline: { ...props, state: { status: 'offline' } },
  error: { ...props, state: { status: 'error' } },
  deleted: { ...props, state: { status: 'error' }, isDeleted: true },
})
