import { useCallback, useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 250

/** Returns the whole seconds left until `endsAt` (epoch milliseconds), and 0 from then on. */
export function useCountdown(endsAt: number): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= endsAt) clearInterval(timer)
        onChange()
      }, POLL_INTERVAL_MS)
      return () => clearInterval(timer)
    },
    [endsAt],
  )
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)))
}
