import { randomUUID } from 'node:crypto'

import type { TestServer, TestUser } from './test-server'

export const OPERATOR_LOGIN = { name: 'operator', password: 'dialpost-dev' }

/** Submits a form as a browser on the console's own pages does. Success is a redirect. */
async function submitForm(url: string, fields: Record<string, string>, cookie = '') {
  const response = await fetch(url, {
    method: 'POST',
    redirect: 'manual',
    headers: {
      'Content-Type': 'application/x-www-form-urlencoded',
      Cookie: cookie,
      Origin: new URL(url).origin,
    },
    body: new URLSearchParams(fields).toString(),
  })
  const text = await response.text()
  if (response.status !== 303) throw new Error(`${url} answered ${response.status}: ${text}`)
  return response
}

/** Signs in as the operator that `DEV_SEED` creates. */
export async function signInToConsole(server: TestServer) {
  const { consoleUrl } = server.addresses
  const response = await submitForm(`${consoleUrl}/sign-in`, OPERATOR_LOGIN)
  const [cookie = ''] = (response.headers.get('Set-Cookie') ?? '').split(';')

  return {
    /** Submits the Approve form that the beta page lists for `user`. */
    async approveBeta({ user }: TestUser) {
      const page = await fetch(`${consoleUrl}/beta`, { headers: { Cookie: cookie } })
      const action = `/beta/${user.id}`
      if (!(await page.text()).includes(`action="${action}"`)) {
        throw new Error(`the beta page has no form for user ${user.id}`)
      }
      await submitForm(consoleUrl + action, {}, cookie)
    },
    async answerChat({ user }: TestUser, text: string) {
      await submitForm(`${consoleUrl}/chats/${user.id}`, { messageId: randomUUID(), text }, cookie)
    },
    async getFeedbackHtml() {
      const page = await fetch(`${consoleUrl}/feedback`, { headers: { Cookie: cookie } })
      return page.text()
    },
    async endPerk(perkId: string) {
      await submitForm(`${consoleUrl}/perks/${perkId}/end`, {}, cookie)
    },
  }
}
