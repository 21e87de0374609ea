import { useEffect, useRef } from 'react'

interface AbortableTask {
  /** Aborts the previous task, and returns the signal of the next one. */
  startTask: () => AbortSignal
  abortTask: () => void
}

/** Allows one task at a time. Unmounting aborts it. */
export function useAbortableTask(): AbortableTask {
  const controllerRef = useRef<AbortController>(undefined)
  useEffect(() => () => controllerRef.current?.abort(), [])

  return {
    startTask: () => {
      controllerRef.current?.abort()
      controllerRef.current = new AbortController()
      return controllerRef.current.signal
    },
    abortTask: () => controllerRef.current?.abort(),
  }
}
