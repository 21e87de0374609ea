import { expect } from '@playwright/test'
import { encode } from 'fast-png'

import { signIn, test } from './support/fixtures'

test('uploads a photo and shows it in the viewer', async ({ page, server }) => {
  const png = encode({ width: 64, height: 48, data: new Uint8Array(64 * 48 * 4).fill(200) })
  await signIn(page, server)
  await page.getByRole('tab', { name: 'Drive' }).click()

  await page.getByRole('button', { name: 'Upload your first file' }).click()
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Photos and videos' }).click()
  await (
    await fileChooser
  ).setFiles({ name: '西湖.png', mimeType: 'image/png', buffer: Buffer.from(png) })
  await page.getByRole('button', { name: /^西湖.png.*Today/ }).click()

  await expect(page.locator('img[alt="西湖.png"]')).toHaveJSProperty('naturalWidth', 64)
})
