import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import { showToast } from '@/components/ui/toast-store'
import type { LocalPath } from '@/device/file-storage'
import { type MicrophoneLoss, PCM_BYTES_PER_MS } from '@/device/microphone'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import { getAudioLevel, LEVEL_COUNT } from './audio-level'
import {
  createLocalRecording,
  getUnfinishedRecordingId,
  putLocalRecording,
  updateLocalRecording,
  useLocalRecordings,
} from './local-recordings'

const MAX_RECORDING_BYTES = 4 * 3_600_000 * PCM_BYTES_PER_MS

export type PauseReason = MicrophoneLoss | 'user' | 'denied' | 'writeFailed' | 'appClosed'

type RecorderServices = Pick<DeviceServices, 'files' | 'microphone'>

interface RecorderState {
  /** Null while the recorder captures. */
  pauseReason: PauseReason | null
  sizeBytes: number
  /** The loudness of the latest buffers, oldest first. */
  levels: number[]
}

/** The state of the unfinished recording. One that is found at launch was cut off with the app. */
export const useRecorder = create<RecorderState>(() => ({
  pauseReason: 'appClosed',
  sizeBytes: 0,
  levels: [],
}))

/** Aborting it ends the current capture, also one that is still starting. */
let captureController: AbortController | undefined
/** Settles when every accepted buffer is in the file. */
let pendingWrites = Promise.resolve()

export function pauseRecording(pauseReason: PauseReason): void {
  captureController?.abort()
  useRecorder.setState({ pauseReason })
}

function writeAudio({ files }: RecorderServices, path: LocalPath, pcm: Uint8Array): void {
  const { sizeBytes, levels } = useRecorder.getState()
  const acceptedPcm = pcm.subarray(0, MAX_RECORDING_BYTES - sizeBytes)
  useRecorder.setState({
    sizeBytes: sizeBytes + acceptedPcm.length,
    levels: [...levels, getAudioLevel(pcm)].slice(-LEVEL_COUNT),
  })
  pendingWrites = pendingWrites
    .then(() => files.appendBytes(path, acceptedPcm))
    .catch(() => pauseRecording('writeFailed'))
  if (sizeBytes + pcm.length >= MAX_RECORDING_BYTES) {
    // The user has not pressed the control that announces sending the transcript.
    void finishRecording({ generateMinutes: false })
    showToast({ message: i18n.t('notes:notices.limitReached') })
  }
}

function getUnfinishedPath(): LocalPath | undefined {
  return useLocalRecordings.getState()[getUnfinishedRecordingId() ?? '']?.path
}

async function loadRecordedSize({ files }: RecorderServices, path: LocalPath): Promise<number> {
  await pendingWrites
  const sizeBytes = (await files.getSize(path)) ?? 0
  useRecorder.setState({ sizeBytes })
  return sizeBytes
}

async function captureAudio(
  services: RecorderServices,
  path: LocalPath,
  signal: AbortSignal,
): Promise<void> {
  const sizeBytes = await loadRecordedSize(services, path)
  // A write that was cut off in mid-sample would turn all later audio into noise.
  if (sizeBytes % 2 === 1) writeAudio(services, path, new Uint8Array(1))
  const stopCapture = await services.microphone.startCapture({
    onAudio: (pcm) => !signal.aborted && writeAudio(services, path, pcm),
    onLost: (reason) => !signal.aborted && pauseRecording(reason),
  })
  if (signal.aborted) stopCapture()
  else signal.addEventListener('abort', stopCapture)
}

export async function resumeRecording(services: RecorderServices): Promise<void> {
  const path = getUnfinishedPath()
  if (!path || useRecorder.getState().pauseReason === null) return
  captureController = new AbortController()
  const { signal } = captureController
  useRecorder.setState({ pauseReason: null })
  try {
    if (await services.microphone.requestAccess()) await captureAudio(services, path, signal)
    else if (!signal.aborted) pauseRecording('denied')
  } catch {
    if (!signal.aborted) pauseRecording('unavailable')
  }
}

/** Starts a recording unless one is unfinished, and returns the ID of the note that holds it. */
export function startLocalRecording(services: RecorderServices, title: string): string {
  const unfinishedId = getUnfinishedRecordingId()
  if (unfinishedId) return unfinishedId
  const id = randomUUID()
  useRecorder.setState({ sizeBytes: 0, levels: [] })
  putLocalRecording(id, createLocalRecording(id, title)).catch(() => pauseRecording('writeFailed'))
  void resumeRecording(services)
  return id
}

/** Completes the file of the unfinished recording. `syncRecording` does the rest. */
export async function finishRecording(options: { generateMinutes: boolean }): Promise<void> {
  const id = getUnfinishedRecordingId()
  if (!id) return
  pauseRecording('user')
  await pendingWrites
  await updateLocalRecording(id, { ...options, isStopped: true })
}

/** Restores an unfinished recording as paused. Returns a function that releases the microphone. */
export function restoreRecorder(services: RecorderServices): () => void {
  const path = getUnfinishedPath()
  if (path) void loadRecordedSize(services, path)
  return () => {
    captureController?.abort()
    useRecorder.setState(useRecorder.getInitialState())
  }
}
