import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useInsertionEffect, useRef, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

const TOP_THRESHOLD = 32

interface ListPositionOptions<Item> {
  items: readonly Item[]
  getKey: (item: Item) => string
  hasEarlierRows: boolean
}

interface ListPositionProps<Item> {
  ref: RefObject<FlashListRef<Item> | null>
  data: readonly Item[]
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
  onLoad: () => void
  onCommitLayoutEffect: () => void
}

/**
 * Returns FlashList props that hold the visible rows still when rows before them come or go,
 * except at the very top of the list, where new rows push the others down.
 */
export function useListPosition<Item>({
  items,
  getKey,
  hasEarlierRows,
}: ListPositionOptions<Item>): ListPositionProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null)
  const isAtTop = useRef(true)
  const firstKey = items[0] === undefined ? undefined : getKey(items[0])

  const previous = useRef({ firstKey, hasEarlierRows })
  // FlashList corrects its offset in a layout effect, except in a render that is prepared for a layout
  // animation. Only an insertion effect runs before that layout effect.
  useInsertionEffect(() => {
    const hasNewFirstRow =
      firstKey !== previous.current.firstKey && !previous.current.hasEarlierRows
    if (hasNewFirstRow && isAtTop.current) ref.current?.prepareForLayoutAnimationRender()
    previous.current = { firstKey, hasEarlierRows }
  }, [firstKey, hasEarlierRows])

  // FlashList 2.0 corrects its offset only if the row count changes, which it does not when a
  // bounded list swaps one page for another. So such a swap is laid out one row short at first.
  const [laidOut, setLaidOut] = useState({ firstKey, rowCount: items.length })
  const isSwap =
    firstKey !== laidOut.firstKey && items.length === laidOut.rowCount && items.length > 1

  return {
    ref,
    data: isSwap ? items.slice(0, -1) : items,
    onScroll: ({ nativeEvent }) => {
      isAtTop.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD
    },
    // A FlashList that mounts again, as after an empty search, starts at the top without a scroll event.
    onLoad: () => {
      isAtTop.current = true
    },
    onCommitLayoutEffect: () => {
      if (firstKey !== laidOut.firstKey || items.length !== laidOut.rowCount)
        setLaidOut({ firstKey, rowCount: items.length })
    },
  }
}
