export type RunWithPermit = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs at most `permitCount` tasks at once, in the order of the calls. */
export function createSemaphore(permitCount: number): RunWithPermit {
  let availableCount = permitCount
  const waiters: (() => void)[] = []

  return async (task) => {
    if (availableCount > 0) availableCount -= 1
    else await new Promise<void>((resolve) => waiters.push(resolve))
    try {
      return await task()
    } finally {
      const wakeNext = waiters.shift()
      if (wakeNext) wakeNext()
      else availableCount += 1
    }
  }
}
