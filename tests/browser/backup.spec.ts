import { expect } from '@playwright/test'

import { signIn, test } from './support/fixtures'

test('backs up the photos and frees their space', async ({ page, server }) => {
  await signIn(page, server)
  await page.getByRole('tab', { name: 'Drive' }).click()
  await page.getByRole('tab', { name: 'Backup' }).click()
  await page.getByRole('switch', { name: 'Photos and videos' }).click()
  await page.getByText('24 items are safe in your drive').waitFor()

  await page.getByRole('button', { name: 'Free up space' }).click()
  await page.getByRole('button', { name: /^Free up \d/ }).click()
  await page.getByRole('button', { name: 'Remove', exact: true }).click()

  await expect(page.getByText('24 items are now only in your drive.')).toBeVisible()
})
