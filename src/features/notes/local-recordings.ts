import { type LocalPath, USER_DOCUMENTS_DIRECTORY } from '@/device/file-storage'
import { createRecordStore } from '@/storage/record-store'

/** A recording whose audio the server does not have in full. Its key is the note's ID. */
export interface LocalRecording {
  title: string
  createdAt: string
  /** The PCM file, which is also the upload queue. */
  path: LocalPath
  /** Where this note's audio starts in the file. It is 0 unless the note continues another. */
  startOffset: number
  /** How many bytes after `startOffset` the server has confirmed. Unset until it is first asked. */
  receivedBytes?: number
  /** The file is complete. */
  isStopped: boolean
  generateMinutes: boolean
}

const { useRecords, putRecord, removeRecord } = createRecordStore<LocalRecording>('recordings')

export const useLocalRecordings = useRecords
export const putLocalRecording = putRecord
export const removeLocalRecording = removeRecord

export function createLocalRecording(id: string, title: string): LocalRecording {
  return {
    title,
    createdAt: new Date().toISOString(),
    path: `${USER_DOCUMENTS_DIRECTORY}/recordings/${id}.pcm`,
    startOffset: 0,
    isStopped: false,
    generateMinutes: false,
  }
}

export async function updateLocalRecording(
  id: string,
  changes: Partial<LocalRecording>,
): Promise<void> {
  const recording = useLocalRecordings.getState()[id]
  if (recording) await putRecord(id, { ...recording, ...changes })
}

/** At most one recording is unfinished: the one that the recorder writes to or has paused. */
export function getUnfinishedRecordingId(
  recordings = useLocalRecordings.getState(),
): string | undefined {
  return Object.entries(recordings).find(([, { isStopped }]) => !isStopped)?.[0]
}
