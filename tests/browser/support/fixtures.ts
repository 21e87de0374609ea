import { test as baseTest, expect, type Page } from '@playwright/test'

import { SERVER_URLS_KEY } from '../../../dev/dev-server-urls'
import { TestServer, type TestUser } from '../../support/test-server'
import { type ImageServer, startImageServer } from './image-server'

interface Fixtures {
  /** Environment variables for the server, such as `DEV_SEED`. Set them with `test.use`. */
  serverSettings: Record<string, string>
  /** Each test has a server and a database of its own. */
  server: TestServer
  imageServer: ImageServer
}

/** Makes the preview in `page` use `server`. */
export async function connectPage(page: Page, server: TestServer) {
  const { url: apiUrl, controlUrl } = server.addresses
  await page.addInitScript(
    ([key, value]) => window === window.top && localStorage.setItem(key, value),
    [SERVER_URLS_KEY, JSON.stringify({ apiUrl, controlUrl })] as const,
  )
}

export const test = baseTest.extend<Fixtures>({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, provide) => {
    const server = new TestServer()
    await server.start(serverSettings)
    await provide(server)
    await server.stop()
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  imageServer: async ({}, provide) => {
    const imageServer = await startImageServer()
    await provide(imageServer)
    imageServer.stop()
  },

  baseURL: async ({ server: _server }, provide) => provide(process.env.PREVIEW_URL),

  page: async ({ page, server }, provide) => {
    await connectPage(page, server)
    const pageErrors: Error[] = []
    page.on('pageerror', (error) => pageErrors.push(error))
    await provide(page)
    expect(pageErrors).toEqual([])
  },
})

/** Opens the preview and signs in by SMS code, as `user` or as a new user. */
export async function signIn(page: Page, server: TestServer, user?: TestUser) {
  const signedInUser = user ?? (await server.createUser())
  await page.goto('/')
  await page.getByLabel('Phone number').fill(signedInUser.phone)
  await page.getByRole('button', { name: 'One-tap sign-in' }).click()
  const codeField = page.getByLabel('Sign-in code')
  await codeField.waitFor()
  await codeField.fill(await server.getSignInCode(signedInUser.phone))
  await page.getByRole('heading', { name: 'Inbox' }).waitFor()
  return signedInUser
}
