import { randomBytes } from 'node:crypto'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'

import { deleteFile, emptyTrash, listDeletedBackupHashes } from '@/api/generated'
import { defineBackgroundBackup } from '@/features/backup/background-backup'
import { runJobs } from '@/features/backup/backup-runner'
import { createSampleContact } from '@/features/backup/sample-contacts'

import { useAddressBookState } from '../../dev/stand-ins/address-book'
import { runBackgroundTask } from '../../dev/stand-ins/background-task'
import { setPermission, useDeviceState } from '../../dev/stand-ins/device-state'
import { setNextPickedFiles } from '../../dev/stand-ins/file-pickers'
import { shareFromChat } from '../../dev/stand-ins/incoming-shares'
import { putPhoto, usePhotoLibraryState } from '../../dev/stand-ins/photo-library'
import {
  closeApp,
  launchApp,
  launchSignedIn,
  pressButton,
  restartApp,
  server,
  services,
  setNetwork,
} from './support/app'
import {
  BACKUP_LOCATION,
  listBackedUpFiles,
  listBackedUpNames,
  startJob,
  toggleSwitch,
  waitUntilUpToDate,
} from './support/backup'
import { pressTopButton } from './support/drive'

const PHOTOS = 'Photos and videos'

async function uninstallApp() {
  await closeApp()
  await AsyncStorage.clear()
}

/** Records the path of each upload request, and calls `onRequest` with it first. */
function recordUploads(onRequest?: (path: string) => void) {
  const paths: string[] = []
  const { network } = services
  services.network = {
    ...network,
    fetch: (input, init) => {
      const path = new URL(input instanceof Request ? input.url : input).pathname
      if (path.includes('/parts/')) {
        paths.push(path)
        onRequest?.(path)
      }
      return network.fetch(input, init)
    },
  }
  return paths
}

