import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import fc from 'fast-check'

import { ApiError } from '@/api/api-error'
import { useNetworkStore } from '@/api/connectivity'
import { pendingMutations } from '@/api/pending-mutations'
import { closeUserStorage, openUserStorage } from '@/storage/user-storage'

import { standInFileStorage as files, storedFiles } from '../../../dev/stand-ins/file-storage'
import { MemoryMediaStorage } from '../../../dev/stand-ins/media-storage'
import {
  enqueueUpload,
  getUpload,
  pauseUpload,
  removeUpload,
  resumeUpload,
  setOwnerPaused,
  type UploadRequest,
  waitForUpload,
} from './upload-queue'
import { startUploadWorker } from './upload-worker'

const PART_SIZE_BYTES = 4
const unreachable = new ApiError({ status: 0, code: 'unreachable', title: '', detail: '' })

let server: MemoryMediaStorage
let stopWorker: () => void

async function launch() {
  await openUserStorage('user')
  stopWorker = startUploadWorker(files, server)
}

function terminate() {
  stopWorker()
  closeUserStorage()
}

async function enqueue(id: string, text: string, fields: Partial<UploadRequest> = {}) {
  const path = `cache/${id}`
  await files.writeBytes(path, new TextEncoder().encode(text))
  const request = { id, path, name: id, mime: 'text/plain', target: {}, ownsFile: true }
  await enqueueUpload(files, { ...request, owner: 'drive', ...fields })
}

function readServerText(id: string) {
  const content = server.uploads.get(id)?.content
  return content && new TextDecoder().decode(content)
}

/** Holds the parts of upload `id` after the first until they are aborted. Returns their signals. */
function stallAfterFirstPart(id: string) {
  const signals: AbortSignal[] = []
  const storePart = server.uploadPart.bind(server)
  const spy = jest
    .spyOn(server, 'uploadPart')
    .mockImplementation(async (uploadId, partNumber, bytes, signal) => {
      if (uploadId !== id || partNumber === 1) return storePart(uploadId, partNumber, bytes, signal)
      signals.push(signal)
      await new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
    })
  return { signals, restore: () => spy.mockRestore() }
}

async function enqueueStalled(id: string, fields: Partial<UploadRequest> = {}) {
  const stall = stallAfterFirstPart(id)
  await enqueue(id, 'aaaabbbbcc', fields)
  await waitFor(() => expect(getUpload(id)?.uploadedBytes).toBe(4))
  return stall
}

beforeEach(async () => {
  await AsyncStorage.clear()
  storedFiles.clear()
  useNetworkStore.setState({ type: 'wifi' })
  server = new MemoryMediaStorage(1000, PART_SIZE_BYTES)
  await launch()
})

afterEach(() => {
  terminate()
  jest.restoreAllMocks()
})

it('uploads any content unchanged, including an empty file', async () => {
  let uploadCount = 0
  const property = fc.asyncProperty(fc.string({ maxLength: 40 }), async (text) => {
    const id = `file-${(uploadCount += 1)}`
    await enqueue(id, text, { target: { parentId: id } })
    await waitForUpload(id)
    expect(readServerText(id)).toBe(text)
  })
  await fc.assert(property, { seed: 5, numRuns: 20, examples: [[''], ['abcd']] })
})

it('deletes its own copy after the upload', async () => {
  await enqueue('report', 'content')
  await waitForUpload('report')

  await waitFor(() => expect([...storedFiles.keys()]).toEqual([]))
})

it('never deletes a file that it does not own', async () => {
  await enqueue('photo', 'content', { ownsFile: false })
  await waitForUpload('photo')
  await removeUpload('photo')
  await waitFor(() => expect(getUpload('photo')).toBeUndefined())

  expect([...storedFiles.keys()]).toEqual(['cache/photo'])
})

it('holds at most four parts in memory across all uploads', async () => {
  const readRange = jest.spyOn(files, 'readRange')
  const storePart = server.uploadPart.bind(server)
  let storedCount = 0
  let maxHeldCount = 0
  jest.spyOn(server, 'uploadPart').mockImplementation(async (...parameters) => {
    await new Promise((resolve) => setImmediate(resolve))
    maxHeldCount = Math.max(maxHeldCount, readRange.mock.calls.length - storedCount)
    await storePart(...parameters)
    storedCount += 1
  })
  const ids = ['a', 'b', 'c']

  await Promise.all(ids.map((id) => enqueue(id, id.repeat(100))))
  await Promise.all(ids.map(waitForUpload))

  expect(maxHeldCount).toBe(4)
})

it('sends only the unconfirmed parts after a restart', async () => {
  const stall = await enqueueStalled('video')
  terminate()
  stall.restore()
  const uploadPart = jest.spyOn(server, 'uploadPart')

  await launch()
  await waitForUpload('video')

  expect(uploadPart.mock.calls.map(([, partNumber]) => partNumber)).toEqual([2, 3])
  expect(readServerText('video')).toBe('aaaabbbbcc')
})

