import type { BackgroundTask } from '@/device/background-task'

let definedTask: Parameters<BackgroundTask['defineTask']>[0] | undefined
let isTaskScheduled = false

/** Runs the task if it is scheduled, as the system would, without a time limit. */
export async function runBackgroundTask(): Promise<void> {
  if (isTaskScheduled) await definedTask?.(new Promise(() => undefined))
}

export const standInBackgroundTask: BackgroundTask = {
  defineTask: (task) => void (definedTask = task),
  setScheduled: async (isScheduled) => void (isTaskScheduled = isScheduled),
}
