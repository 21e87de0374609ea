import { waitFor } from '@testing-library/react-native'

import { deleteFile, emptyTrash, listDeletedBackupHashes } from '@/api/generated'
import { runJobs } from '@/features/backup/backup-runner'
import { planFreeUp } from '@/features/backup/space-plan'
import { importDriveFile, useImports } from '@/features/vault/import-store'
import { setUpVault } from '@/features/vault/vault-access'

import { putPhoto, usePhotoLibraryState } from '../../dev/stand-ins/photo-library'
import { closeApp, launchApp, services, setNetwork } from './support/app'
import {
  BACKUP_LOCATION,
  listBackedUpFiles,
  listBackedUpNames,
  PHOTOS,
  recordUploads,
  startJob,
  uninstallApp,
  waitUntilUpToDate,
} from './support/backup'
import { pressButton, waitUntilShown } from './support/screen'
import { PIN } from './support/vault'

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

  await waitUntilShown('Paused · 1 waiting')
  const { data } = await listDeletedBackupHashes({ client: user.client })
  expect(data.items).toEqual([file!.sha256])
})

describe('a photo that was moved to the vault', () => {
  async function backUpAndMovePhoto() {
    putPhoto('Private.jpg')
    const user = await startJob(PHOTOS)
    await waitUntilUpToDate()
    const [file] = await listBackedUpFiles(user)
    await setUpVault(services, PIN)
    await importDriveFile(file!)
    await waitFor(() => expect(useImports.getState()).toEqual({}))
    return user
  }

  it('is not among the hashes that the server lists', async () => {
    const { client } = await backUpAndMovePhoto()

    expect((await listDeletedBackupHashes({ client })).data.items).toEqual([])
  })

  it('is offered neither for a new backup nor for removal', async () => {
    await backUpAndMovePhoto()

    expect(await planFreeUp(services.photoLibrary)).toEqual({
      removableAssets: [],
      unprotectedAssets: [],
      partialCount: 0,
      inVaultCount: 1,
    })
  })

  it('is not uploaded again after a reinstall', async () => {
    const user = await backUpAndMovePhoto()
    await uninstallApp()

    await startJob(PHOTOS, user)

    await waitUntilUpToDate()
    expect(await listBackedUpNames(user)).toEqual([])
  })
})
