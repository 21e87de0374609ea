/** The one task that the system runs from time to time while the app is not in the foreground. */
export interface BackgroundTask {
  /** Call it at module scope of the entry point. `timeLimit` resolves when `task` must stop. */
  defineTask: (task: (timeLimit: Promise<void>) => Promise<void>) => void
  setScheduled: (isScheduled: boolean) => Promise<void>
}
