/** The rate of the PCM that a `Microphone` delivers: signed 16-bit little-endian, mono. */
export const PCM_SAMPLE_RATE = 16_000
export const PCM_BYTES_PER_MS = 32

/** `backgrounded` occurs only on a platform that cannot capture behind another app. */
export type MicrophoneLoss = 'unavailable' | 'backgrounded'

export interface MicrophoneListener {
  /** Receives about 100 ms of whole samples at a time. */
  onAudio: (pcm: Uint8Array) => void
  /** The capture delivers nothing more, and must still be stopped. */
  onLost: (reason: MicrophoneLoss) => void
}

export interface Microphone {
  /** Asks the user if the system allows it, and resolves to whether access is granted. */
  requestAccess: () => Promise<boolean>
  /** Resolves to a function that stops the capture. Rejects when the microphone is in use. */
  startCapture: (listener: MicrophoneListener) => Promise<() => void>
}
