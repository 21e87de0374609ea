import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'

import { TabBar, type TabName, tabNames } from '@/components/common/tab-bar'

function getRouteName(tab: TabName): string {
  return tab === 'mail' ? 'index' : tab
}

/** Shows a tab for each route that the navigator has, so a guarded route has no tab. */
export function TabBarContainer({ state, navigation }: BottomTabBarProps): ReactElement {
  const tabs = tabNames.filter((tab) => state.routeNames.includes(getRouteName(tab)))
  return (
    <TabBar
      onSelect={(tab) => navigation.navigate(getRouteName(tab))}
      selectedTab={tabs.find((tab) => getRouteName(tab) === state.routes[state.index]?.name)}
      tabs={tabs}
    />
  )
}
