import { ApiError, getErrorCode, isTransientError } from '@/api/api-error'
import { useNetworkStore } from '@/api/connectivity'
import type { CreateDriveFolderData } from '@/api/generated'
import { listPendingMutations, pendingMutations } from '@/api/pending-mutations'
import type { FileStorage } from '@/device/file-storage'
import { getBackoffDelayMs } from '@/lib/backoff'

import { createSemaphore } from './semaphore'
import { serverUploadApi, type UploadApi } from './upload-api'
import {
  deleteUploadRecord,
  getUpload,
  type QueuedUpload,
  updateUpload,
  usePausedOwners,
  useUploadStore,
} from './upload-queue'
import { selectUploads } from './upload-schedule'
import { MAX_CONCURRENT_PARTS, transferUpload } from './upload-transfer'

interface Backoff {
  failureCount: number
  timer?: ReturnType<typeof setTimeout>
}

/** A folder that was created offline exists on the server only once its mutation is sent. */
function isFolderPending(folderId: string): boolean {
  return listPendingMutations().some(
    ({ operation, options }) =>
      operation === 'createDriveFolder' && (options as CreateDriveFolderData).body.id === folderId,
  )
}

function canTransfer({ state, owner, target }: QueuedUpload): boolean {
  if (state !== 'queued' && state !== 'uploading') return false
  if (useNetworkStore.getState().type === 'offline' || usePausedOwners.getState()[owner])
    return false
  return target.parentId === undefined || !isFolderPending(target.parentId)
}

/** Each upload has at most one running task: a transfer, or the clean-up after its removal. */
class UploadWorker {
  private readonly runningTasks = new Map<string, AbortController | 'cleanUp'>()
  private readonly backoffs = new Map<string, Backoff>()
  private readonly runWithPartPermit = createSemaphore(MAX_CONCURRENT_PARTS)
  private readonly unsubscribers: (() => void)[]
  private isStopped = false
  private isUpdateScheduled = false

  constructor(
    private readonly files: FileStorage,
    private readonly api: UploadApi,
  ) {
    this.unsubscribers = [
      useUploadStore.subscribe(() => this.scheduleUpdate()),
      usePausedOwners.subscribe(() => this.scheduleUpdate()),
      pendingMutations.useRecords.subscribe(() => this.scheduleUpdate()),
      useNetworkStore.subscribe(() => {
        this.clearBackoffs()
        this.scheduleUpdate()
      }),
    ]
    this.scheduleUpdate()
  }

