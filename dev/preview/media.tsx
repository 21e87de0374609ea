import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'

import type { ContentSource } from '@/device/file-storage'
import type { Media, PdfViewProps, PlaybackStatus, VideoViewProps } from '@/device/media'

import { fetchContent } from '../stand-ins/file-storage'
import { standInMedia } from '../stand-ins/media'

const fillStyle = { border: 0, flex: 1, minHeight: 0, width: '100%' }

/** A media element cannot send an Authorization header, so the content is fetched first. */
async function createObjectUrl(source: ContentSource, type?: string): Promise<string> {
  const blob = await (await fetchContent(source)).blob()
  return URL.createObjectURL(type ? new Blob([blob], { type }) : blob)
}

function useObjectUrl(
  source: ContentSource,
  onError: () => void,
  type?: string,
): string | undefined {
  const [url, setUrl] = useState<string>()
  const loadContent = useEffectEvent(() => createObjectUrl(source, type).then(setUrl, onError))
  useEffect(() => void loadContent(), [source.uri])
  return url
}

function PdfView({ uri, onError }: PdfViewProps): ReactElement {
  const url = useObjectUrl({ uri }, onError, 'application/pdf')
  return <iframe src={url && `${url}#toolbar=0&view=FitH`} style={fillStyle} title="PDF" />
}

function VideoView({ source, onError }: VideoViewProps): ReactElement {
  const url = useObjectUrl(source, onError)
  return <video autoPlay controls onError={onError} src={url} style={fillStyle} />
}

function getStatus(audio: HTMLAudioElement): PlaybackStatus {
  return {
    state: audio.paused ? 'paused' : 'playing',
    positionMs: audio.currentTime * 1000,
    durationMs: Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
  }
}

export const previewMedia: Media = {
  ...standInMedia,
  PdfView,
  VideoView,
  createAudioPlayer: (source, onStatus) => {
    const audio = new Audio()
    const controller = new AbortController()
    const { signal } = controller
    const reportFailure = (): void => onStatus({ state: 'failed', positionMs: 0, durationMs: 0 })
    for (const eventName of ['loadedmetadata', 'play', 'pause', 'timeupdate']) {
      audio.addEventListener(eventName, () => onStatus(getStatus(audio)), { signal })
    }
    audio.addEventListener('error', reportFailure, { signal })
    createObjectUrl(source).then((url) => (audio.src = url), reportFailure)
    return {
      play: () => void audio.play(),
      pause: () => audio.pause(),
      seekTo: (positionMs) => (audio.currentTime = positionMs / 1000),
      release: () => {
        controller.abort()
        audio.pause()
      },
    }
  },
}
