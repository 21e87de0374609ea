import { expect, type Page } from '@playwright/test'

import { listAccounts, listShareLinks, updateAccountIdentity } from '@/api/generated'

import type { TestServer } from '../support/test-server'
import { signIn, test } from './support/fixtures'

const SEVEN_DAYS_IN_SECONDS = 7 * 24 * 60 * 60

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true })
}

function getEditor(page: Page) {
  return page.getByTestId('composer-body').locator('[contenteditable]')
}

/** Sends the open mail, and returns its source as the relay got it, without soft line breaks. */
async function sendThroughRelay(page: Page, server: TestServer): Promise<string> {
  const listRelayed = async () => (await server.callControl('/relay')).items
  await getButton(page, 'Send').click()
  await expect.poll(listRelayed, { timeout: 30_000 }).toHaveLength(1)
  return (await listRelayed())[0].raw.replaceAll('=\r\n', '')
}

test('check 5: the link of a messenger send shows the mail until its expiry', async ({
  page,
  server,
}) => {
  const { client } = await signIn(page, server)
  await getButton(page, 'Write').click()
  await getEditor(page).fill('Meet at the harbour')
  await getButton(page, 'Send via messenger').click()
  await page.getByText('Kept in Sent').waitFor()
  const [{ url = '' } = {}] = (await listShareLinks({ client })).data.items

  await page.goto(url)
  await expect(page.getByText('Meet at the harbour')).toBeVisible()
  await server.advanceClock(SEVEN_DAYS_IN_SECONDS)
  const response = await page.reload()

  expect(response?.status()).toBe(410)
  await expect(page.getByText('Meet at the harbour')).toBeHidden()
})

test('sends the formatting that the toolbar applied', async ({ page, server }) => {
  await signIn(page, server)
  await getButton(page, 'Write').click()
  await page.getByLabel('To', { exact: true }).fill('maya@harbour.example')
  await getEditor(page).pressSequentially('Due ')

  await getButton(page, 'Bold').click()
  await expect(getEditor(page)).toBeFocused()
  await page.keyboard.type('today')

  expect(await sendThroughRelay(page, server)).toContain('<div>Due <b>today</b></div>')
})

test('starts a reply above the signature', async ({ page, server }) => {
  const user = await server.createUser()
  const [{ id = '' } = {}] = (await listAccounts({ client: user.client })).data.items
  await updateAccountIdentity({
    client: user.client,
    path: { id },
    body: { displayName: '', signature: 'Lan' },
  })
  await server.deliverMail({ to: user.homeAddress, subject: 'Lunch' })
  await signIn(page, server, user)
  await page.getByRole('button', { name: /Lunch/ }).click()
  await getButton(page, 'Reply').click()

  await expect(getEditor(page)).toBeFocused()
  await page.keyboard.type('Yes')

  expect(await sendThroughRelay(page, server)).toContain('\r\n\r\nYes\r\n\r\nLan\r\n')
})