  stop(): void {
    this.isStopped = true
    this.unsubscribers.forEach((unsubscribe) => unsubscribe())
    this.clearBackoffs()
    this.abortTransfersExcept([])
  }

  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return
    this.isUpdateScheduled = true
    void Promise.resolve().then(() => {
      this.isUpdateScheduled = false
      if (!this.isStopped) this.updateTasks()
    })
  }

  private updateTasks(): void {
    const dueUploads = Object.values(useUploadStore.getState()).filter(
      ({ id }) => !this.backoffs.get(id)?.timer,
    )
    const selectedUploads = selectUploads(dueUploads.filter(canTransfer))
    this.abortTransfersExcept(selectedUploads)
    for (const upload of dueUploads.filter(({ id }) => !this.runningTasks.has(id))) {
      if (selectedUploads.includes(upload)) void this.runTransfer(upload)
      else if (upload.state === 'removed') void this.runCleanUp(upload)
      // The transfer was aborted, or belonged to an earlier launch.
      else void updateUpload(upload.id, ['uploading'], { state: 'queued' })
    }
  }

  private abortTransfersExcept(uploads: QueuedUpload[]): void {
    this.runningTasks.forEach((task, id) => {
      if (task !== 'cleanUp' && !uploads.some((upload) => upload.id === id)) task.abort()
    })
  }

  private async runTransfer(upload: QueuedUpload): Promise<void> {
    const { api, files, runWithPartPermit } = this
    const controller = new AbortController()
    this.runningTasks.set(upload.id, controller)
    try {
      await updateUpload(upload.id, ['queued'], { state: 'uploading' })
      await transferUpload(upload, { api, files, runWithPartPermit, signal: controller.signal })
      await this.recordSuccess(upload, { fileId: upload.id })
    } catch (error) {
      const wasAborted = controller.signal.aborted
      // One failed part ends the attempt, and with it the other parts.
      controller.abort()
      if (!wasAborted) await this.recordFailure(upload, error)
    } finally {
      this.runningTasks.delete(upload.id)
      this.scheduleUpdate()
    }
  }

  private async recordSuccess(
    { id, path, ownsFile }: QueuedUpload,
    result: Pick<QueuedUpload, 'fileId' | 'isDuplicate'>,
  ): Promise<void> {
    await updateUpload(id, ['queued', 'uploading', 'paused'], {
      ...result,
      state: 'done',
      uploadedBytes: getUpload(id)?.sizeBytes,
      errorCode: undefined,
    })
    // Without the record, the session has ended, and the next one needs the file again.
    if (ownsFile && getUpload(id)) await this.files.deletePath(path)
  }

  private async recordFailure(upload: QueuedUpload, error: unknown): Promise<void> {
    const errorCode = getErrorCode(error) ?? 'fileUnreadable'
    if (error instanceof ApiError && errorCode === 'duplicateFile') {
      await this.recordSuccess(upload, { fileId: error.problem.existingId, isDuplicate: true })
    } else if (isTransientError(error) || errorCode === 'partsMissing') {
      this.startBackoff(upload.id)
      await updateUpload(upload.id, ['uploading'], { state: 'queued', errorCode })
    } else {
      // Releases the reserved quota at once; the server also expires an abandoned upload.
      await Promise.allSettled([this.api.cancelUpload(upload.id)])
      // The file may have changed, so another attempt computes its hash again.
      const failure = { state: 'failed', errorCode, uploadedBytes: 0, sha256: undefined } as const
      // A retry into a deleted folder could never succeed, so it goes to the root.
      const parentId = errorCode === 'notFound' ? undefined : upload.target.parentId
      const target = { ...upload.target, parentId }
      await updateUpload(upload.id, ['uploading'], { ...failure, target })
    }
  }

  private async runCleanUp({ id, path, ownsFile, fileId, sha256 }: QueuedUpload): Promise<void> {
    this.runningTasks.set(id, 'cleanUp')
    try {
      if (ownsFile) await this.files.deletePath(path)
      const mayHoldReservation = sha256 !== undefined && fileId === undefined
      if (mayHoldReservation) await this.api.cancelUpload(id)
      await deleteUploadRecord(id)
    } catch (error) {
      if (isTransientError(error)) this.startBackoff(id)
      else await deleteUploadRecord(id)
    } finally {
      if (!getUpload(id)) this.backoffs.delete(id)
      this.runningTasks.delete(id)
    }
  }

  private startBackoff(id: string): void {
    if (this.isStopped) return
    const backoff: Backoff = { failureCount: (this.backoffs.get(id)?.failureCount ?? 0) + 1 }
    backoff.timer = setTimeout(() => {
      backoff.timer = undefined
      this.scheduleUpdate()
    }, getBackoffDelayMs(backoff.failureCount))
    this.backoffs.set(id, backoff)
  }

  private clearBackoffs(): void {
    this.backoffs.forEach(({ timer }) => clearTimeout(timer))
    this.backoffs.clear()
  }
}

let sharedWorker: UploadWorker | undefined
let referenceCount = 0

/**
 * Transfers the queued uploads until the returned function is called. It needs no React tree. The
 * app and a background task in the same runtime share one worker.
 */
export function startUploadWorker(files: FileStorage, api = serverUploadApi): () => void {
  sharedWorker ??= new UploadWorker(files, api)
  referenceCount += 1
  return () => {
    referenceCount -= 1
    if (referenceCount > 0) return
    sharedWorker?.stop()
    sharedWorker = undefined
    usePausedOwners.setState(usePausedOwners.getInitialState(), true)
  }
}
