import { toPng } from 'html-to-image'

import type { CaptureView } from '@/device/view-capture'

/** Captures the HTML view inside `view`. Its sandboxed frame cannot be read, so a copy is drawn. */
export const capturePreviewView: CaptureView = async (view) => {
  const frame = (view as unknown as HTMLElement).querySelector('iframe')
  if (!frame) throw new Error('the preview captures only a view that holds an HtmlView')
  const { offsetWidth: width, offsetHeight: height } = frame
  const copy = document.createElement('iframe')
  copy.srcdoc = frame.srcdoc
  copy.style.cssText = `position: fixed; left: -9999px; border: 0; width: ${width}px; height: ${height}px`
  await new Promise((resolve) => {
    copy.onload = resolve
    document.body.append(copy)
  })
  const options = {
    width,
    height,
    pixelRatio: 2,
    skipFonts: true,
    onImageErrorHandler: () => undefined,
  }
  const body = copy.contentDocument?.body ?? copy
  // A phone's web view leaves out the images that the page's policy blocks.
  body.querySelectorAll('img[src^="http"]').forEach((image) => image.removeAttribute('src'))
  return toPng(body, options).finally(() => copy.remove())
}
