import { screen, waitFor } from '@testing-library/react-native'

import { createUpload, deleteFile, emptyTrash, uploadPart } from '@/api/generated'
import { useBackupSettings } from '@/features/backup/backup-store'
import { freeUpSpace } from '@/features/backup/free-up-space'
import { planFreeUp } from '@/features/backup/space-plan'
import { trashFiles } from '@/features/drive/drive-mutations'

import {
  putPhoto,
  type SimulatedPhoto,
  usePhotoLibraryState,
} from '../../dev/stand-ins/photo-library'
import type { TestUser } from '../support/test-server'
import { restartApp, services, setNetwork } from './support/app'
import {
  listBackedUpFiles,
  listPhonePhotos,
  PHOTOS,
  startJob,
  waitUntilUpToDate,
} from './support/backup'
import { pressButton, pressTopButton, waitUntilShown } from './support/screen'

/** Backs up Safe.jpg and Doubtful.jpg, then turns the job off so that it repairs nothing. */
async function backUpTwoPhotos(fields?: Partial<SimulatedPhoto>) {
  putPhoto('Safe.jpg')
  putPhoto('Doubtful.jpg', fields)
  const user = await startJob(PHOTOS)
  await waitUntilUpToDate()
  useBackupSettings.setState({ photos: false })
  return user
}

async function trashFile(user: TestUser, name: string) {
  const file = (await listBackedUpFiles(user)).find((candidate) => candidate.name === name)!
  await deleteFile({ client: user.client, path: { id: file.id } })
  return file
}

/** Asks to remove every photo, as a plan that is out of date would. */
async function removeAllPhotos(
  onAssetChecked: () => void = jest.fn(),
  signal = new AbortController().signal,
) {
  return freeUpSpace(services, await services.photoLibrary.listAssets(null), {
    signal,
    onAssetChecked,
  })
}

afterEach(() => jest.restoreAllMocks())

it('shows what it frees, warns about iCloud, and removes the items after a confirmation', async () => {
  await backUpTwoPhotos()
  await pressButton('Free up space')
  await waitUntilShown(/also be deleted from iCloud/)

  await pressButton('Free up 42 B')
  await waitUntilShown('Remove 2 items from this phone?')
  await pressTopButton('Remove')

  await waitUntilShown('42 B removed')
  expect(listPhonePhotos()).toEqual([])
})

it('leaves an item that is only in iCloud out of what it frees', async () => {
  await backUpTwoPhotos({ isInCloud: true })

  await pressButton('Free up space')

  await waitUntilShown('Free up 19 B')
  expect(screen.getByText(/1 item is only in iCloud/)).toBeOnTheScreen()
})

it('saves a removed photo to the phone again, unchanged', async () => {
  await backUpTwoPhotos()
  await removeAllPhotos()
  await restartApp('/backup/photos')

  await pressButton('Select')
  await pressButton('Safe.jpg')
  await pressButton('Save to phone')

  await waitFor(() => expect(listPhonePhotos()).toEqual(['Safe.jpg']))
  const content = usePhotoLibraryState.getState().photos[0]!.resources['Safe.jpg']!
  expect(Buffer.from(content).toString()).toBe('Content of Safe.jpg')
})

it('does not propose an item whose server copy is in the trash', async () => {
  await trashFile(await backUpTwoPhotos(), 'Doubtful.jpg')

  const plan = await planFreeUp(services.photoLibrary)

  expect(plan.removableAssets.map(({ name }) => name)).toEqual(['Safe.jpg'])
})

