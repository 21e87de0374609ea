import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { act, screen, waitFor } from '@testing-library/react-native'

import { getNote, listNotes, type NoteEdit, saveNote } from '@/api/generated'
import { PCM_BYTES_PER_MS } from '@/device/microphone'

import { feedMicrophone, isCapturing, WAV_HEADER_BYTES } from '../../../dev/stand-ins/microphone'
import { pressButton } from './screen'
import type { TestUser } from '../../support/test-server'

export const meetingPcm = readFileSync('server/dev/samplemeeting/meeting.wav').subarray(
  WAV_HEADER_BYTES,
)

/** Plays the sample meeting from `startMs` to `endMs` at once. */
export async function playMeeting(startMs = 0, endMs = 60_000) {
  const pcm = meetingPcm.subarray(startMs * PCM_BYTES_PER_MS, endMs * PCM_BYTES_PER_MS)
  await act(async () => feedMicrophone(pcm))
}

export async function pressAndWaitForCapture(buttonName: string) {
  await pressButton(buttonName)
  await waitFor(() => expect(isCapturing()).toBe(true))
}

/** Records the first `durationMs` of the sample meeting, and leaves the recorder running. */
export async function recordMeeting(durationMs?: number) {
  await pressAndWaitForCapture('Record')
  await screen.findByRole('button', { name: 'Stop' })
  await playMeeting(0, durationMs)
}

/** Saves a note as `user` on another device, and returns its ID. */
export async function saveOnOtherDevice(
  { client }: TestUser,
  edit: Partial<NoteEdit>,
  id: string = randomUUID(),
) {
  const body = { title: '', body: '', baseRevision: 0, editorId: randomUUID(), ...edit }
  return (await saveNote({ client, path: { id }, body })).data.id
}

async function listServerNotes({ client }: TestUser) {
  const { items } = (await listNotes({ client })).data
  return Promise.all(items.map(async ({ id }) => (await getNote({ client, path: { id } })).data))
}

/** Waits until the server's notes, latest first, match `expected`, and returns them. */
export function waitForServerNotes(user: TestUser, expected: object[]) {
  return waitFor(
    async () => {
      const actual = await listServerNotes(user)
      expect(actual).toMatchObject(expected)
      return actual
    },
    { interval: 250 },
  )
}
