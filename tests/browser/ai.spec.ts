import { expect } from '@playwright/test'

import { joinAiBeta } from '@/api/generated'

import { signInToConsole } from '../support/console'
import { signIn, test } from './support/fixtures'

test.use({ serverSettings: { DEV_SEED: 'true' } })

test('adds an accepted answer to the typed body as plain text', async ({ page, server }) => {
  const user = await signIn(page, server)
  await joinAiBeta({ client: user.client })
  await (await signInToConsole(server)).approveBeta(user)
  await page.getByRole('button', { name: 'Write', exact: true }).click()
  const body = page.getByTestId('composer-body')
  await body.click()
  await page.keyboard.type('My own words')
  await page.getByRole('button', { name: 'AI write' }).click()
  await page.getByLabel('What should the mail say?').fill('Say <b>yes</b>')
  await page.getByRole('button', { name: 'Write with AI' }).click()

  await page.getByRole('button', { name: 'Insert' }).click()

  await expect(body).toContainText(/My own words.*Say <b>yes<\/b>/s)
})
