import { createHash } from 'node:crypto'

import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import {
  completeUpload,
  createUpload,
  listFiles,
  type ListFilesData,
  type NewUpload,
  uploadPart,
} from '@/api/generated'

import { type ChosenFile, setNextPickedFiles } from '../../../dev/stand-ins/file-pickers'
import type { TestUser } from '../../support/test-server'
import { pressButton } from './app'

/** Uploads a small text file as `user` on another device. */
export async function storeFile(
  { client }: TestUser,
  name: string,
  fields: Partial<NewUpload> = {},
) {
  const content = `Content of ${name}`
  const sha256 = createHash('sha256').update(content).digest('hex')
  const body = {
    name,
    mime: 'text/plain',
    sizeBytes: Buffer.byteLength(content),
    sha256,
    ...fields,
  }
  const { id } = (await createUpload({ client, body })).data
  await uploadPart({ client, path: { id, n: 1 }, body: new Blob([content]) })
  return (await completeUpload({ client, path: { id } })).data
}

/** Waits until the server lists exactly `expectedNames`, and returns those files. */
export function waitForServerFiles(
  { client }: TestUser,
  expectedNames: string[],
  query?: ListFilesData['query'],
) {
  return waitFor(async () => {
    const { items } = (await listFiles({ client, query })).data
    expect(items.map(({ name }) => name)).toEqual(expectedNames)
    return items
  })
}

export async function uploadFromFiles(files: ChosenFile[]) {
  setNextPickedFiles(files)
  await pressButton(/^Upload( your first file| files)?$/)
  await pressButton('Files')
}

/** Presses the last button with that name, which is the one in the open sheet or dialog. */
export async function pressTopButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false })
  fireEvent.press(buttons[buttons.length - 1]!)
}

export async function chooseFileAction(fileName: string, actionName: string) {
  await pressButton(`More for ${fileName}`)
  await pressButton(actionName)
}

export async function waitUntilGone(text: string | RegExp) {
  // A failed attempt prints its value, which takes seconds for an element.
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))
}
