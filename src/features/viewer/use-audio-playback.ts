import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { ContentSource } from '@/device/file-storage'
import type { AudioPlayer, PlaybackStatus } from '@/device/media'
import { useServices } from '@/device/services'

export interface AudioPlayback extends PlaybackStatus {
  onPlay: () => void
  onPause: () => void
  onSeek: (positionMs: number) => void
}

/** Keeps a player for `source` while the component is mounted and `source` is set. */
export function useAudioPlayback(
  source: ContentSource | undefined,
  onError?: () => void,
): AudioPlayback {
  const { media } = useServices()
  const playerRef = useRef<AudioPlayer>(undefined)
  const [status, setStatus] = useState<PlaybackStatus>({
    state: 'loading',
    positionMs: 0,
    durationMs: 0,
  })
  const handleStatus = useEffectEvent((nextStatus: PlaybackStatus) => {
    setStatus(nextStatus)
    if (nextStatus.state === 'failed') onError?.()
  })
  const createPlayer = useEffectEvent(() => source && media.createAudioPlayer(source, handleStatus))
  useEffect(() => {
    const player = createPlayer()
    playerRef.current = player
    return () => player?.release()
  }, [source?.uri])

  return {
    ...status,
    onPlay: () => playerRef.current?.play(),
    onPause: () => playerRef.current?.pause(),
    // The duration is 0 until the audio has loaded.
    onSeek: (positionMs) =>
      playerRef.current?.seekTo(Math.min(Math.max(positionMs, 0), status.durationMs || Infinity)),
  }
}
