import { act, screen, waitFor, within } from '@testing-library/react-native'

import { stopRecording } from '@/api/generated'

import { setPermission } from '../../dev/stand-ins/device-state'
import { storedFiles } from '../../dev/stand-ins/file-storage'
import { isCapturing } from '../../dev/stand-ins/microphone'
import { launchSignedIn, restartApp, server, services, setNetwork } from './support/app'
import {
  meetingPcm,
  playMeeting,
  pressAndWaitForCapture,
  recordMeeting,
  waitForServerNotes,
} from './support/notes'
import {
  pressButton,
  pressTopButton,
  typeText,
  waitUntilGone,
  waitUntilShown,
} from './support/screen'

// The server inherits this, and so recognises through the protocol stand-in. Its diarizer is real.
process.env.SPEECH_ENGINE = 'funasr'

const TWO_TURNS_MS = 13_700
const wholeMeeting = {
  recording: { status: 'ready', receivedBytes: meetingPcm.length },
  segments: [...'1212121212'].map((speaker) => ({ speaker })),
}

beforeEach(() => storedFiles.clear())
afterEach(() => server.callControl('/outages', { speech: false }))

async function recordTwoTurns() {
  const user = await launchSignedIn({ location: '/notes' })
  await recordMeeting(TWO_TURNS_MS)
  await pressButton('Stop')
  await screen.findByRole('button', { name: 'Correct what was said at 00:06' })
  return user
}

it('labels the segments of a one-minute recording with two speakers', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await recordMeeting()

  await pressButton('Stop')

  await screen.findByRole('button', { name: 'Correct what was said at 00:00' })
  await waitUntilShown(/2 speakers/)
  const [first, second] = screen.getAllByTestId('segment')
  expect(within(first!).getByText('Speaker 1')).toBeTruthy()
  expect(within(second!).getByText('Speaker 2')).toBeTruthy()
  await waitForServerNotes(user, [wholeMeeting])
})

it('deletes the local audio once the server has it', async () => {
  await recordTwoTurns()

  await waitFor(() => expect([...storedFiles.keys()]).toEqual([]))
})

it('keeps a name that a speaker gets during the recording', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await recordMeeting(TWO_TURNS_MS)

  await pressButton('Speaker 1')
  await typeText('Name', 'Lin Wei')
  await pressButton('Save')
  await waitUntilShown('Lin Wei')
  await pressButton('Stop')

  await waitForServerNotes(user, [
    { recording: { status: 'ready' }, speakers: [{ name: 'Lin Wei' }, { name: '' }] },
  ])
})

it('transcribes an offline recording on reconnect, after a restart', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await setNetwork('offline')
  await recordMeeting()
  await pressButton('Stop')
  await waitUntilShown(/The recording is saved on this device/)

  await restartApp('/notes')
  await setNetwork('wifi')

  await waitForServerNotes(user, [wholeMeeting])
})

it('lists the new title of a recording whose audio is refused', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await server.callControl('/quota', { phone: user.phone, quotaBytes: 0 })
  await recordMeeting(2000)
  await pressButton('Stop')

  await screen.findByLabelText('Title')
  await typeText('Title', 'Budget')
  await waitUntilShown(/Saved$/)
  await pressButton('Back')

  await screen.findByRole('button', { name: /^Budget, Audio not uploaded yet/ })
})

it('loses and repeats no audio when the app is killed with audio unsent', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await recordMeeting(20_000)
  await waitForServerNotes(user, [{ recording: { durationMs: 20_000 } }])
  await setNetwork('offline')
  await playMeeting(20_000, 40_000)

  await restartApp('/notes')
  await setNetwork('wifi')
  await pressButton('Open recorder')
  await waitUntilShown(/Paused because Dialpost was closed/)
  await waitUntilShown('00:40')
  await pressAndWaitForCapture('Resume')
  await playMeeting(40_000)
  await pressButton('Stop')

  await waitForServerNotes(user, [wholeMeeting])
})

it('leaves out what is said during a pause', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await recordMeeting(5000)

  await pressButton('Pause')
  await playMeeting(5000, 9000)
  await pressAndWaitForCapture('Resume')
  await playMeeting(9000, 12_000)
  await pressButton('Stop')

  await waitForServerNotes(user, [{ recording: { status: 'ready', durationMs: 8000 } }])
})

