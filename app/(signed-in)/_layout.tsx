import { Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { InvitationLinkContainer } from '@/features/groups/InvitationLinkContainer'
import { BackgroundWorkers } from '@/root/BackgroundWorkers'

// A deep link opens above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' }

export default function SignedInLayout(): ReactElement {
  return (
    <>
      <BackgroundWorkers />
      <InvitationLinkContainer />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="compose" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </>
  )
}
