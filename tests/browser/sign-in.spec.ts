import { expect } from '@playwright/test'

import { signIn, test } from './support/fixtures'

test('the preview’s SIM signs in with one tap', async ({ page }) => {
  await page.goto('/')

  await page.getByRole('button', { name: 'One-tap sign-in' }).click()

  await expect(page.getByText('13800138000@dialpost.example')).toBeVisible()
})

test('the preview shows a text message with the code that signs in', async ({ page }) => {
  await page.goto('/')
  await page.getByLabel('Phone number').fill('１３７ ００１３ ７０００')
  await page.getByRole('button', { name: 'One-tap sign-in' }).click()

  const text = await page.getByTestId('text-message').innerText()
  await page.getByLabel('Sign-in code').fill(text)

  await expect(page.getByText('No mail yet')).toBeVisible()
})

test('the session survives a reload', async ({ page, server }) => {
  const user = await signIn(page, server)

  await page.reload()

  await expect(page.getByText(user.homeAddress)).toBeVisible()
})
