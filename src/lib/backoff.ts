const INITIAL_DELAY_MS = 1000
const MAX_DELAY_MS = 30_000

/** Returns an exponential delay with jitter, so that clients do not retry in step after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS)
  return ceilingMs * (0.5 + Math.random() / 2)
}
