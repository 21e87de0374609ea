import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'

import type { ListState } from '@/lib/list-state'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Banner } from './banner'
import { Card } from './card'
import { FLOATING_BUTTON_CLEARANCE } from './floating-button'
import { Separator } from './separator'
import { SkeletonRows, type SkeletonRowsProps } from './skeleton-rows'
import { ErrorState } from './states'
import { useListPosition } from './use-list-position'
import { useRefreshControl } from './use-refresh-control'

interface PagedListProps<Item> {
  items: readonly Item[]
  state: ListState
  renderItem: (item: Item, index: number) => ReactElement
  getKey: (item: Item) => string
  /** Distinguishes row layouts, so that a row is recycled only as its own kind. */
  getItemType?: (item: Item) => string
  empty: ReactNode
  /** Stays above the rows, inside the card. */
  header?: ReactNode
  numColumns?: number
  /** The left margin of separators; `null` removes them. A grid has none. */
  separatorInset?: number | null
  skeleton?: SkeletonRowsProps
  testID?: string
}

/** A card of recycled rows with its loading, empty, error and refresh states. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation()
  const { state, header } = props
  const retryAction = { label: t('retry'), onPress: () => void state.onRefresh?.() }
  return (
    <>
      {state.hasRefreshError && <Banner action={retryAction} message={t('states.refreshFailed')} />}
      <Card isFilling>
        {header}
        {state.status === 'ready' && <Rows {...props} />}
        {state.status === 'loading' && <SkeletonRows {...props.skeleton} />}
        {(state.status === 'offline' || state.status === 'error') && (
          <ScrollView contentContainerStyle={styles.empty}>
            <ErrorState isOffline={state.status === 'offline'} onRetry={retryAction.onPress} />
          </ScrollView>
        )}
      </Card>
    </>
  )
}

function Rows<Item>({
  items,
  state,
  renderItem,
  getKey,
  getItemType,
  empty,
  numColumns = 1,
  separatorInset = 68,
  testID,
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme()
  const refreshControl = useRefreshControl(state)
  const positionProps = useListPosition({
    items,
    getKey,
    hasEarlierRows: state.onStartReached !== undefined,
  })
  const scrollProps = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl,
    testID,
  } as const

  if (items.length === 0) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={styles.empty}>
        {empty}
      </ScrollView>
    )
  }
  return (
    <FlashList
      {...scrollProps}
      {...positionProps}
      getItemType={getItemType}
      key={numColumns}
      keyExtractor={getKey}
      ListFooterComponent={
        <View style={styles.footer}>
          {state.isLoadingMore && <ActivityIndicator color={colors.textTertiary} />}
        </View>
      }
      numColumns={numColumns}
      onEndReached={state.onEndReached}
      onEndReachedThreshold={1}
      onStartReached={state.onStartReached}
      onStartReachedThreshold={1}
      renderItem={({ item, index }) => (
        <>
          {renderItem(item, index)}
          {numColumns === 1 && separatorInset !== null && <Separator inset={separatorInset} />}
        </>
      )}
    />
  )
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE - spacing.xxl },
  footer: { height: FLOATING_BUTTON_CLEARANCE, justifyContent: 'center' },
})
