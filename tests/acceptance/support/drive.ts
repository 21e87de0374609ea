import { createHash } from 'node:crypto'

import { waitFor } from '@testing-library/react-native'

import {
  completeUpload,
  createUpload,
  listFiles,
  type ListFilesData,
  type NewUpload,
  uploadPart,
} from '@/api/generated'

import { type ChosenFile, setNextPickedFiles } from '../../../dev/stand-ins/file-pickers'
import { pressButton } from './screen'
import type { TestUser } from '../../support/test-server'

/** Uploads a small text file as `user` on another device. */
export async function storeFile(
  { client }: TestUser,
  name: string,
  fields: Partial<NewUpload> = {},
  content = `Content of ${name}`,
) {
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

export async function chooseFileAction(fileName: string, actionName: string) {
  await pressButton(`More for ${fileName}`)
  await pressButton(actionName)
}
