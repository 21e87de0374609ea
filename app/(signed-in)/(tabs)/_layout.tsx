import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'

import { TabScene } from '@/components/common/tab-bar'
import { TabBarContainer } from '@/root/TabBarContainer'

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBarContainer {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  )
}
