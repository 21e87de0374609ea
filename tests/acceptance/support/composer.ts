import { screen, waitFor } from '@testing-library/react-native'

import { type FolderRole, listAccounts, listFolderMails, listFolders } from '@/api/generated'
import { fireWhenShown, pressButton, typeText } from './screen'

import type { TestUser } from '../../support/test-server'

export async function typeBody(text: string) {
  const queryEditor = () => screen.queryByLabelText('Message')
  await fireWhenShown(queryEditor, 'focus')
  await fireWhenShown(queryEditor, 'changeHtml', {
    nativeEvent: { value: `<html><p>${text}</p></html>` },
  })
}

/** Opens the composer from the Inbox and fills it in. */
export async function writeMail({ to = '', subject = 'Budget', body = 'Here are the figures' }) {
  await pressButton('Write')
  await typeText('To', to)
  await typeText('Subject', subject)
  await typeBody(body)
}

export async function listServerMails({ client }: TestUser, role: FolderRole) {
  const [account] = (await listAccounts({ client })).data.items
  const folders = (await listFolders({ client, path: { id: account?.id ?? '' } })).data.items
  const id = folders.find((folder) => folder.role === role)?.id ?? ''
  return (await listFolderMails({ client, path: { id } })).data.items
}

export async function waitForSubjects(user: TestUser, role: FolderRole, expected: string[]) {
  await waitFor(async () => {
    expect((await listServerMails(user, role)).map(({ subject }) => subject)).toEqual(expected)
  })
}
