import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createDriveFolder, deleteFile, getMail, listTrash } from '@/api/generated'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { launchSignedIn, pressButton, server, typeText } from './support/app'
import { listServerMails, waitForSubjects, writeMail } from './support/composer'
import {
  chooseFileAction,
  pressTopButton,
  storeFile,
  waitForServerFiles,
  waitUntilGone,
} from './support/drive'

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
  await screen.findByText('Plan.txt')
  return { user, folder, budget }
}

it('shows a file that another device uploads', async () => {
  const { user } = await launchDrive()

  await storeFile(user, 'From laptop.txt')

  expect(await screen.findByText('From laptop.txt')).toBeOnTheScreen()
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
  fireEvent(screen.getByText('Budget.txt'), 'longPress')
  fireEvent.press(await screen.findByRole('checkbox', { name: /Plan.txt/ }))

  await pressButton('Move')
  await screen.findByText('Move to')
  await pressTopButton(/^Archive/)
  await pressButton('Move here')

  await waitForServerFiles(user, ['Budget.txt', 'Plan.txt'], { parentId: folder.id })
})

it('names the number of files that it selects in a folder with more pages', async () => {
  const user = await server.createUser()
  await Promise.all(Array.from({ length: 51 }, (_, index) => storeFile(user, `${index}.txt`)))
  await launchSignedIn({ user, location: '/drive' })
  fireEvent(await screen.findByText('0.txt'), 'longPress')

  await pressButton('Select first 50')

  expect(await screen.findByText('50 selected')).toBeOnTheScreen()
})

it('does not offer a folder as its own destination', async () => {
  await launchDrive()

  await chooseFileAction('Archive', 'Move')

  expect(await screen.findByText('No folders here')).toBeOnTheScreen()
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

  await screen.findByText('Trash is empty')
  expect((await listTrash({ client: user.client })).data.items).toEqual([])
})

it('finds a file in a subfolder', async () => {
  const { user, folder } = await launchDrive()
  await storeFile(user, '去年预算.txt', { parentId: folder.id })

  await pressButton('Search')
  await typeText('Search files', '预算')

  expect(await screen.findByText('去年预算.txt')).toBeOnTheScreen()
  await waitUntilGone('Plan.txt')
})

it('says so when another device deletes the open folder', async () => {
  const { user, folder } = await launchDrive()
  await pressButton(/^Archive/)
  await screen.findByText('This folder is empty')

  await deleteFile({ client: user.client, path: { id: folder.id } })

  expect(await screen.findByText('This folder was deleted')).toBeOnTheScreen()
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
  await screen.findByText('Copied')
  const url = useDeviceState.getState().clipboardText
  expect((await fetch(url)).status).toBe(200)

  await chooseFileAction('Plan.txt', 'Share a link')
  await pressButton('Revoke link')
  await screen.findByText('Revoke this link?')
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

  expect(await screen.findByRole('button', { name: 'More for Invoice.txt' })).toBeOnTheScreen()
})

it('attaches a file of the drive to a mail', async () => {
  const recipient = await server.createUser()
  await storeFile(await launchSignedIn(), 'Plan.txt')
  await writeMail({ to: recipient.phone })
  await pressButton('Attach')
  await pressTopButton('Drive')
  fireEvent.press(await screen.findByRole('checkbox', { name: /Plan.txt/ }))

  await pressButton('Attach 1 file')
  await pressButton('Send')

  await waitForSubjects(recipient, 'inbox', ['Budget'])
  const [{ id = '' } = {}] = await listServerMails(recipient, 'inbox')
  const { data: mail } = await getMail({ client: recipient.client, path: { id } })
  expect(mail.attachments).toMatchObject([{ name: 'Plan.txt', sizeBytes: 19 }])
})

it('downloads a PDF and hands it to the PDF view', async () => {
  const { user } = await launchDrive()
  await storeFile(user, '发票 一月.pdf', { mime: 'application/pdf' })

  await pressButton(/^发票 一月.pdf/)

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen()
})
