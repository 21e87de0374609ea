import { randomUUID } from 'expo-crypto'

import { ApiError, isTransientError } from '@/api/api-error'
import { createFetch } from '@/api/client'
import { getErrorMessage } from '@/api/error-message'
import {
  importRecording,
  type Note,
  type NoteSourceFile,
  type Problem,
  scanNoteImage,
} from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { showToast } from '@/components/ui/toast-store'
import type { PickedFile } from '@/device/file-pickers'
import type { FileStorage } from '@/device/file-storage'
import { getUploadErrorMessage } from '@/features/uploads/upload-messages'
import {
  enqueueUpload,
  getUpload,
  type QueuedUpload,
  removeUpload,
  resumeUpload,
} from '@/features/uploads/upload-queue'
import { i18n } from '@/i18n/i18n'
import { createRecordStore } from '@/storage/record-store'

import { createBlankNote, MAX_TITLE_LENGTH } from './note-model'
import { setCachedListItem, setCachedNote } from './note-queries'

export type ImportKind = 'audio' | 'image'

/** A picked file on its way to becoming a note. The note and the upload have the same ID. */
export interface NoteImport {
  kind: ImportKind
  title: string
  createdAt: string
  refusal?: Problem
}

export interface ImportFailure {
  message: string
  /** The same file may succeed later. */
  canRetry: boolean
}

const sizeLimits = {
  audio: { maxBytes: 2 * 1024 ** 3, errorCode: 'audioTooLarge' },
  image: { maxBytes: 25 * 1024 ** 2, errorCode: 'imageTooLarge' },
} as const

const temporaryRefusalCodes = [
  'scanUnavailable',
  'tooManyScans',
  'storageFull',
  'tooManyRecordings',
]
const fetchWithScanTimeout = createFetch(120_000)

const { useRecords, putRecord, removeRecord } = createRecordStore<NoteImport>('noteImports')

export const useNoteImports = useRecords

/** Resolves to the ID of the coming note, or to null after telling the user why there is none. */
export async function startImport(
  files: FileStorage,
  { kind, title, file }: { kind: ImportKind; title: string; file: PickedFile },
): Promise<string | null> {
  if (file.sizeBytes > sizeLimits[kind].maxBytes) {
    showToast({ message: i18n.t(`notes:errors.${sizeLimits[kind].errorCode}`) })
    return null
  }
  const id = randomUUID()
  const { path, name, mime } = file
  const target = { area: 'temporary' } as const
  try {
    await enqueueUpload(files, { id, owner: 'notes', path, ownsFile: true, name, mime, target })
  } catch {
    showToast({ message: getUploadErrorMessage('fileUnreadable') })
    return null
  }
  const createdAt = new Date().toISOString()
  await putRecord(id, { kind, title: title.slice(0, MAX_TITLE_LENGTH), createdAt })
  return id
}

export function discardImport(id: string): void {
  void removeRecord(id)
  void removeUpload(id)
}

export function retryImport(id: string, noteImport: NoteImport): void {
  void resumeUpload(id)
  void putRecord(id, { ...noteImport, refusal: undefined })
}

export function getImportFailure(
  { refusal }: NoteImport,
  upload: QueuedUpload | undefined,
): ImportFailure | undefined {
  if (upload?.state === 'failed') {
    return { message: getUploadErrorMessage(upload.errorCode), canRetry: true }
  }
  if (!refusal) return undefined
  const message = getErrorMessage(new ApiError(refusal), 'notes')
  return { message, canRetry: temporaryRefusalCodes.includes(refusal.code) }
}

async function createNoteFromFile(
  id: string,
  kind: ImportKind,
  body: NoteSourceFile,
  signal: AbortSignal,
): Promise<Note> {
  const options = { path: { id }, body, signal }
  if (kind === 'image') {
    return (await scanNoteImage({ ...options, fetch: fetchWithScanTimeout })).data
  }
  const { data: recording } = await importRecording(options)
  return { ...createBlankNote(id, body.title), recording }
}

export async function syncImport(
  id: string,
  noteImport: NoteImport,
  signal: AbortSignal,
): Promise<void> {
  const { kind, title, refusal } = noteImport
  const fileId = getUpload(id)?.fileId
  if (!fileId || refusal) return
  try {
    const note = await createNoteFromFile(id, kind, { fileId, title }, signal)
    setCachedNote(note)
    setCachedListItem(note)
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    if (isTransientError(error) && !temporaryRefusalCodes.includes(error.code)) throw error
    if (id in useNoteImports.getState()) {
      await putRecord(id, { ...noteImport, refusal: error.problem })
    }
    return
  }
  await invalidateTopic('notes')
  discardImport(id)
}
