/**
 * Returns a function that runs `task` for a key at once. Calls with that key during the run, or in
 * the `intervalMs` after it, cause one more run.
 */
export function coalesceByKey<Key>(
  task: (key: Key) => Promise<void>,
  intervalMs: number,
): (key: Key) => void {
  const runningKeys = new Set<Key>()
  const requestedKeys = new Set<Key>()

  async function runWhileRequested(key: Key): Promise<void> {
    runningKeys.add(key)
    try {
      while (requestedKeys.delete(key)) {
        await task(key)
        await new Promise((resolve) => setTimeout(resolve, intervalMs))
      }
    } finally {
      runningKeys.delete(key)
    }
  }

  return (key) => {
    requestedKeys.add(key)
    if (!runningKeys.has(key)) void runWhileRequested(key)
  }
}
