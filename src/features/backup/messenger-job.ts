import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'

import type { FileStorage } from '@/device/file-storage'
import type { SharedInFile } from '@/device/incoming-shares'
import {
  enqueueUpload,
  getOwnedPath,
  pauseUpload,
  removeUpload,
  resumeUpload,
} from '@/features/uploads/upload-queue'
import { throwIfAborted } from '@/lib/abort'

import { JobInterruption, type JobRun } from './backup-job'
import { useBackupSettings } from './backup-store'
import { listJobUploads, waitUntilFinished } from './backup-uploads'

// Received files belong to the device until a user is signed in, so they are outside user storage.
const RECEIVED_KEY_PREFIX = 'receivedFile/'
const RECEIVED_DIRECTORY = 'documents/received'

/** Copies a file into the app's storage, where it waits for `enqueueReceivedFiles`. */
export async function keepReceivedFile(
  files: FileStorage,
  { path, name, mime }: SharedInFile,
): Promise<void> {
  const id = randomUUID()
  await files.copyFile(path, `${RECEIVED_DIRECTORY}/${id}`)
  await AsyncStorage.setItem(RECEIVED_KEY_PREFIX + id, JSON.stringify({ name, mime }))
}

/** Hands the received files to the signed-in user's upload queue. */
export async function enqueueReceivedFiles(files: FileStorage, signal: AbortSignal): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(RECEIVED_KEY_PREFIX),
  )
  for (const [key, json] of await AsyncStorage.multiGet(keys)) {
    const id = key.slice(RECEIVED_KEY_PREFIX.length)
    const path = `${RECEIVED_DIRECTORY}/${id}`
    // A launch that ended in this loop may have moved the file into the queue, or even uploaded it.
    const sizeBytes = (await files.getSize(path)) ?? (await files.getSize(getOwnedPath(id)))
    if (json && sizeBytes !== null) {
      throwIfAborted(signal)
      const { name, mime } = JSON.parse(json) as SharedInFile
      const target = { source: 'messenger' } as const
      await enqueueUpload(files, { id, owner: 'backup', path, ownsFile: true, name, mime, target })
      if (!useBackupSettings.getState().messenger) await pauseUpload(id)
    }
    await AsyncStorage.removeItem(key)
  }
}

/** Keeps the files, which may be the only copies, until the job is turned on again. */
export async function pauseMessengerUploads(): Promise<void> {
  await Promise.all(listJobUploads('messenger').map(({ id }) => pauseUpload(id)))
}

/** Follows the queued files to the drive. A failed one stays in the queue for the user to decide. */
export async function backUpMessengerFiles(run: JobRun): Promise<void> {
  const allUploads = listJobUploads('messenger')
  const uploads = allUploads.filter(
    ({ state, errorCode }) => state !== 'failed' || errorCode === 'storageFull',
  )
  const counts = { itemsDone: 0, itemsFailed: allUploads.length - uploads.length }
  run.report({ ...counts, itemsTotal: allUploads.length })
  if (uploads.length === 0) return

  run.requireConnection()
  await Promise.all(uploads.map(({ id }) => resumeUpload(id)))
  let isStorageFull = false
  for (const { id } of uploads) {
    const upload = await waitUntilFinished(id, run.signal)
    if (upload?.state === 'failed') {
      counts.itemsFailed += 1
      isStorageFull ||= upload.errorCode === 'storageFull'
    } else {
      counts.itemsDone += 1
      await removeUpload(id)
    }
    run.report(counts)
  }
  if (isStorageFull) throw new JobInterruption('failed', 'storageFull')
}
