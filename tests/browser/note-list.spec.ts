import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { saveNote } from '@/api/generated'

import { signIn, test } from './support/fixtures'

test.use({ viewport: { width: 1112, height: 834 } })

test('shows a new note at the top of a full list while its row grows', async ({ page, server }) => {
  const user = await server.createUser()
  for (let index = 0; index < 12; index += 1) {
    const body = { title: `Note ${index}`, body: 'Tea', baseRevision: 0, editorId: randomUUID() }
    await saveNote({ client: user.client, path: { id: randomUUID() }, body })
  }
  await signIn(page, server, user)
  await page.getByRole('tab', { name: 'Notes' }).click()
  await page.getByRole('button', { name: /^Note 11,/ }).waitFor()

  await page.getByRole('button', { name: 'New note' }).click()
  await page.getByLabel('Title', { exact: true }).fill('Lease')
  await page
    .getByLabel('Note text')
    .fill('Ask the landlord about the second key and the sign. '.repeat(2))
  await page.getByText(/Saved$/).waitFor()

  await expect(page.getByRole('button', { name: /^Lease/ })).toBeInViewport({ ratio: 1 })
})
