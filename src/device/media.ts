import type { ComponentType } from 'react'

import type { ContentSource } from './file-storage'

export interface PdfViewProps {
  /** A local URI, from `FileStorage.getUri`. */
  uri: string
  onError: () => void
}

export interface VideoViewProps {
  source: ContentSource
  onError: () => void
}

export interface PlaybackStatus {
  state: 'loading' | 'paused' | 'playing' | 'failed'
  positionMs: number
  durationMs: number
}

export interface AudioPlayer {
  /** Starts again from the beginning when playback has reached the end. */
  play: () => void
  pause: () => void
  seekTo: (positionMs: number) => void
  /** Stops playback and frees the player. No status is reported afterwards. */
  release: () => void
}

/** Both views fill their parent and draw the platform's own controls. */
export interface Media {
  PdfView: ComponentType<PdfViewProps>
  VideoView: ComponentType<VideoViewProps>
  createAudioPlayer: (
    source: ContentSource,
    onStatus: (status: PlaybackStatus) => void,
  ) => AudioPlayer
  /** Deletes the thumbnails that image views have cached on disk. */
  clearImageCache: () => Promise<void>
}
