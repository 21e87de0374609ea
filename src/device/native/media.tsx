import { useEventListener } from 'expo'
import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { Image } from 'expo-image'
import { useVideoPlayer, VideoView as ExpoVideoView } from 'expo-video'
import type { ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import PdfRendererView from 'react-native-pdf-renderer'

import type { Media, PdfViewProps, PlaybackStatus, VideoViewProps } from '../media'

const STATUS_INTERVAL_MS = 200

function PdfView({ uri, onError }: PdfViewProps): ReactElement {
  // The library parses `source` as a URL on iOS, but as a literal file path on Android.
  const source = Platform.OS === 'android' ? decodeURIComponent(uri) : uri
  return <PdfRendererView source={source} onError={onError} style={styles.fill} />
}

function VideoView({ source, onError }: VideoViewProps): ReactElement {
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play())
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError()
  })
  return <ExpoVideoView player={player} nativeControls style={styles.fill} />
}

function getPlaybackState({ error, isLoaded, playing }: AudioStatus): PlaybackStatus['state'] {
  if (error) return 'failed'
  if (playing) return 'playing'
  return isLoaded ? 'paused' : 'loading'
}

export const nativeMedia: Media = {
  PdfView,
  VideoView,
  clearImageCache: async () => void (await Image.clearDiskCache()),
  createAudioPlayer: (source, onStatus) => {
    const player = createAudioPlayer(source, {
      updateInterval: STATUS_INTERVAL_MS,
      // Otherwise a pause deactivates the app's one iOS audio session, which ends a recording.
      keepAudioSessionActive: true,
    })
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({
        state: getPlaybackState(status),
        positionMs: status.currentTime * 1000,
        durationMs: status.duration * 1000,
      }),
    )
    const startPlayback = async (): Promise<void> => {
      // The user asked for sound, so the iOS silent switch must not mute it.
      await setAudioModeAsync({ playsInSilentMode: true })
      if (player.duration > 0 && player.currentTime >= player.duration) await player.seekTo(0)
      player.play()
    }
    return {
      play: () => void startPlayback(),
      pause: () => player.pause(),
      seekTo: (positionMs) => void player.seekTo(positionMs / 1000),
      release: () => {
        subscription.remove()
        player.pause()
        player.remove()
      },
    }
  },
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
})
