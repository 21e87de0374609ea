import { useEffect, useEffectEvent, useState } from 'react'

const DELAY_MS = 200

interface ControlledInput {
  value: string
  onChangeText: (text: string) => void
}

/**
 * Holds typed text in the calling component, so that a key renders nothing else, and passes it to
 * `onChangeText` when typing pauses. An empty text is passed on at once.
 */
export function useDebouncedInput({ value, onChangeText }: ControlledInput): ControlledInput {
  const [pendingText, setPendingText] = useState<string>()

  function commitText(text: string): void {
    setPendingText(undefined)
    onChangeText(text)
  }

  const commitPendingText = useEffectEvent(commitText)
  useEffect(() => {
    if (pendingText === undefined) return undefined
    const timer = setTimeout(() => commitPendingText(pendingText), DELAY_MS)
    return () => clearTimeout(timer)
  }, [pendingText])

  return {
    value: pendingText ?? value,
    onChangeText: (text) => (text === '' ? commitText(text) : setPendingText(text)),
  }
}
