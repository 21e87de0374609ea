import { act, renderHook } from '@testing-library/react-native'

import { useDebouncedInput } from './use-debounced-input'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function typeTexts(...texts: string[]) {
  const onChangeText = jest.fn()
  const { result } = renderHook(() => useDebouncedInput({ value: '', onChangeText }))
  for (const text of texts) act(() => result.current.onChangeText(text))
  return { result, onChangeText }
}

it('shows typed text before it passes the text on', () => {
  const { result, onChangeText } = typeTexts('t', 'te')

  expect(result.current.value).toBe('te')
  expect(onChangeText).not.toHaveBeenCalled()
})

it('passes on only the last text after a pause', () => {
  const { onChangeText } = typeTexts('t', 'te', 'tea')

  act(() => jest.advanceTimersByTime(200))

  expect(onChangeText.mock.calls).toEqual([['tea']])
})

it('drops the pending text when the field is cleared', () => {
  const { onChangeText } = typeTexts('tea', '')

  act(() => jest.advanceTimersByTime(200))

  expect(onChangeText.mock.calls).toEqual([['']])
})
