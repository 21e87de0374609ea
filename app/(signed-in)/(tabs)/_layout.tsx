import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'

import { TabScene } from '@/components/common/tab-bar'
import { TabBarContainer } from '@/root/TabBarContainer'
import { useCurrentUser } from '@/session/use-current-user'

export default function TabsLayout(): ReactElement {
  const isCarrierCustomer = useCurrentUser()?.isCarrierCustomer ?? false
  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBarContainer {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isCarrierCustomer}>
        <Tabs.Screen name="bills" />
      </Tabs.Protected>
    </Tabs>
  )
}
