import { screen, waitFor } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { deleteNote } from '@/api/generated'
import { getCachedNote } from '@/features/notes/note-queries'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { setNextPickedFiles } from '../../dev/stand-ins/file-pickers'
import { launchSignedIn, restartApp, server, setNetwork, startServerOutage } from './support/app'
import { saveOnOtherDevice, waitForServerNotes } from './support/notes'
import {
  pressButton,
  pressControl,
  typeText,
  waitForFieldValue,
  waitUntilGone,
  waitUntilShown,
} from './support/screen'

afterEach(() => jest.restoreAllMocks())

async function launchWithNote() {
  const user = await server.createUser()
  const id = await saveOnOtherDevice(user, { title: 'Shopping', body: 'Tea' })
  await launchSignedIn({ user, location: '/notes' })
  await waitFor(() => expect(getCachedNote(id)).toBeDefined())
  return { user, id }
}

async function scanFile(content: Uint8Array | string) {
  setNextPickedFiles([{ name: 'page.jpg', mime: 'image/jpeg', content }])
  await pressButton('Scan image')
  await pressButton('Files')
}

/** Answers scans in place of the server, whose own answer depends on the installed programs. */
function refuseScans(status: number, code: string) {
  const fetchFromNetwork = globalThis.fetch
  const problem = JSON.stringify({ status, code, title: '', detail: '' })
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (request, init) =>
      (request as Request).url.endsWith('/scan')
        ? new Response(problem, { status })
        : fetchFromNetwork(request, init),
    )
}

function refuseListRequests() {
  const fetchFromNetwork = globalThis.fetch
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (request, init) =>
      (request as Request).url.endsWith('/notes')
        ? new Response('Bad Gateway', { status: 502 })
        : fetchFromNetwork(request, init),
    )
}

it('saves a new note while the user types', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await pressButton('New note')

  await typeText('Title', '周末')
  await typeText('Note text', 'Buy tea')
  await typeText('Note text', 'Buy tea and paper')

  await waitForServerNotes(user, [{ title: '周末', body: 'Buy tea and paper' }])
  await waitUntilShown(/Saved$/)
})

it('replaces a line break in a pasted title with a space', async () => {
  await launchWithNote()
  await pressButton(/^Shopping/)

  await typeText('Title', 'Shopping\nSaturday')

  await waitForFieldValue('Title', 'Shopping Saturday')
})

it('lists a saved note although the refetch of the list fails', async () => {
  await launchWithNote()
  refuseListRequests()
  await pressButton('New note')
  await typeText('Title', 'Lease')
  await waitUntilShown(/Saved$/)

  await pressButton('Back')

  await waitUntilShown('Lease')
})

it('shows an edit from another device in the open note', async () => {
  const { user, id } = await launchWithNote()
  await pressButton(/^Shopping/)

  await saveOnOtherDevice(user, { title: 'Shopping', body: 'Coffee', baseRevision: 1 }, id)

  await screen.findByDisplayValue('Coffee')
})

it('says that the open note was deleted on another device', async () => {
  const { user, id } = await launchWithNote()
  await pressButton(/^Shopping/)

  await deleteNote({ client: user.client, path: { id } })

  await waitUntilShown('This note was deleted')
})

it('keeps an offline edit across a restart, and sends it on reconnect', async () => {
  const { user } = await launchWithNote()
  await setNetwork('offline')
  await pressButton(/^Shopping/)
  await typeText('Note text', 'Tea and rice')

  await restartApp('/notes')
  await screen.findByRole('button', { name: /^Shopping, Not synced yet.*Tea and rice/ })
  await setNetwork('wifi')

  await waitForServerNotes(user, [{ body: 'Tea and rice' }])
})

it('keeps both texts when two devices edit one note', async () => {
  const { user, id } = await launchWithNote()
  await setNetwork('offline')
  await pressButton(/^Shopping/)
  await typeText('Note text', 'Tea and rice')
  await saveOnOtherDevice(user, { title: 'Shopping', body: 'Coffee', baseRevision: 1 }, id)

  await setNetwork('wifi')
  await waitUntilShown(/Two devices edited this note/)
  await typeText('Note text', 'Tea, rice and salt')

  await waitForServerNotes(user, [
    { body: 'Tea, rice and salt', conflictOfId: id },
    { id, body: 'Coffee' },
  ])
})

