/** The white border of a screenshot, in points. */
const MARGIN = 20
const PREFERRED_PIXEL_RATIO = 2
/** The largest canvas that every supported web view allocates. */
const MAX_CANVAS_PIXELS = 16_000_000
const MAX_CANVAS_HEIGHT = 32_000

export interface Size {
  width: number
  height: number
}

/** Returns the pixels per point at which `page` fits one canvas, or null if it would be illegible. */
export function getPixelRatio(page: Size): number | null {
  const width = page.width + 2 * MARGIN
  const height = page.height + 2 * MARGIN
  const ratio = Math.min(
    PREFERRED_PIXEL_RATIO,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_HEIGHT / height,
  )
  return ratio >= 1 ? ratio : null
}

interface StitchOptions {
  /** PNG data URLs of `page` from the top, each `tileHeight` points high. */
  tiles: string[]
  tileHeight: number
  page: Size
  pixelRatio: number
}

/**
 * Returns a page that joins the tiles and posts the PNG in base64, or an empty string if it fails.
 * The web view's canvas is used because encoding this many pixels in Hermes would block the app.
 */
export function createStitchDocument({
  tiles,
  tileHeight,
  page,
  pixelRatio,
}: StitchOptions): string {
  const toPixels = (points: number): number => Math.round(points * pixelRatio)
  const layout = {
    width: toPixels(page.width + 2 * MARGIN),
    height: toPixels(page.height + 2 * MARGIN),
    tiles: tiles.map((url, index) => {
      const top = toPixels(MARGIN + index * tileHeight)
      const bottom = toPixels(MARGIN + (index + 1) * tileHeight)
      return { url, rectangle: [toPixels(MARGIN), top, toPixels(page.width), bottom - top] }
    }),
  }
  return `<!doctype html><html><head><script>
async function stitchTiles({ width, height, tiles }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  const context = canvas.getContext('2d')
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  for (const { url, rectangle } of tiles) {
    const image = new Image()
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: url }))
    context.drawImage(image, ...rectangle)
  }
  return canvas.toDataURL('image/png').split(',')[1]
}
addEventListener('load', () => stitchTiles(${JSON.stringify(layout)})
  .catch(() => '')
  .then((base64) => window.ReactNativeWebView.postMessage(base64)))
</script></head><body></body></html>`
}
