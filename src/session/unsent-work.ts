import { useEffect } from 'react'

const countsBySource = new Map<string, number>()

/** Reports how many items of `source` exist only on this device, so that sign-out warns first. */
export function useReportUnsentWork(source: string, itemCount: number): void {
  useEffect(() => {
    countsBySource.set(source, itemCount)
    return () => void countsBySource.delete(source)
  }, [source, itemCount])
}

export function countUnsentWork(): number {
  return [...countsBySource.values()].reduce((total, itemCount) => total + itemCount, 0)
}
