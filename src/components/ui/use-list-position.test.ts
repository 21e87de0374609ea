import { renderHook } from '@testing-library/react-native'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

import { useListPosition } from './use-list-position'

function renderScrolledList() {
  const skipOffsetCorrection = jest.fn()
  const { result, rerender } = renderHook(
    (items: string[]) => useListPosition({ items, getKey: (item) => item, hasEarlierRows: false }),
    { initialProps: ['old'] },
  )
  Object.assign(result.current.ref, {
    current: { prepareForLayoutAnimationRender: skipOffsetCorrection },
  })
  const scrollEvent = { nativeEvent: { contentOffset: { x: 0, y: 400 } } }
  result.current.onScroll(scrollEvent as NativeSyntheticEvent<NativeScrollEvent>)
  return { result, rerender, skipOffsetCorrection }
}

it('holds the visible rows of a scrolled list when a row is prepended', () => {
  const { rerender, skipOffsetCorrection } = renderScrolledList()

  rerender(['new', 'old'])

  expect(skipOffsetCorrection).not.toHaveBeenCalled()
})

it('shows a prepended row after the list has mounted again', () => {
  const { result, rerender, skipOffsetCorrection } = renderScrolledList()
  result.current.onLoad()

  rerender(['new', 'old'])

  expect(skipOffsetCorrection).toHaveBeenCalledTimes(1)
})
