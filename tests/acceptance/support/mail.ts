import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { searchMails } from '@/api/generated'

import type { TestUser } from '../../support/test-server'
import { launchSignedIn, server } from './app'

type MailOptions = Parameters<typeof server.deliverMail>[0]

/** Delivers `mails`, oldest first, to a new user, and waits until the app lists them. */
export async function launchWithMails(...mails: MailOptions[]) {
  const user = await server.createUser()
  for (const mail of mails) await server.deliverMail({ to: user.homeAddress, ...mail })
  await launchSignedIn({ user })
  await screen.findAllByTestId('mail-row')
  return user
}

export function findMailRow(subject: string) {
  return screen.findByRole('button', { name: new RegExp(`, ${subject},`) })
}

/** Runs a swipe action in the way that a screen reader does; Jest has no gestures. */
export async function runRowAction(subject: string, actionName: string) {
  fireEvent(await findMailRow(subject), 'accessibilityAction', { nativeEvent: { actionName } })
}

/** Waits until the server's mails, newest first, have the `expected` fields. */
export async function waitForServerMails({ client }: TestUser, expected: object[]) {
  await waitFor(async () =>
    expect((await searchMails({ client })).data.items).toMatchObject(expected),
  )
}
