import { createHash, randomBytes } from 'node:crypto'

import { waitFor } from '@testing-library/react-native'

import { getStorageUsage } from '@/api/generated'

import { setPermission, useDeviceState } from '../../dev/stand-ins/device-state'
import { launchSignedIn, restartApp, server, setNetwork } from './support/app'
import { uploadFromFiles, waitForServerFiles } from './support/drive'
import { pressButton, typeText, waitUntilShown } from './support/screen'

const report = { name: '报告 🎉.txt', mime: 'text/plain', content: 'Quarterly report' }

it('check 11: refuses a file larger than the remaining quota with "Storage full"', async () => {
  const user = await launchSignedIn({ location: '/drive' })
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 1000 })

  await uploadFromFiles([{ name: 'Video.mp4', mime: 'video/mp4', content: randomBytes(1001) }])

  await waitUntilShown('Storage full')
  expect((await getStorageUsage({ client: user.client })).data.usedBytes).toBe(0)
})

it('uploads the first file and shows its text', async () => {
  await launchSignedIn({ location: '/drive' })

  await uploadFromFiles([report])
  await pressButton(report.name)

  await waitUntilShown('Quarterly report')
})

it('uploads a file of several parts unchanged', async () => {
  const content = randomBytes(8 * 1024 * 1024 + 1)
  const user = await launchSignedIn({ location: '/drive' })

  await uploadFromFiles([{ name: 'Video.bin', mime: '', content }])

  const [file] = await waitForServerFiles(user, ['Video.bin'])
  expect(file?.sha256).toBe(createHash('sha256').update(content).digest('hex'))
})

it('says that a duplicate is already in this folder', async () => {
  await launchSignedIn({ location: '/drive' })
  await uploadFromFiles([report])
  await waitUntilShown(report.name)

  await uploadFromFiles([{ ...report, name: 'Copy.txt' }])

  await waitUntilShown('Already in this folder')
})

it('uploads into a folder created offline, after a restart and a reconnect', async () => {
  const user = await launchSignedIn({ location: '/drive' })
  await waitUntilShown('Your drive is empty')
  await setNetwork('offline')
  await pressButton('New folder')
  await typeText('Folder name', 'Reports')
  await pressButton('Create')
  await pressButton(/^Reports/)
  await uploadFromFiles([report])
  await waitUntilShown('Waiting for a connection')

  await restartApp('/drive')
  await setNetwork('wifi')

  const [folder] = await waitForServerFiles(user, ['Reports'])
  await waitForServerFiles(user, [report.name], { parentId: folder?.id })
})

it('offers the settings when camera access is denied', async () => {
  setPermission('camera', 'denied')
  await launchSignedIn({ location: '/drive' })

  await pressButton('Upload your first file')
  await pressButton('Take a photo')
  await pressButton('Grant access')

  await waitFor(() => expect(useDeviceState.getState().openedUrls).toEqual(['app-settings:']))
})