it('restores a deleted note with Undo', async () => {
  const { user } = await launchWithNote()
  await pressButton(/^Shopping/)
  await pressButton('Delete note')
  await waitUntilShown('No notes yet')
  await waitForServerNotes(user, [])

  await pressButton('Undo')

  await screen.findByRole('button', { name: /^Shopping/ })
  await waitForServerNotes(user, [{ body: 'Tea' }])
})

it.each(['wifi', 'offline'] as const)('searches the text of notes on %s', async (network) => {
  const { user } = await launchWithNote()
  await saveOnOtherDevice(user, { title: 'Lease', body: 'Ask the landlord' })
  await waitUntilShown('Lease')
  await setNetwork(network)

  await typeText('Search notes', 'LANDLORD')

  await waitUntilGone('Shopping')
  await screen.findByRole('button', { name: /^Lease/ })
})

it('searches the cached notes while the server is down', async () => {
  const { user } = await launchWithNote()
  await saveOnOtherDevice(user, { title: 'Lease', body: 'Ask the landlord' })
  await waitUntilShown('Lease')
  startServerOutage()

  await typeText('Search notes', 'LANDLORD')

  await waitUntilShown(/^Can’t reach Dialpost/)
  await waitUntilGone('Shopping')
  await waitUntilShown('Lease')
})

it('warns at sign-out about a deletion that the server lacks', async () => {
  await launchWithNote()
  await setNetwork('offline')
  await pressButton(/^Shopping/)
  await pressButton('Delete note')
  await pressControl('tab', 'Me')

  await pressButton('Sign out')

  await waitUntilShown(/^1 item exists only on this device/)
})

it('shares a note as text', async () => {
  await launchWithNote()
  await pressButton(/^Shopping/)

  await pressButton('Share')
  await pressButton('Share as text')

  expect(useDeviceState.getState().sharedItems).toEqual([
    { kind: 'text', title: 'Shopping', text: 'Shopping\n\nTea' },
  ])
})

it('starts a mail from a note', async () => {
  await launchWithNote()
  await pressButton(/^Shopping/)

  await pressButton('Share')
  await pressButton('Send as mail')

  await waitForFieldValue('Subject', 'Shopping')
})

it('keeps the percent escapes of a note that becomes a mail', async () => {
  await launchWithNote()
  await pressButton(/^Shopping/)
  await typeText('Title', 'shop.example/green%20tea')

  await pressButton('Share')
  await pressButton('Send as mail')

  await waitForFieldValue('Subject', 'shop.example/green%20tea')
})

it('opens a note beside the list on a tablet', async () => {
  const tabletWindow = { width: 834, height: 1194, scale: 2, fontScale: 1 }
  Dimensions.set({ window: tabletWindow, screen: tabletWindow })
  await launchWithNote()

  await pressButton(/^Shopping/)

  await screen.findByDisplayValue('Tea')
  expect(screen.getByRole('button', { name: /^Shopping/, selected: true })).toBeTruthy()
})

it('refuses an oversized image before uploading it', async () => {
  await launchSignedIn({ location: '/notes' })

  await scanFile(new Uint8Array(25 * 1024 * 1024 + 1))

  await waitUntilShown(/This image is too large/)
})

it.each([
  [422, 'noTextFound', /No text found/, 'Choose another image'],
  [422, 'unsupportedImage', /isn’t an image/, 'Choose another image'],
  [503, 'scanUnavailable', /Scanning is unavailable/, 'Try again'],
])('explains a scan refused with %i %s', async (status, code, expectedMessage, expectedAction) => {
  await launchSignedIn({ location: '/notes' })
  refuseScans(status, code)

  await scanFile('content')

  await waitUntilShown(expectedMessage)
  expect(screen.getByRole('button', { name: expectedAction })).toBeTruthy()
})

it('marks a scan in the list when its upload is refused', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 1 })
  await scanFile('content')
  await waitUntilShown('Storage full')

  await pressButton('Back')

  await waitUntilShown('Needs your attention')
})

it('makes a note of an imported audio file', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  setNextPickedFiles([{ name: 'Interview.m4a', mime: 'audio/mp4', content: 'content' }])

  await pressButton('Import audio')

  await screen.findByDisplayValue('Interview')
  await waitForServerNotes(user, [{ title: 'Interview', recording: {} }])
})

it('lists an imported note although the refetch of the list fails', async () => {
  await launchWithNote()
  refuseListRequests()
  setNextPickedFiles([{ name: 'Interview.m4a', mime: 'audio/mp4', content: 'content' }])
  await pressButton('Import audio')
  await screen.findByDisplayValue('Interview')

  await pressButton('Back')

  await waitUntilShown('Interview')
})
