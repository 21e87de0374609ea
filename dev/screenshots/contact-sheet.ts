import type { Browser } from '@playwright/test'

export interface Screenshot {
  id: string
  png: Buffer
}

const SHEET_WIDTH = 2100
const GAP = 20

/** Lays `screenshots` of `width` points side by side, and returns one PNG for each row. */
export async function createContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  width: number,
): Promise<Buffer[]> {
  const columnCount = Math.max(1, Math.floor(SHEET_WIDTH / (width + GAP)))
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH + GAP, height: 100 } })
  const sheets: Buffer[] = []
  for (let start = 0; start < screenshots.length; start += columnCount) {
    const figures = screenshots
      .slice(start, start + columnCount)
      .map(
        ({ id, png }) =>
          `<div>${id}<img src="data:image/png;base64,${png.toString('base64')}" width="${width}"></div>`,
      )
    await page.setContent(`
      <!doctype html>
      <style>
        body { display: flex; gap: ${GAP}px; width: max-content; margin: 0; padding: 8px ${GAP}px ${GAP}px }
        body { background: #d4d4d4; font: 14px/28px sans-serif }
        img { display: block; border-radius: 28px }
      </style>
      ${figures.join('')}`)
    sheets.push(await page.locator('body').screenshot())
  }
  await page.close()
  return sheets
}
