import type { Upload } from '@/api/generated'
import type { FileStorage } from '@/device/file-storage'

import type { RunWithPermit } from './semaphore'
import type { UploadApi } from './upload-api'
import { type QueuedUpload, updateUpload } from './upload-queue'

/** The number of parts in memory at once, across all uploads. */
export const MAX_CONCURRENT_PARTS = 4

export interface TransferContext {
  api: UploadApi
  files: FileStorage
  runWithPartPermit: RunWithPermit
  signal: AbortSignal
}

function listMissingParts({ partCount, confirmedParts }: Upload): number[] {
  const confirmedNumbers = new Set(confirmedParts)
  return Array.from({ length: partCount }, (_, index) => index + 1).filter(
    (partNumber) => !confirmedNumbers.has(partNumber),
  )
}

async function sendMissingParts(
  { id, path, sizeBytes }: QueuedUpload,
  progress: Upload,
  { api, files, runWithPartPermit, signal }: TransferContext,
): Promise<void> {
  const getOffset = (partNumber: number): number => (partNumber - 1) * progress.partSizeBytes
  const getLength = (partNumber: number): number =>
    Math.min(progress.partSizeBytes, sizeBytes - getOffset(partNumber))
  let uploadedBytes = progress.confirmedParts.reduce((sum, number) => sum + getLength(number), 0)
  await updateUpload(id, ['uploading'], { uploadedBytes, errorCode: undefined })

  async function sendPart(partNumber: number): Promise<void> {
    if (signal.aborted) throw new Error(`upload id=${id} was aborted`)
    const bytes = await files.readRange(path, getOffset(partNumber), getLength(partNumber))
    await api.uploadPart(id, partNumber, bytes, signal)
    uploadedBytes += bytes.length
    await updateUpload(id, ['uploading'], { uploadedBytes })
  }

  // The senders share one iterator, so parts start in order and the server hashes them on arrival.
  const partNumbers = listMissingParts(progress).values()
  async function sendRemainingParts(): Promise<void> {
    for (const partNumber of partNumbers) await runWithPartPermit(() => sendPart(partNumber))
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_PARTS }, sendRemainingParts))
}

async function addChecksum(
  upload: QueuedUpload,
  { files, signal }: TransferContext,
): Promise<QueuedUpload & { sha256: string }> {
  if (upload.sha256) return { ...upload, sha256: upload.sha256 }
  const sizeBytes = await files.getSize(upload.path)
  if (sizeBytes === null) throw new Error(`upload source path=${upload.path} does not exist`)
  const checksum = { sizeBytes, sha256: await files.computeSha256(upload.path, signal) }
  await updateUpload(upload.id, ['uploading', 'paused'], checksum)
  return { ...upload, ...checksum }
}

/** Makes one attempt. The server says which parts it has, so every attempt is also a resume. */
export async function transferUpload(
  queuedUpload: QueuedUpload,
  context: TransferContext,
): Promise<void> {
  const upload = await addChecksum(queuedUpload, context)
  const { id, name, mime, sizeBytes, sha256, target } = upload
  const newUpload = { ...target, id, name, mime, sizeBytes, sha256 }
  const progress = await context.api.createUpload(newUpload, context.signal)
  if (progress.isComplete) return
  await sendMissingParts(upload, progress, context)
  await context.api.completeUpload(id, context.signal)
}