it('gives the result of a finished upload after a restart', async () => {
  await enqueue('report', 'content')
  await waitForUpload('report')
  terminate()

  await launch()

  expect(await waitForUpload('report')).toMatchObject({ state: 'done', fileId: 'report' })
})

it('retries after a lost connection', async () => {
  jest.spyOn(server, 'uploadPart').mockRejectedValueOnce(unreachable)

  await enqueue('video', 'aaaabbbbcc')
  await waitForUpload('video')

  expect(readServerText('video')).toBe('aaaabbbbcc')
})

it('succeeds when the answer to the completion is lost', async () => {
  const completeUpload = server.completeUpload.bind(server)
  jest.spyOn(server, 'completeUpload').mockImplementationOnce(async (id) => {
    await completeUpload(id)
    throw unreachable
  })

  await enqueue('report', 'content')

  expect(await waitForUpload('report')).toMatchObject({ state: 'done', fileId: 'report' })
})

it('stops in mid-file when the phone goes offline', async () => {
  const { signals } = await enqueueStalled('video')

  useNetworkStore.setState({ type: 'offline' })

  await waitFor(() => expect(getUpload('video')?.state).toBe('queued'))
  expect(signals.map(({ aborted }) => aborted)).toEqual([true, true])
})

it('finishes a paused upload after it is resumed', async () => {
  const stall = await enqueueStalled('video')
  await pauseUpload('video')
  await waitFor(() => expect(stall.signals[0]?.aborted).toBe(true))
  stall.restore()

  await resumeUpload('video')
  await waitForUpload('video')

  expect(readServerText('video')).toBe('aaaabbbbcc')
})

it('releases the reserved quota when an upload is cancelled', async () => {
  await enqueueStalled('video')

  await removeUpload('video')

  await waitFor(() => expect(server.getUsedBytes()).toBe(0))
})

it('fails with storageFull when the file exceeds the quota', async () => {
  server.quotaBytes = 3

  await enqueue('report', 'four')

  expect(await waitForUpload('report')).toMatchObject({ state: 'failed', errorCode: 'storageFull' })
})

it('names the existing file for a duplicate', async () => {
  await enqueue('first', 'content')
  await waitForUpload('first')

  await enqueue('second', 'content')

  expect(await waitForUpload('second')).toMatchObject({ isDuplicate: true, fileId: 'first' })
})

it('hashes the file again when a checksum mismatch is retried', async () => {
  await enqueue('photo', 'edited', { sha256: '0'.repeat(64) })
  expect(await waitForUpload('photo')).toMatchObject({ errorCode: 'checksumMismatch' })

  await resumeUpload('photo')
  await waitForUpload('photo')

  expect(readServerText('photo')).toBe('edited')
})

it('fails when the file disappears before its transfer', async () => {
  useNetworkStore.setState({ type: 'offline' })
  await enqueue('photo', 'photo', { ownsFile: false })
  await files.deletePath('cache/photo')

  useNetworkStore.setState({ type: 'wifi' })

  expect(await waitForUpload('photo')).toMatchObject({ errorCode: 'fileUnreadable' })
})

it('retries at the root of the group when the folder was deleted', async () => {
  const notFound = new ApiError({ status: 404, code: 'notFound', title: '', detail: '' })
  jest.spyOn(server, 'createUpload').mockRejectedValueOnce(notFound)
  await enqueue('photo', 'photo', { target: { groupId: 'family', parentId: 'deleted' } })
  await waitForUpload('photo')

  await resumeUpload('photo')
  await waitForUpload('photo')

  expect(server.uploads.get('photo')).toMatchObject({ groupId: 'family', parentId: undefined })
})

it('holds backup uploads after a launch until their owner releases them', async () => {
  await enqueue('photo', 'photo', { owner: 'backup' })
  await enqueue('report', 'report')

  await waitForUpload('report')

  expect(getUpload('photo')?.state).toBe('queued')
})

it('stops in mid-file when the owner is paused', async () => {
  setOwnerPaused('backup', false)
  const { signals } = await enqueueStalled('video', { owner: 'backup' })

  setOwnerPaused('backup', true)

  await waitFor(() => expect(signals.map(({ aborted }) => aborted)).toEqual([true, true]))
})

it('interrupts backup for an upload of the user', async () => {
  setOwnerPaused('backup', false)
  const { signals } = await enqueueStalled('video', { owner: 'backup' })

  await enqueue('report', 'content')
  await waitForUpload('report')

  expect(signals[0]?.aborted).toBe(true)
})

it('holds an upload until its folder exists on the server', async () => {
  const options = { body: { id: 'folder' } }
  await pendingMutations.putRecord('1', {
    sequenceNumber: 1,
    operation: 'createDriveFolder',
    options,
    topics: [],
  })
  await enqueue('nested', 'nested', { target: { parentId: 'folder' } })
  await enqueue('report', 'report')
  await waitForUpload('report')
  expect(server.uploads.has('nested')).toBe(false)

  await pendingMutations.removeRecord('1')

  expect(await waitForUpload('nested')).toMatchObject({ state: 'done' })
})
