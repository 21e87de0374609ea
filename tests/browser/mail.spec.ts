import { expect, type Page } from '@playwright/test'

import { searchMails } from '@/api/generated'

import { signIn, test } from './support/fixtures'

function getMailBody(page: Page) {
  return page.getByTitle('Mail text').contentFrame()
}

test('signs in, receives a mail live, opens it and replies', async ({ page, server }) => {
  const sender = await server.createUser()
  const user = await signIn(page, server)
  await expect(page.getByText('No mail yet')).toBeVisible()

  await server.deliverMail({
    from: sender.homeAddress,
    to: user.homeAddress,
    subject: 'Lunch',
    html: '<p>Are you free on <b>Friday</b>?</p>',
  })
  await page.getByRole('button', { name: /Lunch/ }).click()
  await expect(getMailBody(page).getByText('Are you free on Friday?')).toBeVisible()
  await page.getByRole('button', { name: 'Reply', exact: true }).click()
  await page.getByTestId('composer-body').locator('[contenteditable]').fill('Friday works')
  await page.getByRole('button', { name: 'Send', exact: true }).click()

  await expect
    .poll(async () => (await searchMails({ client: sender.client })).data.items, {
      timeout: 30_000,
    })
    .toMatchObject([
      {
        from: user.homeAddress,
        subject: 'Re: Lunch',
        snippet: expect.stringContaining('Friday works'),
      },
    ])
})

test('deletes a mail with a swipe to the left', async ({ page, server }) => {
  const user = await signIn(page, server)
  await server.deliverMail({ to: user.homeAddress, subject: 'Lunch' })
  const row = page.getByTestId('mail-row')

  await row.dragTo(row, {
    sourcePosition: { x: 300, y: 40 },
    targetPosition: { x: 100, y: 40 },
    steps: 10,
    force: true,
  })

  await expect(page.getByText('Moved to Trash')).toBeVisible()
  await expect(page.getByText('No mail yet')).toBeVisible()
})

test('requests a remote image only after the user allows it', async ({
  page,
  server,
  imageServer,
}) => {
  const user = await signIn(page, server)
  await server.deliverMail({
    to: user.homeAddress,
    subject: 'News',
    html: `<img src="${imageServer.url}" alt="Banner">`,
  })
  await page.getByRole('button', { name: /News/ }).click()
  const image = getMailBody(page).getByAltText('Banner')
  await expect(image).toHaveJSProperty('complete', true)
  expect(imageServer.getRequestCount()).toBe(0)

  await page.getByRole('button', { name: 'Show images' }).click()

  await expect(image).toHaveJSProperty('naturalWidth', 1024)
})

test('scales a wide mail to the screen', async ({ page, server }) => {
  const user = await signIn(page, server)
  const html = '<table width="900"><tr><td>Left</td><td align="right">Right</td></tr></table>'
  await server.deliverMail({ to: user.homeAddress, subject: 'Report', html })

  await page.getByRole('button', { name: /Report/ }).click()

  await expect(getMailBody(page).getByRole('table')).toBeInViewport({ ratio: 0.99 })
})

test('opens a mailto link in the composer', async ({ page, server }) => {
  const user = await signIn(page, server)
  const html = '<a href="mailto:desk@library.example">Write to us</a>'
  await server.deliverMail({ to: user.homeAddress, subject: 'News', html })
  await page.getByRole('button', { name: /News/ }).click()

  await getMailBody(page).getByRole('link').click()

  await expect(page.getByText('desk@library.example')).toBeVisible()
})