it('says that the microphone is denied', async () => {
  setPermission('microphone', 'denied')
  await launchSignedIn({ location: '/notes' })

  await pressButton('Record')

  await waitUntilShown('Dialpost isn’t allowed to use the microphone.')
  expect(screen.getByRole('button', { name: 'Grant access' })).toBeTruthy()
})

it('pauses when the microphone is lost', async () => {
  await launchSignedIn({ location: '/notes' })
  await recordMeeting(2000)

  await act(async () => setPermission('microphone', 'denied'))

  await waitUntilShown(/the microphone became unavailable/)
  expect(isCapturing()).toBe(false)
})

it('pauses when the audio cannot be written', async () => {
  services.files = { ...services.files, appendBytes: () => Promise.reject(new Error('ENOSPC')) }
  await launchSignedIn({ location: '/notes' })

  await recordMeeting(2000)

  await waitUntilShown('Paused because this device is out of space.')
})

it('stops at 4 hours', async () => {
  const oneSecondShortBytes = 460_800_000 - 32_000
  const appendBytes = jest.fn(async (_path: string, _bytes: Uint8Array) => undefined)
  services.files = { ...services.files, appendBytes, getSize: async () => oneSecondShortBytes }
  await launchSignedIn({ location: '/notes' })
  await setNetwork('offline')

  await recordMeeting(3000)

  await waitUntilShown('The recording reached 4 hours, and was stopped and saved.')
  expect(appendBytes.mock.calls.map(([, bytes]) => bytes.length)).toEqual([32_000])
  expect(isCapturing()).toBe(false)
})

it('moves unsent audio to a new note when another device stops the recording', async () => {
  const user = await launchSignedIn({ location: '/notes' })
  await recordMeeting(5000)
  const [note] = await waitForServerNotes(user, [{ recording: { durationMs: 5000 } }])
  const body = { totalBytes: 0, generateMinutes: false }
  await stopRecording({ client: user.client, path: { id: note!.id }, body })
  await waitForServerNotes(user, [{ recording: { status: 'ready' } }])

  await playMeeting(5000, 8000)

  await waitForServerNotes(user, [
    { title: 'Recording, continued', recording: { status: 'ready', durationMs: 3000 } },
    { recording: { durationMs: 5000 } },
  ])
})

it('merges two speakers', async () => {
  const user = await recordTwoTurns()

  await pressButton('Speaker 2')
  await pressButton('Same person as Speaker 1')
  await pressTopButton('Merge')

  await waitUntilGone('Speaker 2')
  await waitForServerNotes(user, [{ speakers: [{ id: '1' }] }])
})

it('corrects the text of a segment', async () => {
  const user = await recordTwoTurns()

  await pressButton('Correct what was said at 00:00')
  await pressButton('Correct the text')
  await typeText('What was said', 'Good morning.')
  await pressButton('Save')

  await waitUntilShown('Good morning.')
  await waitForServerNotes(user, [{ segments: [{ text: 'Good morning.' }, {}] }])
})

it('gives a segment to a new speaker', async () => {
  const user = await recordTwoTurns()

  await pressButton('Correct what was said at 00:06')
  await pressButton('Said by someone else')

  await waitForServerNotes(user, [{ segments: [{ speaker: '1' }, { speaker: '3' }] }])
})

it('plays from the segment that the user taps', async () => {
  await recordTwoTurns()
  await screen.findByRole('button', { name: 'Play' })

  await pressTopButton(/sample text/)

  await screen.findByRole('button', { name: 'Pause' })
  const actual = screen.getAllByTestId('segment').map(({ props }) => props['aria-selected'])
  expect(actual).toEqual([false, true])
})

it('seeks to a segment that is tapped while the audio loads', async () => {
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), release: jest.fn() }
  const createAudioPlayer = jest.fn(() => player)
  services.media = { ...services.media, createAudioPlayer }
  await recordTwoTurns()
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled())

  await pressTopButton(/sample text/)

  expect(player.seekTo.mock.calls[0][0]).toBeGreaterThan(6000)
})

it('keeps the speakers and offers a retry while the speech engine is down', async () => {
  await server.callControl('/outages', { speech: true })

  await recordTwoTurns()

  await waitUntilShown('Transcription was unavailable. The audio and the speakers are kept.')
  expect(screen.getByRole('button', { name: 'Try again' })).toBeTruthy()
})
