import type { Browser, Page } from '@playwright/test'

import type { Screenshot } from './contact-sheet'

export interface CaptureOptions {
  galleryUrl: string
  /** A fixture is captured if its ID starts with one of these; none means all. */
  prefixes: string[]
  width: number
  isDark: boolean
  isChinese: boolean
  hasLargeText: boolean
}

const BUNDLE_TIMEOUT_MS = 600_000

/** Window heights of a small phone and a tablet; every other width gets a current phone's. */
const heights: Record<number, number> = { 320: 640, 834: 1112, 1112: 834 }

async function listFixtureIds(page: Page): Promise<string[]> {
  const links = page.getByTestId(/^link:/)
  await links.first().waitFor({ timeout: BUNDLE_TIMEOUT_MS })
  const testIds = await links.evaluateAll((nodes) => nodes.map((node) => node.dataset.testid ?? ''))
  return testIds.map((testId) => testId.replace('link:', ''))
}

/** Browsers have no system font scale, so this multiplies each text node's size up to its limit. */
async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const nodes = [...document.querySelectorAll<HTMLElement>('div[dir], h1, input, textarea')]
    const scalableNodes = nodes.filter((node) => !node.closest('[aria-hidden]'))
    for (const node of scalableNodes.filter(({ dataset }) => !dataset.isEnlarged)) {
      const { fontSize, lineHeight } = getComputedStyle(node)
      const scale = node.closest('h1, [role=tab], [role=toolbar], [role=timer], [aria-live]')
        ? 1.3
        : 1.8
      node.style.fontSize = `${parseFloat(fontSize) * scale}px`
      node.style.lineHeight = `${parseFloat(lineHeight) * scale}px`
      node.dataset.isEnlarged = 'true'
    }
  })
}

/** Takes screenshots until two in a row are equal, which means that layout has finished. */
async function takeStableScreenshot(page: Page, hasLargeText: boolean): Promise<Buffer> {
  let previous: Buffer = Buffer.alloc(0)
  for (let attempt = 0; attempt < 6; attempt += 1) {
    if (hasLargeText) await enlargeText(page)
    const current = await page.screenshot({ animations: 'disabled' })
    if (current.equals(previous)) break
    previous = current
  }
  return previous
}

export async function captureFixtures(
  browser: Browser,
  options: CaptureOptions,
): Promise<Screenshot[]> {
  const { galleryUrl, prefixes, width } = options
  const page = await browser.newPage({
    colorScheme: options.isDark ? 'dark' : 'light',
    deviceScaleFactor: 2,
    locale: options.isChinese ? 'zh-CN' : 'en-GB',
    reducedMotion: 'reduce',
    viewport: { width, height: heights[width] ?? 844 },
  })
  page.on('pageerror', (error) => console.error(`${page.url()}: ${error.message}`))
  await page.goto(galleryUrl, { timeout: BUNDLE_TIMEOUT_MS })

  const ids = (await listFixtureIds(page)).filter(
    (id) => prefixes.length === 0 || prefixes.some((prefix) => id.startsWith(prefix)),
  )
  if (ids.length === 0) throw new Error(`no fixture ID starts with ${prefixes.join(' or ')}`)

  const screenshots: Screenshot[] = []
  for (const id of ids) {
    await page.goto(`${galleryUrl}#${id}`)
    await page.getByTestId(`fixture:${id}`).waitFor()
    screenshots.push({ id, png: await takeStableScreenshot(page, options.hasLargeText) })
  }
  await page.close()
  return screenshots
}
