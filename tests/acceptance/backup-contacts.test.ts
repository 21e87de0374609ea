import { deleteFile } from '@/api/generated'
import { runJobs } from '@/features/backup/backup-runner'
import { createSampleContact } from '@/features/backup/sample-contacts'

import { useAddressBookState } from '../../dev/stand-ins/address-book'
import { listBackedUpFiles, startJob, uninstallApp, waitUntilUpToDate } from './support/backup'
import { pressButton, pressTopButton, waitUntilShown } from './support/screen'

const linWei = createSampleContact('林', '伟', ['139 0013 9000', '0571 8888 0000'])
const chenJing = createSampleContact('陈', '静', ['137 0013 7000'])

it('writes a snapshot for each change, a return to earlier contacts included', async () => {
  useAddressBookState.setState({ contacts: [linWei] })
  const user = await startJob('Contacts')
  await waitUntilUpToDate()

  for (const contacts of [[linWei], [linWei, chenJing], [chenJing, linWei], [linWei]]) {
    useAddressBookState.setState({ contacts })
    await runJobs()
  }

  expect(await listBackedUpFiles(user, 'backup_contact')).toHaveLength(3)
})

it('writes no snapshot of the same contacts after a reinstall', async () => {
  useAddressBookState.setState({ contacts: [linWei] })
  const user = await startJob('Contacts')
  await waitUntilUpToDate()
  await uninstallApp()

  await startJob('Contacts', user)

  await waitUntilUpToDate()
  expect(await listBackedUpFiles(user, 'backup_contact')).toHaveLength(1)
})

it('writes a new snapshot when the last one was deleted from the drive', async () => {
  useAddressBookState.setState({ contacts: [linWei] })
  const user = await startJob('Contacts')
  await waitUntilUpToDate()
  const [file] = await listBackedUpFiles(user, 'backup_contact')
  await deleteFile({ client: user.client, path: { id: file!.id } })

  await runJobs()

  expect(await listBackedUpFiles(user, 'backup_contact')).toHaveLength(1)
})

it('restores only the missing contacts', async () => {
  useAddressBookState.setState({ contacts: [linWei, chenJing] })
  await startJob('Contacts')
  await waitUntilUpToDate()
  useAddressBookState.setState({ contacts: [chenJing] })

  await pressButton('Restore contacts')
  await pressButton(/^Restore from/)
  await waitUntilShown('Add 1 contact?')
  await pressTopButton('Restore')

  await waitUntilShown('1 contact restored')
  expect(useAddressBookState.getState().contacts).toEqual([chenJing, linWei])
})
