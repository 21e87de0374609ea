import { randomBytes } from 'node:crypto'

import { screen, waitFor } from '@testing-library/react-native'

import { defineBackgroundBackup } from '@/features/backup/background-backup'
import { runJobs } from '@/features/backup/backup-runner'

import { runBackgroundTask } from '../../dev/stand-ins/background-task'
import { setPermission, useDeviceState } from '../../dev/stand-ins/device-state'
import { putPhoto, usePhotoLibraryState } from '../../dev/stand-ins/photo-library'
import { closeApp, launchSignedIn, restartApp, server, services, setNetwork } from './support/app'
import {
  BACKUP_LOCATION,
  listBackedUpNames,
  PHOTOS,
  recordUploads,
  startJob,
  toggleSwitch,
  waitUntilUpToDate,
} from './support/backup'
import { pressButton, waitUntilShown } from './support/screen'

it('check 7: pauses on cellular with Wi-Fi only, and runs to done on Wi-Fi', async () => {
  putPhoto('IMG_1.jpg')
  putPhoto('IMG_2.jpg', { isInCloud: true })
  await setNetwork('cellular')

  const user = await startJob(PHOTOS)

  await waitUntilShown('Paused · 2 waiting')
  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen()
  expect(usePhotoLibraryState.getState().readIds).toEqual([])

  await setNetwork('wifi')

  await waitUntilUpToDate()
  expect(await listBackedUpNames(user)).toEqual(['IMG_1.jpg', 'IMG_2.jpg'])
  await pressButton('Photo timeline')
  await waitUntilShown(() => screen.queryByRole('button', { name: 'IMG_2.jpg' }))
})

it('pauses in mid-file on cellular, and continues the same upload on Wi-Fi', async () => {
  putPhoto('Clip.mov', { resources: { 'Clip.mov': randomBytes(100_000) } })
  const partPaths = recordUploads(() => {
    if (partPaths.length === 1) useDeviceState.setState({ networkType: 'cellular' })
  })
  const user = await startJob(PHOTOS)
  await waitUntilShown('Waiting for Wi-Fi')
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

  await waitUntilShown('Albums need access to all photos')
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

  await waitUntilShown('Backup stopped')
  expect(screen.getByText('Photos and videos · Storage full')).toBeOnTheScreen()
})

it('lists an item that failed, and backs it up on retry', async () => {
  putPhoto('Good.jpg')
  putPhoto('Bad.jpg', { isUnreadable: true })
  const user = await startJob(PHOTOS)
  await pressButton('Review')
  putPhoto('Bad.jpg')

  await pressButton('Try Bad.jpg again')

  await waitFor(async () => expect(await listBackedUpNames(user)).toEqual(['Bad.jpg', 'Good.jpg']))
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
