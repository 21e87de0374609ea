import { fireEvent, screen } from '@testing-library/react-native'

import { type FileSource, listTimeline } from '@/api/generated'

import { useAddressBookState } from '../../../dev/stand-ins/address-book'
import { usePhotoLibraryState } from '../../../dev/stand-ins/photo-library'
import type { TestUser } from '../../support/test-server'
import { launchSignedIn } from './app'

export const BACKUP_LOCATION = '/drive?segment=backup'

beforeEach(() => {
  usePhotoLibraryState.setState(usePhotoLibraryState.getInitialState(), true)
  useAddressBookState.setState({ contacts: [] })
})

export async function toggleSwitch(name: string) {
  fireEvent.press(await screen.findByRole('switch', { name }))
}

/** Signs in on the Backup segment, and turns on the job with that title. */
export async function startJob(title: string, user?: TestUser) {
  const signedInUser = await launchSignedIn({ user, location: BACKUP_LOCATION })
  await toggleSwitch(title)
  return signedInUser
}

export async function waitUntilUpToDate() {
  await screen.findByText('Backup is up to date')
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
