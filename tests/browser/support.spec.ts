import { expect } from '@playwright/test'

import { OPERATOR_LOGIN } from '../support/console'
import { signIn, test } from './support/fixtures'

test.use({ serverSettings: { DEV_SEED: 'true' } })

test('an answer from the console arrives live in the chat', async ({ context, page, server }) => {
  await signIn(page, server)
  await page.getByRole('tab', { name: 'Me' }).click()
  await page.getByRole('button', { name: 'Customer service' }).click()
  await page.getByLabel('Message', { exact: true }).fill('Where is <b>my</b> invoice?')
  await page.getByRole('button', { name: 'Send', exact: true }).click()
  const consolePage = await context.newPage()
  await consolePage.goto(server.addresses.consoleUrl)
  await consolePage.getByLabel('Name').fill(OPERATOR_LOGIN.name)
  await consolePage.getByLabel('Password').fill(OPERATOR_LOGIN.password)
  await consolePage.getByRole('button', { name: 'Sign in' }).click()
  await consolePage.getByRole('link', { name: 'Where is <b>my</b> invoice?' }).click()

  await consolePage.getByLabel('Answer').fill('It is under Bills.')
  await consolePage.getByRole('button', { name: 'Send' }).click()

  await expect(page.getByText('It is under Bills.')).toBeVisible()
})
