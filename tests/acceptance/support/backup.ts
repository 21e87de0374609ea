import AsyncStorage from '@react-native-async-storage/async-storage'

import { type FileSource, listTimeline } from '@/api/generated'

import { useAddressBookState } from '../../../dev/stand-ins/address-book'
import { usePhotoLibraryState } from '../../../dev/stand-ins/photo-library'
import type { TestUser } from '../../support/test-server'
import { closeApp, launchSignedIn, services } from './app'
import { pressControl, waitUntilShown } from './screen'

export const BACKUP_LOCATION = '/drive?segment=backup'

export const PHOTOS = 'Photos and videos'

beforeEach(() => {
  usePhotoLibraryState.setState(usePhotoLibraryState.getInitialState(), true)
  useAddressBookState.setState({ contacts: [] })
})

export async function toggleSwitch(name: string) {
  await pressControl('switch', name)
}

/** Signs in on the Backup segment, and turns on the job with that title. */
export async function startJob(title: string, user?: TestUser) {
  const signedInUser = await launchSignedIn({ user, location: BACKUP_LOCATION })
  await toggleSwitch(title)
  return signedInUser
}

export async function waitUntilUpToDate() {
  await waitUntilShown('Backup is up to date')
}

export async function listBackedUpFiles({ client }: TestUser, source: FileSource = 'backup_photo') {
  return (await listTimeline({ client, query: { source } })).data.items
}

export async function listBackedUpNames(user: TestUser, source?: FileSource) {
  return (await listBackedUpFiles(user, source)).map(({ name }) => name).sort()
}

export function listPhonePhotos() {
  return usePhotoLibraryState
    .getState()
    .photos.map(({ name }) => name)
    .sort()
}

export async function uninstallApp() {
  await closeApp()
  await AsyncStorage.clear()
}

/** Records the path of each upload request, and calls `onRequest` with it first. */
export function recordUploads(onRequest?: (path: string) => void) {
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
