import { expect } from '@playwright/test'

import { signIn, test } from './support/fixtures'

test.use({ serverSettings: { DEV_SEED: 'true', SPEECH_ENGINE: 'funasr' } })

test('records a meeting live, then plays it and shows its minutes', async ({ page, server }) => {
  const betaMember = await server.createUser({ phone: '+8613800138000' })
  await signIn(page, server, betaMember)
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
