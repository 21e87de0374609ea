import { screen, waitFor } from '@testing-library/react-native'

import { createDriveFolder, deleteFile, getMail, listTrash } from '@/api/generated'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { launchSignedIn, server } from './support/app'
import { listServerMails, waitForSubjects, writeMail } from './support/composer'
import { chooseFileAction, storeFile, waitForServerFiles } from './support/drive'
import { sendWithoutDelay } from './support/outbox'
import {
  fireWhenShown,
  pressButton,
  pressControl,
  pressTopButton,
  typeText,
  waitUntilGone,
  waitUntilShown,
} from './support/screen'

/** Opens a drive that holds the folder Archive and the files Budget.txt and Plan.txt. */
async function launchDrive() {
  const user = await server.createUser()
  const { data: folder } = await createDriveFolder({
    client: user.client,
    body: { name: 'Archive' },
  })
  const budget = await storeFile(user, 'Budget.txt')
  await storeFile(user, 'Plan.txt')
  await launchSignedIn({ user, location: '/drive' })
  await waitUntilShown('Plan.txt')
  return { user, folder, budget }
}

it('shows a file that another device uploads', async () => {
  const { user } = await launchDrive()

  await storeFile(user, 'From laptop.txt')

  await waitUntilShown('From laptop.txt')
})

it('renames a file', async () => {
  const { user } = await launchDrive()

  await chooseFileAction('Plan.txt', 'Rename')
  await typeText('Name', '计划.txt')
  await pressButton('Save')

  await waitForServerFiles(user, ['Archive', 'Budget.txt', '计划.txt'])
})

it('moves the selected files into a folder', async () => {
  const { user, folder } = await launchDrive()
  await fireWhenShown('Budget.txt', 'longPress')
  await pressControl('checkbox', /Plan.txt/)

  await pressButton('Move')
  await waitUntilShown('Move to')
  await pressTopButton(/^Archive/)
  await pressButton('Move here')

  await waitForServerFiles(user, ['Budget.txt', 'Plan.txt'], { parentId: folder.id })
})

it('names the number of files that it selects in a folder with more pages', async () => {
  const user = await server.createUser()
  await Promise.all(Array.from({ length: 51 }, (_, index) => storeFile(user, `${index}.txt`)))
  await launchSignedIn({ user, location: '/drive' })
  await fireWhenShown('0.txt', 'longPress')

  await pressButton('Select first 50')

  await waitUntilShown('50 selected')
})

it('does not offer a folder as its own destination', async () => {
  await launchDrive()

  await chooseFileAction('Archive', 'Move')

  await waitUntilShown('No folders here')
})

it('brings a deleted file back with Undo', async () => {
  const { user } = await launchDrive()
  await chooseFileAction('Plan.txt', 'Delete')
  await waitForServerFiles(user, ['Archive', 'Budget.txt'])

  await pressButton('Undo')

  await waitForServerFiles(user, ['Archive', 'Budget.txt', 'Plan.txt'])
})

it('restores a file from the Trash', async () => {
  const { user, budget } = await launchDrive()
  await deleteFile({ client: user.client, path: { id: budget.id } })
  await pressButton('More')
  await pressButton('Trash')

  await pressButton('Restore Budget.txt')

  await waitForServerFiles(user, ['Archive', 'Budget.txt', 'Plan.txt'])
})

it('empties the Trash after a confirmation', async () => {
  const { user, budget } = await launchDrive()
  await deleteFile({ client: user.client, path: { id: budget.id } })
  await pressButton('More')
  await pressButton('Trash')

  await pressButton('Empty Trash')
  await pressButton('Delete forever')

  await waitUntilShown('Trash is empty')
  expect((await listTrash({ client: user.client })).data.items).toEqual([])
})

it('finds a file in a subfolder', async () => {
  const { user, folder } = await launchDrive()
  await storeFile(user, '去年预算.txt', { parentId: folder.id })

  await pressButton('Search')
  await typeText('Search files', '预算')

  await waitUntilShown('去年预算.txt')
  await waitUntilGone('Plan.txt')
})

it('says so when another device deletes the open folder', async () => {
  const { user, folder } = await launchDrive()
  await pressButton(/^Archive/)
  await waitUntilShown('This folder is empty')

  await deleteFile({ client: user.client, path: { id: folder.id } })

  await waitUntilShown('This folder was deleted')
})

it('sends a copy of a file under its own name', async () => {
  await launchDrive()

  await chooseFileAction('Plan.txt', 'Send a copy')

  const bytes = new TextEncoder().encode('Content of Plan.txt')
  await waitFor(() =>
    expect(useDeviceState.getState().sharedItems).toMatchObject([
      { name: 'Plan.txt', bytes: { ...bytes } },
    ]),
  )
})

it('ends public access when the link to a file is revoked', async () => {
  await launchDrive()
  await chooseFileAction('Plan.txt', 'Share a link')
  await pressButton('Copy link')
  await waitUntilShown('Copied')
  const url = useDeviceState.getState().clipboardText
  expect((await fetch(url)).status).toBe(200)

  await chooseFileAction('Plan.txt', 'Share a link')
  await pressButton('Revoke link')
  await waitUntilShown('Revoke this link?')
  await pressTopButton('Revoke link')

  await waitFor(async () => expect((await fetch(url)).status).toBe(410))
})

it('saves the attachments of a mail to the drive', async () => {
  const user = await launchSignedIn()
  const attachments = [{ filename: 'Invoice.txt', content: 'Total: 128.60' }]
  await server.deliverMail({ to: user.homeAddress, subject: 'Your invoice', attachments })
  await pressButton(/Your invoice/)

  await pressButton('Save to drive')
  await pressButton('View')

  await waitUntilShown(() => screen.queryByRole('button', { name: 'More for Invoice.txt' }))
})

it('attaches a file of the drive to a mail', async () => {
  const recipient = await server.createUser()
  await storeFile(await launchSignedIn(), 'Plan.txt')
  await writeMail({ to: recipient.phone })
  await pressButton('Attach')
  await pressTopButton('Drive')
  await pressControl('checkbox', /Plan.txt/)

  await pressButton('Attach 1 file')
  await sendWithoutDelay()

  await waitForSubjects(recipient, 'inbox', ['Budget'])
  const [{ id = '' } = {}] = await listServerMails(recipient, 'inbox')
  const { data: mail } = await getMail({ client: recipient.client, path: { id } })
  expect(mail.attachments).toMatchObject([{ name: 'Plan.txt', sizeBytes: 19 }])
})

it('downloads a PDF and hands it to the PDF view', async () => {
  const { user } = await launchDrive()
  await storeFile(user, '发票 一月.pdf', { mime: 'application/pdf' })

  await pressButton(/^发票 一月.pdf/)

  await waitUntilShown(() => screen.queryByTestId('pdf-view'))
})

it('keeps an encrypted PDF from the PDF view', async () => {
  const { user } = await launchDrive()
  const content = '%PDF-1.7\ntrailer << /Encrypt 5 0 R >>\n%%EOF'
  await storeFile(user, 'Statement.pdf', { mime: 'application/pdf' }, content)

  await pressButton(/^Statement.pdf/)

  await waitUntilShown('This file couldn’t be shown here.')
  expect(screen.queryByTestId('pdf-view')).toBeNull()
})
