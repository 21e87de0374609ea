import { expect, type Page } from '@playwright/test'

import { createSampleSummary } from '@/features/mail/sample-mails'

import { signIn, test } from './support/fixtures'

const PAGE_SIZE = 50

/** Answers the list's requests with an endless folder whose subjects count up from `Mail 0`. */
async function serveEndlessFolder(page: Page) {
  await page.route(/\/folders\/.*\/mails/, (route) => {
    const start = Number(new URL(route.request().url()).searchParams.get('cursor'))
    const items = Array.from({ length: PAGE_SIZE }, (_, index) =>
      createSampleSummary({ id: String(start + index), subject: `Mail ${start + index}` }),
    )
    return route.fulfill({ json: { items, nextCursor: String(start + PAGE_SIZE) } })
  })
}

/** Returns the number of the mail in the middle of the screen. */
async function getVisibleNumber(page: Page) {
  const text = await page.evaluate(
    () => document.elementFromPoint(40, 440)?.closest('[data-testid=mail-row]')?.ariaLabel,
  )
  return Number(/Mail (\d+)/.exec(text ?? '')?.[1])
}

/** Scrolls by `offset` until `isDone`, and returns the largest number of rows that one step moved. */
async function scrollUntil(page: Page, offset: number, isDone: (number: number) => boolean) {
  let number = await getVisibleNumber(page)
  let maxStep = 0
  await expect(async () => {
    await page.mouse.wheel(0, offset)
    const nextNumber = await getVisibleNumber(page)
    if (!Number.isNaN(nextNumber)) {
      maxStep = Math.max(maxStep, Math.abs(nextNumber - number))
      number = nextNumber
    }
    expect(isDone(number)).toBe(true)
  }).toPass({ intervals: [150] })
  return maxStep
}

test('keeps its position while pages are dropped and reloaded', async ({ page, server }) => {
  test.slow()
  await serveEndlessFolder(page)
  await signIn(page, server)
  await page.getByTestId('mail-row').nth(3).hover()

  const downwardStep = await scrollUntil(page, 830, (number) => number > 420)
  const upwardStep = await scrollUntil(page, -830, (number) => number < 10)

  expect(Math.max(downwardStep, upwardStep)).toBeLessThan(PAGE_SIZE - 5)
})

test('shows a new mail at the top of a full screen of mail', async ({ page, server }) => {
  const user = await server.createUser()
  for (let index = 0; index < 12; index += 1) await server.deliverMail({ to: user.homeAddress })
  await signIn(page, server, user)
  await page.getByTestId('mail-row').first().waitFor()

  await server.deliverMail({ to: user.homeAddress, subject: 'Lunch' })

  await expect(page.getByText('Lunch')).toBeInViewport({ ratio: 1 })
})
