import { screen, waitFor } from '@testing-library/react-native'

import { searchMails } from '@/api/generated'
import { getMailQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/api/query-client'

import type { TestUser } from '../../support/test-server'
import { launchSignedIn, server } from './app'
import { fireWhenShown, waitUntilShown } from './screen'

type MailOptions = Parameters<typeof server.deliverMail>[0]

/** Delivers `mails`, oldest first, to a new user, and waits until the app lists them. */
export async function launchWithMails(...mails: MailOptions[]) {
  const user = await server.createUser()
  for (const mail of mails) await server.deliverMail({ to: user.homeAddress, ...mail })
  await launchSignedIn({ user })
  await screen.findAllByTestId('mail-row')
  return user
}

function queryMailRow(subject: string) {
  return screen.queryByRole('button', { name: new RegExp(`, ${subject},`) })
}

export async function waitForMailRow(subject: string) {
  await waitUntilShown(() => queryMailRow(subject))
}

export async function pressMailRow(subject: string, eventName: 'press' | 'longPress' = 'press') {
  await fireWhenShown(() => queryMailRow(subject), eventName)
}

/** Runs a swipe action in the way that a screen reader does; Jest has no gestures. */
export async function runRowAction(subject: string, actionName: string) {
  const event = { nativeEvent: { actionName } }
  await fireWhenShown(() => queryMailRow(subject), 'accessibilityAction', event)
}

/** Waits until the server's mails, newest first, have the `expected` fields. */
export async function waitForServerMails({ client }: TestUser, expected: object[]) {
  await waitFor(async () =>
    expect((await searchMails({ client })).data.items).toMatchObject(expected),
  )
}

export async function waitForCachedBody(id: string) {
  const queryKey = getMailQueryKey({ path: { id } })
  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBeDefined())
}
