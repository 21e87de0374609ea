import { type ReactElement, useState } from 'react'
import { RefreshControl } from 'react-native'

import type { ListState } from '@/lib/list-state'
import { useTheme } from '@/theme/use-theme'

/** Returns the `refreshControl` of a scroll view. */
export function useRefreshControl({
  onRefresh,
  isPaused,
}: ListState): ReactElement<RefreshControl['props']> | undefined {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!onRefresh) return undefined

  const refreshRows = (): void => {
    setIsRefreshing(true)
    void onRefresh().finally(() => setIsRefreshing(false))
  }
  return (
    <RefreshControl
      onRefresh={refreshRows}
      refreshing={isRefreshing && !isPaused}
      tintColor={colors.textTertiary}
    />
  )
}
