import { expect, type Page } from '@playwright/test'

import { signIn, test } from './support/fixtures'

async function enterPin(page: Page, title: string) {
  await page.getByRole('heading', { name: title }).waitFor()
  for (const digit of '135790') await page.getByRole('button', { name: digit, exact: true }).click()
}

test('shows a vault file again after a lock', async ({ page, server }) => {
  await signIn(page, server)
  await page.getByRole('tab', { name: 'Drive' }).click()
  await page.getByRole('tab', { name: 'Vault' }).click()
  await page.getByRole('button', { name: 'I understand, choose a PIN' }).click()
  await enterPin(page, 'Choose a vault PIN')
  await enterPin(page, 'Enter the PIN again')
  await page.getByRole('button', { name: 'Add files' }).click()
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Files', exact: true }).click()
  const file = { name: '密码.txt', mimeType: 'text/plain', buffer: Buffer.from('safe 4-8-15') }
  await (await fileChooser).setFiles(file)
  await page.getByRole('button', { name: 'More for 密码.txt' }).waitFor()

  await page.getByRole('button', { name: 'Lock vault' }).click()
  await enterPin(page, 'Enter your vault PIN')
  await page.getByRole('button', { name: /^密码.txt/ }).click()

  await expect(page.getByText('safe 4-8-15')).toBeVisible()
})
