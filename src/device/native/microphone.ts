import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState, Platform } from 'react-native'

import { type Microphone, type MicrophoneListener, PCM_SAMPLE_RATE } from '../microphone'
import { createPcmConverter } from './pcm-converter'

/** A stream reports no interruption, such as a call: it only stops delivering buffers. */
const BUFFER_TIMEOUT_MS = 3000
const KEEP_AWAKE_TAG = 'microphone'

/** Without a foreground service, Android gives an app in the background only silence. */
function holdForeground({ onLost }: MicrophoneListener): () => void {
  void activateKeepAwakeAsync(KEEP_AWAKE_TAG)
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') onLost('backgrounded')
  })
  return () => {
    subscription.remove()
    void deactivateKeepAwake(KEEP_AWAKE_TAG)
  }
}

async function startCapture(listener: MicrophoneListener): Promise<() => void> {
  // iOS falls back to the hardware's float samples whichever encoding is requested.
  const stream = new AudioModule.AudioStream({
    sampleRate: PCM_SAMPLE_RATE,
    channels: 1,
    encoding: 'float32',
  })
  const convertBuffer = createPcmConverter()
  let timeout: ReturnType<typeof setTimeout> | undefined
  const restartTimeout = (): void => {
    clearTimeout(timeout)
    timeout = setTimeout(() => listener.onLost('unavailable'), BUFFER_TIMEOUT_MS)
  }
  const subscription = stream.addListener('audioStreamBuffer', (buffer) => {
    restartTimeout()
    listener.onAudio(convertBuffer(buffer))
  })
  // iOS continues on a locked screen, through the `audio` background mode of app.json.
  const releaseForeground = Platform.OS === 'android' ? holdForeground(listener) : undefined
  const stopCapture = (): void => {
    clearTimeout(timeout)
    releaseForeground?.()
    subscription.remove()
    stream.stop()
    stream.release()
  }

  try {
    await stream.start()
  } catch (error) {
    stopCapture()
    throw error
  }
  restartTimeout()
  return stopCapture
}

export const nativeMicrophone: Microphone = {
  requestAccess: async () => (await requestRecordingPermissionsAsync()).granted,
  startCapture,
}