describe('Free up space keeps', () => {
  it('an item whose server copy is missing', async () => {
    const user = await backUpTwoPhotos()
    await trashFile(user, 'Doubtful.jpg')
    await emptyTrash({ client: user.client })

    const result = await removeAllPhotos()

    expect(result).toEqual({ removedCount: 1, freedBytes: 19, keptCount: 1 })
    expect(listPhonePhotos()).toEqual(['Doubtful.jpg'])
  })

  it('an item whose server copy is trashed', async () => {
    await trashFile(await backUpTwoPhotos(), 'Doubtful.jpg')

    await removeAllPhotos()

    expect(listPhonePhotos()).toEqual(['Doubtful.jpg'])
  })

  it('an item whose server copy is incomplete', async () => {
    const user = await backUpTwoPhotos()
    const { client } = user
    const { name, mime, sizeBytes, sha256, source } = await trashFile(user, 'Doubtful.jpg')
    await emptyTrash({ client })
    const { data } = await createUpload({
      client,
      body: { name, mime, sizeBytes, source, sha256: sha256! },
    })
    await uploadPart({
      client,
      path: { id: data.id, n: 1 },
      body: new Blob(['Content of Doubtful.jpg']),
    })

    await removeAllPhotos()

    expect(listPhonePhotos()).toEqual(['Doubtful.jpg'])
  })

  it('an item whose server copy is different, although its size and time are the same', async () => {
    await backUpTwoPhotos()
    putPhoto('Doubtful.jpg', { resources: { 'Doubtful.jpg': 'CONTENT of Doubtful.jpg' } })

    await removeAllPhotos()

    expect(listPhonePhotos()).toEqual(['Doubtful.jpg'])
  })

  it('a Live Photo whose video is not in the drive', async () => {
    const user = await backUpTwoPhotos({
      resources: { 'Doubtful.jpg': 'still', 'Doubtful.mov': 'video' },
    })
    await trashFile(user, 'Doubtful.mov')

    await removeAllPhotos()

    expect(listPhonePhotos()).toEqual(['Doubtful.jpg'])
  })

  it('an item with an edit history', async () => {
    await backUpTwoPhotos({ isPartial: true })

    await removeAllPhotos()

    expect(listPhonePhotos()).toEqual(['Doubtful.jpg'])
  })

  it('an item that is edited after it was hashed', async () => {
    await backUpTwoPhotos()
    let checkedCount = 0

    await removeAllPhotos(() => {
      checkedCount += 1
      if (checkedCount === 2) putPhoto('Doubtful.jpg', { modifiedAtMs: 2 })
    })

    expect(listPhonePhotos()).toEqual(['Doubtful.jpg'])
  })

  it.each([
    ['is only in iCloud', { isInCloud: true }],
    ['reads as empty', { resources: { 'Doubtful.jpg': '' } }],
    ['has no resource', { resources: {} }],
  ])('an item that %s', async (_, fields) => {
    await backUpTwoPhotos()
    putPhoto('Doubtful.jpg', fields)

    await removeAllPhotos()

    expect(listPhonePhotos()).toEqual(['Doubtful.jpg'])
  })

  it('every item while the system strips locations', async () => {
    usePhotoLibraryState.setState({ canReadLocation: false })
    await backUpTwoPhotos()

    await removeAllPhotos()

    expect(listPhonePhotos()).toEqual(['Doubtful.jpg', 'Safe.jpg'])
  })

  it('every item when the server cannot be asked', async () => {
    await backUpTwoPhotos()
    await setNetwork('offline')

    expect((await removeAllPhotos()).interruption).toBe('checkFailed')
    expect(listPhonePhotos()).toEqual(['Doubtful.jpg', 'Safe.jpg'])
  })

  it('every item while a drive deletion on this phone is unsent', async () => {
    const user = await backUpTwoPhotos()
    const sendRequest = services.network.fetch
    jest.spyOn(services.network, 'fetch').mockImplementation(async (input, init) => {
      if ((input as Request).url.endsWith('/drive/delete')) throw new Error('connection reset')
      return sendRequest(input, init)
    })
    trashFiles(await listBackedUpFiles(user))

    expect((await removeAllPhotos()).interruption).toBe('checkFailed')
    expect(listPhonePhotos()).toEqual(['Doubtful.jpg', 'Safe.jpg'])
  })

  it('every item after a cancellation', async () => {
    await backUpTwoPhotos()
    const controller = new AbortController()

    const result = await removeAllPhotos(() => controller.abort(), controller.signal)

    expect(result.interruption).toBe('cancelled')
    expect(listPhonePhotos()).toEqual(['Doubtful.jpg', 'Safe.jpg'])
  })
})

it('reports nothing as freed when the user declines the system’s prompt', async () => {
  await backUpTwoPhotos()
  usePhotoLibraryState.setState({ declinesDeletion: true })

  expect(await removeAllPhotos()).toEqual({
    removedCount: 0,
    freedBytes: 0,
    keptCount: 0,
    interruption: 'declined',
  })
})

it('does not count an item that the system failed to delete', async () => {
  await backUpTwoPhotos({ isUndeletable: true })

  expect(await removeAllPhotos()).toEqual({
    removedCount: 1,
    freedBytes: 19,
    keptCount: 0,
    interruption: 'declined',
  })
})
