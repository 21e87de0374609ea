import type { Microphone, MicrophoneListener } from '@/device/microphone'

import { subscribeToDeviceField, useDeviceState } from './device-state'

export const WAV_HEADER_BYTES = 44

let activeListener: MicrophoneListener | undefined

function hasAccess(): boolean {
  return useDeviceState.getState().permissions.microphone !== 'denied'
}

export function isCapturing(): boolean {
  return activeListener !== undefined
}

/** Delivers `pcm` as sound in the room: it is lost unless the app is capturing. */
export function feedMicrophone(pcm: Uint8Array): void {
  activeListener?.onAudio(pcm)
}

/** Hears only what `feedMicrophone` delivers. Revoking the permission ends a capture. */
export const standInMicrophone: Microphone = {
  requestAccess: async () => hasAccess(),
  startCapture: async (listener) => {
    activeListener = listener
    const unsubscribe = subscribeToDeviceField('permissions', () => {
      if (!hasAccess()) listener.onLost('unavailable')
    })
    return () => {
      unsubscribe()
      if (activeListener === listener) activeListener = undefined
    }
  },
}
