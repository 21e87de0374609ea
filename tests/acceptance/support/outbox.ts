import { waitFor } from '@testing-library/react-native'

import { listQueuedSends, releaseQueuedSends } from '@/features/outbox/queued-sends'

import { pressButton } from './screen'

/** Presses Send, and ends the 5 s undo period as leaving the app does. */
export async function sendWithoutDelay() {
  await pressButton('Send')
  await waitFor(() => expect(listQueuedSends()).not.toEqual([]))
  await releaseQueuedSends()
}
