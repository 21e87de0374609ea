import { randomUUID } from 'expo-crypto'

import { getErrorCode } from '@/api/api-error'
import { createFetch } from '@/api/client'
import {
  appendRecordingAudio,
  type Recording,
  startRecording,
  stopRecording,
} from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { showToast } from '@/components/ui/toast-store'
import type { FileStorage } from '@/device/file-storage'
import { i18n } from '@/i18n/i18n'

import {
  createLocalRecording,
  getUnfinishedRecordingId,
  type LocalRecording,
  putLocalRecording,
  removeLocalRecording,
  updateLocalRecording,
  useLocalRecordings,
} from './local-recordings'
import { finishRecording } from './recorder'

const CHUNK_BYTES = 512 * 1024
const fetchWithChunkTimeout = createFetch(60_000)

interface RecordingUpload extends LocalRecording {
  id: string
  files: FileStorage
  signal: AbortSignal
}

async function getTotalBytes({ files, path, startOffset }: RecordingUpload): Promise<number> {
  return ((await files.getSize(path)) ?? startOffset) - startOffset
}

async function sendChunk(upload: RecordingUpload, offset: number): Promise<Recording> {
  const { id, files, path, startOffset, signal } = upload
  const pcm = await files.readRange(path, startOffset + offset, CHUNK_BYTES)
  const { data } = await appendRecordingAudio({
    path: { id },
    query: { offset },
    // The generated type names a Blob, which React Native cannot build from bytes.
    body: pcm as unknown as Blob,
    fetch: fetchWithChunkTimeout,
    signal,
  })
  return data
}

/** Sends the audio up to `totalBytes`. Resolves to false if the recording was stopped elsewhere. */
async function sendAudio(upload: RecordingUpload, totalBytes: number): Promise<boolean> {
  const { id, title, signal } = upload
  let { receivedBytes } = upload
  while (receivedBytes === undefined || receivedBytes < totalBytes) {
    const recording: Recording =
      receivedBytes === undefined
        ? (await startRecording({ path: { id }, body: { title }, signal })).data
        : await sendChunk(upload, receivedBytes)
    receivedBytes = recording.receivedBytes
    await updateLocalRecording(id, { receivedBytes })
    if (recording.status !== 'recording') return receivedBytes >= totalBytes
  }
  return true
}

/** Keeps the audio that a stopped or deleted note no longer accepts, as a note of its own. */
async function moveRemainingAudio({ id }: RecordingUpload): Promise<void> {
  if (id === getUnfinishedRecordingId()) await finishRecording({ generateMinutes: false })
  const recording = useLocalRecordings.getState()[id]
  if (!recording) return
  const { path, startOffset, receivedBytes = 0, generateMinutes } = recording
  const nextId = randomUUID()
  await putLocalRecording(nextId, {
    ...createLocalRecording(nextId, i18n.t('notes:continuedTitle')),
    path,
    startOffset: startOffset + receivedBytes,
    isStopped: true,
    generateMinutes,
  })
  await removeLocalRecording(id)
  showToast({ message: i18n.t('notes:stoppedElsewhere') })
}

async function uploadRecording(upload: RecordingUpload): Promise<void> {
  const { id, files, path, isStopped, generateMinutes, signal } = upload
  const totalBytes = await getTotalBytes(upload)
  // A recording without audio never reaches the server.
  if (totalBytes > 0 && !(await sendAudio(upload, totalBytes))) return moveRemainingAudio(upload)
  if (!isStopped) return
  if (totalBytes > 0) {
    await stopRecording({ path: { id }, body: { totalBytes, generateMinutes }, signal })
    await invalidateTopic('notes')
  }
  await files.deletePath(path)
  await removeLocalRecording(id)
}

/** Sends the new audio of a recording. Once it is stopped and sent in full, deletes its file. */
export async function syncRecording(upload: RecordingUpload): Promise<void> {
  try {
    await uploadRecording(upload)
  } catch (error) {
    const errorCode = getErrorCode(error)
    // The server has less than it confirmed, as after a restore, so it is asked again.
    if (errorCode === 'audioIncomplete') {
      return updateLocalRecording(upload.id, { receivedBytes: undefined })
    }
    if (errorCode === 'notFound') return moveRemainingAudio(upload)
    throw error
  }
}
