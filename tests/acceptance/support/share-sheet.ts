import { waitFor } from '@testing-library/react-native'

import { useDeviceState } from '../../../dev/stand-ins/device-state'

/** Waits until the app has handed exactly one item to the share sheet, and returns it. */
export async function waitForSharedItem() {
  await waitFor(() => expect(useDeviceState.getState().sharedItems).toHaveLength(1))
  return useDeviceState.getState().sharedItems[0]
}
