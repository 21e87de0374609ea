import type { DeviceServices } from '@/device/services'
import { startUploadWorker } from '@/features/uploads/upload-worker'
import { startRuntime } from '@/session/session-lifecycle'
import { useSessionStore } from '@/session/session-store'

import { runJobs, startBackup } from './backup-runner'

/** Lets the system run the backup without a React tree. Call it at module scope of the entry point. */
export function defineBackgroundBackup(services: DeviceServices, apiUrl: string): void {
  services.backgroundTask.defineTask(async (timeLimit) => {
    const stopRuntime = await startRuntime(services, apiUrl)
    if (!useSessionStore.getState().session) {
      stopRuntime()
      return services.backgroundTask.setScheduled(false)
    }
    const stopUploadWorker = startUploadWorker(services.files)
    const stopBackup = startBackup(services)
    await new Promise<void>((resolve) => {
      const unsubscribe = useSessionStore.subscribe(({ session }) => {
        if (!session) finishWaiting()
      })
      function finishWaiting(): void {
        unsubscribe()
        resolve()
      }
      void Promise.race([runJobs(), timeLimit]).finally(finishWaiting)
    })
    stopBackup()
    stopUploadWorker()
    stopRuntime()
  })
}
