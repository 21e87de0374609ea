import { readFile } from 'node:fs/promises'

import { expect } from '@playwright/test'
import { decode } from 'fast-png'

import { signIn, test } from './support/fixtures'

const BAND_COUNT = 85
const BAND_HEIGHT = 100

/** Returns the height in pixels of each band, by its red value, from the middle column of `png`. */
function measureBands(png: Uint8Array) {
  const { width, height, data, channels } = decode(png)
  const heights = new Array<number>(BAND_COUNT).fill(0)
  for (let row = 0; row < height; row += 1) {
    const offset = (row * width + Math.floor(width / 2)) * channels
    const [red, green, blue] = data.subarray(offset, offset + 3)
    if (green === 0 && blue === 255) heights[red] += 1
  }
  return heights
}

test('check 6: the screenshot holds every row of a mail ten screens long', async ({
  page,
  server,
}) => {
  const user = await signIn(page, server)
  const html = Array.from(
    { length: BAND_COUNT },
    (_, red) =>
      `<div style="height: ${BAND_HEIGHT}px; background-color: rgb(${red}, 0, 255)">.</div>`,
  ).join('')
  await server.deliverMail({ to: user.homeAddress, subject: 'Long read', html })
  await page.getByRole('button', { name: /Long read/ }).click()
  await page.getByRole('button', { name: 'Share', exact: true }).click()
  const download = page.waitForEvent('download', { timeout: 60_000 })

  await page.getByRole('button', { name: /Screenshot/ }).click()

  const actual = measureBands(await readFile(await (await download).path()))
  expect(actual).toEqual(new Array(BAND_COUNT).fill(2 * BAND_HEIGHT))
})
