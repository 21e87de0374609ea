import { spawn } from 'node:child_process'
import { mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { type Browser, chromium } from '@playwright/test'

import { findChromium } from '../scripts/chromium'
import { getFreePort, waitForUrl } from '../scripts/ports'
import { captureFixtures, type CaptureOptions } from './capture'
import { createContactSheets } from './contact-sheet'

const { values: flags, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: {
    dark: { type: 'boolean', default: false },
    chinese: { type: 'boolean', default: false },
    'large-text': { type: 'boolean', default: false },
    width: { type: 'string', default: '390' },
    all: { type: 'boolean', default: false },
    url: { type: 'string' },
  },
})

type Variant = Omit<CaptureOptions, 'galleryUrl' | 'prefixes'>

const baseVariant: Variant = {
  width: Number(flags.width),
  isDark: flags.dark,
  isChinese: flags.chinese,
  hasLargeText: flags['large-text'],
}

const variants: Variant[] = flags.all
  ? [
      {},
      { isDark: true, isChinese: true },
      { width: 320 },
      { width: 834 },
      { hasLargeText: true },
    ].map((overrides) => ({ ...baseVariant, ...overrides }))
  : [baseVariant]

function getOutputDirectory({ width, isDark, isChinese, hasLargeText }: Variant): string {
  const nameParts = [width, isDark && 'dark', isChinese && 'chinese', hasLargeText && 'large-text']
  return path.join('screenshots', nameParts.filter(Boolean).join('-'))
}

async function saveVariant(browser: Browser, variant: Variant, previewUrl: string): Promise<void> {
  const galleryUrl = new URL('/gallery', previewUrl).href
  const screenshots = await captureFixtures(browser, { ...variant, galleryUrl, prefixes })
  const outputDirectory = getOutputDirectory(variant)
  await rm(outputDirectory, { force: true, recursive: true })
  await mkdir(outputDirectory, { recursive: true })

  for (const { id, png } of screenshots) {
    await writeFile(path.join(outputDirectory, `${id.replace('/', '.')}.png`), png)
  }
  const sheets = await createContactSheets(browser, screenshots, variant.width)
  for (const [index, png] of sheets.entries()) {
    const sheetPath = path.join(outputDirectory, `sheet-${index + 1}.png`)
    await writeFile(sheetPath, png)
    console.log(sheetPath)
  }
}

/** Starts Metro on a free port, for as long as this process runs, and returns its URL. */
async function startPreview(): Promise<string> {
  const port = await getFreePort()
  const metro = spawn('expo', ['start', 'dev', '--localhost', '--port', String(port)], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  metro.unref()
  process.once('exit', () => metro.kill())
  const url = `http://localhost:${port}`
  await waitForUrl(url)
  return url
}

async function main(): Promise<void> {
  const previewUrl = flags.url ?? (await startPreview())
  const browser = await chromium.launch({ executablePath: findChromium() })
  try {
    for (const variant of variants) await saveVariant(browser, variant, previewUrl)
  } finally {
    await browser.close()
  }
}

void main()
