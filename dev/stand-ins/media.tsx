import { View } from 'react-native'

import type { Media, PlaybackStatus } from '@/device/media'

const DURATION_MS = 60_000

/** Decodes nothing. The audio player reports a one-minute track that moves only when it seeks. */
export const standInMedia: Media = {
  PdfView: () => <View testID="pdf-view" />,
  VideoView: () => <View testID="video-view" />,
  clearImageCache: async () => undefined,
  createAudioPlayer: (_source, onStatus) => {
    let status: PlaybackStatus = { state: 'paused', positionMs: 0, durationMs: DURATION_MS }
    const updateStatus = (changes: Partial<PlaybackStatus>): void => {
      status = { ...status, ...changes }
      onStatus(status)
    }
    updateStatus({})
    return {
      play: () => updateStatus({ state: 'playing' }),
      pause: () => updateStatus({ state: 'paused' }),
      seekTo: (positionMs) => updateStatus({ positionMs }),
      release: () => undefined,
    }
  },
}
