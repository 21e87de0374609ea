import { type Microphone, PCM_BYTES_PER_MS } from '@/device/microphone'

import sampleMeetingUrl from '../../server/dev/samplemeeting/meeting.wav'
import { feedMicrophone, standInMicrophone, WAV_HEADER_BYTES } from '../stand-ins/microphone'

const BUFFER_DURATION_MS = 100
const BUFFER_BYTES = BUFFER_DURATION_MS * PCM_BYTES_PER_MS

// Outlives a capture, so that a resumed recording continues the meeting.
let sampleOffset = 0

/** Hears the sample meeting, in real time and in a loop. */
export const previewMicrophone: Microphone = {
  ...standInMicrophone,
  startCapture: async (listener) => {
    const wav = await (await fetch(sampleMeetingUrl)).arrayBuffer()
    const pcm = new Uint8Array(wav, WAV_HEADER_BYTES)
    const stopCapture = await standInMicrophone.startCapture(listener)
    const timer = setInterval(() => {
      if (sampleOffset >= pcm.length) sampleOffset = 0
      feedMicrophone(pcm.slice(sampleOffset, sampleOffset + BUFFER_BYTES))
      sampleOffset += BUFFER_BYTES
    }, BUFFER_DURATION_MS)
    return () => {
      clearInterval(timer)
      stopCapture()
    }
  },
}
