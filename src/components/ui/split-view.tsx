import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Card } from './card'

// The narrowest iPad in portrait, so that rotating it keeps the open item.
const MIN_WIDE_WIDTH = 744

export const LIST_PANE_WIDTH = 360

export function useIsWide(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH
}

interface SplitViewProps {
  list: ReactNode
  /** The screen of the open item. On a narrow window the caller pushes a route instead. */
  detail: ReactNode
  /** Shown in a card while `detail` is empty. */
  placeholder: ReactNode
}

export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isWide = useIsWide()
  return (
    <View style={styles.split}>
      <SafeAreaInsetsContext value={isWide ? { ...insets, right: 0 } : insets}>
        <View style={isWide ? styles.listPane : styles.pane}>{list}</View>
      </SafeAreaInsetsContext>
      {isWide && (
        <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
          <View style={styles.pane}>
            {detail ? (
              detail
            ) : (
              <Card isFilling style={[styles.placeholder, { marginTop: insets.top + spacing.md }]}>
                {placeholder}
              </Card>
            )}
          </View>
        </SafeAreaInsetsContext>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  split: { backgroundColor: colors.chrome, flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH },
  pane: { flex: 1 },
  placeholder: { marginBottom: spacing.sm, marginHorizontal: spacing.sm },
}))
