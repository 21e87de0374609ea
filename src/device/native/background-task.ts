import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import type { BackgroundTask } from '../background-task'

const TASK_NAME = 'backup'
const MINIMUM_INTERVAL_MINUTES = 15
// Android ends a worker after 10 minutes without notice. iOS announces the end.
const TIME_LIMIT_MS = 9 * 60_000

export const nativeBackgroundTask: BackgroundTask = {
  defineTask: (task) =>
    defineTask(TASK_NAME, async () => {
      let stopWaiting: (() => void) | undefined
      const timeLimit = new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, TIME_LIMIT_MS)
        const subscription = addExpirationListener(resolve)
        stopWaiting = () => {
          clearTimeout(timer)
          subscription.remove()
        }
      })
      await task(timeLimit).finally(stopWaiting)
      return BackgroundTaskResult.Success
    }),
  setScheduled: (isScheduled) =>
    isScheduled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
}
