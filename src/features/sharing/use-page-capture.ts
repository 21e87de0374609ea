import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react'
import type { View } from 'react-native'

import { useServices } from '@/device/services'
import { parseMailDocumentMessage } from '@/features/reader/mail-document'

import { createStitchDocument, getPixelRatio, type Size } from './screenshot-model'

/** A web view reports no paint, so a tile is captured once its layout has been still for this long. */
const PAINT_DELAY_MS = 200
const STEP_TIMEOUT_MS = 30_000

export type CaptureFailure = 'tooLong' | 'failed'

interface PageCaptureOptions {
  tileSize: Size
  /** Returns the page, moved up by `offsetTop` points. It posts a layout message. */
  createDocument: (offsetTop: number) => string
  onCaptured: (png: Uint8Array) => void
}

export interface PageCapture {
  /** Attach it to a view of `tileSize` that holds an `HtmlView` of `html`. */
  viewRef: RefObject<View | null>
  html: string
  onMessage: (data: string) => void
  /** Changes with each new `html`. */
  stepIndex: number
  progress: number
  failure?: CaptureFailure
}

/** Captures a long page one tile at a time, since a phone draws only what is on screen. */
export function usePageCapture({
  tileSize,
  createDocument,
  onCaptured,
}: PageCaptureOptions): PageCapture {
  const { captureView } = useServices()
  const viewRef = useRef<View>(null)
  const [tiles, setTiles] = useState<string[]>([])
  const [layout, setLayout] = useState<{ height: number; tileIndex: number }>()
  const [hasFailed, setHasFailed] = useState(false)

  const page = { width: tileSize.width, height: layout?.height ?? tileSize.height }
  const pixelRatio = getPixelRatio(page)
  const tileCount = Math.max(1, Math.ceil(page.height / tileSize.height))
  const isStitching = pixelRatio !== null && tiles.length >= tileCount

  const captureTile = useEffectEvent((tileIndex: number) => {
    if (!viewRef.current || tileIndex !== tiles.length) return
    captureView(viewRef.current).then(
      (tile) =>
        setTiles((current) => (current.length === tileIndex ? [...current, tile] : current)),
      () => setHasFailed(true),
    )
  })

  useEffect(() => {
    if (!layout) return
    const timer = setTimeout(() => captureTile(layout.tileIndex), PAINT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [layout])

  useEffect(() => {
    const timer = setTimeout(() => setHasFailed(true), STEP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [tiles])

  function handlePageMessage(data: string): void {
    const message = parseMailDocumentMessage(data)
    if (message.type === 'layout') setLayout({ height: message.height, tileIndex: tiles.length })
  }

  function handleStitchMessage(base64: string): void {
    if (base64) onCaptured(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)))
    else setHasFailed(true)
  }

  return {
    viewRef,
    html: isStitching
      ? createStitchDocument({ tiles, tileHeight: tileSize.height, page, pixelRatio })
      : createDocument(tiles.length * tileSize.height),
    onMessage: isStitching ? handleStitchMessage : handlePageMessage,
    stepIndex: tiles.length,
    progress: tiles.length / (tileCount + 1),
    failure: pixelRatio === null ? 'tooLong' : hasFailed ? 'failed' : undefined,
  }
}