describe('photos', () => {
  it('check 7: pauses on cellular with Wi-Fi only, and runs to done on Wi-Fi', async () => {
    putPhoto('IMG_1.jpg')
    putPhoto('IMG_2.jpg', { isInCloud: true })
    await setNetwork('cellular')

    const user = await startJob(PHOTOS)

    expect(await screen.findByText('Paused · 2 waiting')).toBeOnTheScreen()
    expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen()
    expect(usePhotoLibraryState.getState().readIds).toEqual([])

    await setNetwork('wifi')

    await waitUntilUpToDate()
    expect(await listBackedUpNames(user)).toEqual(['IMG_1.jpg', 'IMG_2.jpg'])
    await pressButton('Photo timeline')
    expect(await screen.findByRole('button', { name: 'IMG_2.jpg' })).toBeOnTheScreen()
  })

  it('pauses in mid-file on cellular, and continues the same upload on Wi-Fi', async () => {
    putPhoto('Clip.mov', { resources: { 'Clip.mov': randomBytes(100_000) } })
    const partPaths = recordUploads(() => {
      if (partPaths.length === 1) useDeviceState.setState({ networkType: 'cellular' })
    })
    const user = await startJob(PHOTOS)
    await screen.findByText('Waiting for Wi-Fi')
    expect(await listBackedUpNames(user)).toEqual([])

    await setNetwork('wifi')

    await waitUntilUpToDate()
    expect(await listBackedUpNames(user)).toEqual(['Clip.mov'])
    expect(new Set(partPaths).size).toBe(1)
  })

  it('fails without access, and offers "Grant access"', async () => {
    setPermission('photos', 'denied')
    await startJob(PHOTOS)

    await pressButton('Grant access')

    await waitFor(() => expect(useDeviceState.getState().openedUrls).toEqual(['app-settings:']))
  })

  it('backs up the permitted items under limited access, and says so', async () => {
    setPermission('photos', 'limited')
    putPhoto('Selected.jpg', { isSelected: true })
    putPhoto('Private.jpg')

    const user = await startJob(PHOTOS)

    await waitUntilUpToDate()
    expect(screen.getByText(/^Only the photos you selected/)).toBeOnTheScreen()
    expect(await listBackedUpNames(user)).toEqual(['Selected.jpg'])
  })

  it('backs up only the chosen albums', async () => {
    putPhoto('Lake.jpg')
    putPhoto('Receipt.png', { album: 'Screenshots' })
    const user = await launchSignedIn({ location: '/backup/albums' })
    await toggleSwitch('Screenshots')
    await restartApp(BACKUP_LOCATION)

    await toggleSwitch(PHOTOS)

    await waitUntilUpToDate()
    expect(await listBackedUpNames(user)).toEqual(['Lake.jpg'])
  })

  it('backs up the permitted items when access becomes limited after a choice of albums', async () => {
    putPhoto('Lake.jpg', { isSelected: true })
    putPhoto('Receipt.png', { album: 'Screenshots' })
    const user = await launchSignedIn({ location: '/backup/albums' })
    await toggleSwitch('Screenshots')
    setPermission('photos', 'limited')
    await restartApp(BACKUP_LOCATION)

    await toggleSwitch(PHOTOS)

    await waitUntilUpToDate()
    expect(await listBackedUpNames(user)).toEqual(['Lake.jpg'])
  })

  it('says that albums need full access', async () => {
    setPermission('photos', 'limited')

    await launchSignedIn({ location: '/backup/albums' })

    expect(await screen.findByText('Albums need access to all photos')).toBeOnTheScreen()
  })

  it('does not observe the library while the job is off', async () => {
    const subscribe = jest.fn(services.photoLibrary.subscribe)
    services.photoLibrary = { ...services.photoLibrary, subscribe }

    await launchSignedIn({ location: BACKUP_LOCATION })
    await runJobs()

    expect(subscribe).not.toHaveBeenCalled()
  })

  it('backs up a photo that is taken while the app is open', async () => {
    const user = await startJob(PHOTOS)
    await waitUntilUpToDate()

    putPhoto('IMG_1.jpg')

    await waitFor(async () => expect(await listBackedUpNames(user)).toEqual(['IMG_1.jpg']))
  })

  it('stops with "Storage full"', async () => {
    const user = await server.createUser()
    await server.callControl('/quota', { phone: user.phone, quotaBytes: 5 })
    putPhoto('IMG_1.jpg')

    await startJob(PHOTOS, user)

    expect(await screen.findByText('Backup stopped')).toBeOnTheScreen()
    expect(screen.getAllByText('Storage full')).not.toHaveLength(0)
  })

  it('lists an item that failed, and backs it up on retry', async () => {
    putPhoto('Good.jpg')
    putPhoto('Bad.jpg', { isUnreadable: true })
    const user = await startJob(PHOTOS)
    await pressButton('Review')
    putPhoto('Bad.jpg')

    await pressButton('Try Bad.jpg again')

    await waitFor(async () =>
      expect(await listBackedUpNames(user)).toEqual(['Bad.jpg', 'Good.jpg']),
    )
  })

  it('reads only new and changed items after a restart', async () => {
    putPhoto('Same.jpg')
    putPhoto('Edited.jpg')
    await startJob(PHOTOS)
    await waitUntilUpToDate()
    await closeApp()
    usePhotoLibraryState.setState({ readIds: [] })
    putPhoto('Edited.jpg', { modifiedAtMs: 2 })
    putPhoto('New.jpg')

    await launchApp(BACKUP_LOCATION)
    await runJobs()

    expect(usePhotoLibraryState.getState().readIds.sort()).toEqual(['Edited.jpg', 'New.jpg'])
  })

  it('uploads nothing after a reinstall, not even a photo that was deleted from the drive', async () => {
    putPhoto('Kept.jpg', { capturedAtMs: 1000 })
    putPhoto('Deleted.jpg')
    const user = await startJob(PHOTOS)
    await waitUntilUpToDate()
    const [deletedFile] = await listBackedUpFiles(user)
    await deleteFile({ client: user.client, path: { id: deletedFile!.id } })
    await emptyTrash({ client: user.client })
    await uninstallApp()
    const partPaths = recordUploads()

    await startJob(PHOTOS, user)

    await waitUntilUpToDate()
    expect(partPaths).toEqual([])
    expect(await listBackedUpNames(user)).toEqual(['Kept.jpg'])
  })

  it('backs up a deleted photo again when the user asks', async () => {
    putPhoto('IMG_1.jpg')
    const user = await startJob(PHOTOS)
    await waitUntilUpToDate()
    const [file] = await listBackedUpFiles(user)
    await deleteFile({ client: user.client, path: { id: file!.id } })

    await pressButton('Back up')

    await waitFor(async () => expect(await listBackedUpNames(user)).toEqual(['IMG_1.jpg']))
  })

  it('lists a deleted photo as deleted for other phones until its new upload ends', async () => {
    putPhoto('IMG_1.jpg')
    const user = await startJob(PHOTOS)
    await waitUntilUpToDate()
    const [file] = await listBackedUpFiles(user)
    await deleteFile({ client: user.client, path: { id: file!.id } })
    await setNetwork('cellular')

    await pressButton('Back up')

    await screen.findByText('Paused · 1 waiting')
    const { data } = await listDeletedBackupHashes({ client: user.client })
    expect(data.items).toEqual([file!.sha256])
  })

  it('backs up both halves of a Live Photo in the background task, without the app', async () => {
    const user = await startJob(PHOTOS)
    await waitUntilUpToDate()
    await closeApp()
    putPhoto('IMG_1.HEIC', { resources: { 'IMG_1.HEIC': 'still', 'IMG_1.MOV': 'video' } })
    defineBackgroundBackup(services, server.addresses.url)

    await runBackgroundTask()

    expect(await listBackedUpNames(user)).toEqual(['IMG_1.HEIC', 'IMG_1.MOV'])
  })
})

describe('contacts', () => {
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
    await screen.findByText('Add 1 contact?')
    await pressTopButton('Restore')

    await screen.findByText('1 contact restored')
    expect(useAddressBookState.getState().contacts).toEqual([chenJing, linWei])
  })
})

describe('messenger files', () => {
  const contract = { name: '合同.pdf', mime: 'application/pdf', content: 'Terms' }

  it('keeps a file that was shared offline and before sign-in', async () => {
    await setNetwork('offline')
    await launchApp()
    shareFromChat([contract])
    await screen.findByText('File saved. Sign in to back it up.')
    await closeApp()
    await setNetwork('wifi')

    const user = await launchSignedIn({ location: BACKUP_LOCATION })

    await screen.findByText(/^1 file backed up/)
    expect(await listBackedUpNames(user, 'messenger')).toEqual(['合同.pdf'])
  })

  it('holds an imported audio file until the job is turned on', async () => {
    const user = await launchSignedIn({ location: BACKUP_LOCATION })
    await toggleSwitch('Messenger files')
    setNextPickedFiles([{ name: 'Interview.m4a', mime: 'audio/mp4', content: 'Sound' }])
    await pressButton('Import audio')
    await screen.findByText('1 waiting')
    expect(await listBackedUpNames(user, 'messenger')).toEqual([])

    await toggleSwitch('Messenger files')

    await waitFor(async () =>
      expect(await listBackedUpNames(user, 'messenger')).toEqual(['Interview.m4a']),
    )
  })
})
