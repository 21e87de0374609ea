import { expect } from '@playwright/test'

import { test } from './support/fixtures'

test.use({ serverSettings: { DEV_SEED: 'true', SPEECH_ENGINE: 'funasr' } })

test('records a meeting live, then plays it and shows its minutes', async ({ page }) => {
  // The seeded beta member has the simulated SIM, and so signs in without a code.
  await page.goto('/')
  await page.getByLabel('Phone number').fill('+8613800138000')
  await page.getByRole('button', { name: 'One-tap sign-in' }).click()
  await page.getByRole('tab', { name: 'Notes' }).click()

  await page.getByRole('button', { name: 'Record', exact: true }).click()
  await expect(page.getByRole('button', { name: 'Speaker 2' }).first()).toBeVisible({
    timeout: 40_000,
  })
  await page.getByRole('button', { name: 'Stop and send the transcript to the AI' }).click()

  await page.getByRole('button', { name: 'Play', exact: true }).click()
  await expect(page.getByTestId('segment').nth(1)).toHaveAttribute('aria-selected', 'true', {
    timeout: 20_000,
  })
  await page.getByRole('tab', { name: 'Minutes' }).click()
  await expect(page.getByRole('heading', { name: 'AI minutes' })).toBeVisible()
})
