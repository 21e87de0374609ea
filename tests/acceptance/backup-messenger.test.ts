import { waitFor } from '@testing-library/react-native'

import { keepReceivedFile } from '@/features/backup/messenger-job'

import { setNextPickedFiles, storeChosenFile } from '../../dev/stand-ins/file-pickers'
import { standInFileStorage } from '../../dev/stand-ins/file-storage'
import { shareFromChat } from '../../dev/stand-ins/incoming-shares'
import {
  closeApp,
  launchApp,
  launchSignedIn,
  restartApp,
  services,
  setNetwork,
} from './support/app'
import { BACKUP_LOCATION, listBackedUpNames, toggleSwitch } from './support/backup'
import { pressButton, waitUntilShown } from './support/screen'

const contract = { name: '合同.pdf', mime: 'application/pdf', content: 'Terms' }

afterEach(() => jest.restoreAllMocks())

it('keeps a file that was shared offline and before sign-in', async () => {
  await setNetwork('offline')
  await launchApp()
  shareFromChat([contract])
  await waitUntilShown('File saved. Sign in to back it up.')
  await closeApp()
  await setNetwork('wifi')

  const user = await launchSignedIn({ location: BACKUP_LOCATION })

  await waitUntilShown(/^1 file backed up/)
  expect(await listBackedUpNames(user, 'messenger')).toEqual(['合同.pdf'])
})

it('holds an imported audio file until the job is turned on', async () => {
  const user = await launchSignedIn({ location: BACKUP_LOCATION })
  await toggleSwitch('Messenger files')
  setNextPickedFiles([{ name: 'Interview.m4a', mime: 'audio/mp4', content: 'Sound' }])
  await pressButton('Import audio')
  await waitUntilShown('1 waiting')
  expect(await listBackedUpNames(user, 'messenger')).toEqual([])

  await toggleSwitch('Messenger files')

  await waitFor(async () =>
    expect(await listBackedUpNames(user, 'messenger')).toEqual(['Interview.m4a']),
  )
})

it('uploads a file that an earlier launch had moved into the queue without recording it', async () => {
  await keepReceivedFile(services.files, storeChosenFile(contract))
  const moveFile = standInFileStorage.moveFile
  const interruptedMove = jest
    .spyOn(services.files, 'moveFile')
    .mockImplementationOnce(async (...paths) => {
      await moveFile(...paths)
      await new Promise(jest.fn())
    })
  const user = await launchSignedIn()
  await waitFor(() => expect(interruptedMove).toHaveBeenCalledTimes(1))

  await restartApp()

  await waitFor(async () =>
    expect(await listBackedUpNames(user, 'messenger')).toEqual(['合同.pdf']),
  )
})
