import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import { type Note, saveNote } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'
import { createRecordStore } from '@/storage/record-store'
import { createUserStore } from '@/storage/user-store'

import { updateLocalRecording } from './local-recordings'
import { createBlankNote, type NoteText } from './note-model'
import { getCachedNote, setCachedListItem, setCachedNote } from './note-queries'

/** Text that the server has not confirmed. While it exists, it hides the server's text. */
export interface NoteDraft extends NoteText {
  /** The revision of the text that was on screen when the user started typing. */
  baseRevision: number
  updatedAt: string
}

const { useRecords, putRecord, removeRecord } = createRecordStore<NoteDraft>('noteDrafts')
const useEditorStore = createUserStore<{ editorId?: string }>('noteEditor', {})

export const useNoteDrafts = useRecords

/** The latest save that the server kept as a copy, so that an open editor can follow its text. */
export const useLatestConflict = create<{ noteId?: string; copyId?: string }>(() => ({}))

function getEditorId(): string {
  const editorId = useEditorStore.getState().editorId ?? randomUUID()
  useEditorStore.setState({ editorId })
  return editorId
}

/** Stores a change of `shownNote` on this device. `syncDraft` takes it to the server. */
export function editNote(shownNote: Note, changes: Partial<NoteText>): void {
  const { id, title, body, revision } = shownNote
  const draft = useNoteDrafts.getState()[id] ?? { title, body, baseRevision: revision }
  const nextDraft = { ...draft, ...changes, updatedAt: new Date().toISOString() }
  // Unsent audio can outlast the draft, and the list shows the title that is stored with it.
  const writes = [putRecord(id, nextDraft), updateLocalRecording(id, { title: nextDraft.title })]
  Promise.all(writes).catch(() => showToast({ message: i18n.t('notes:localSaveFailed') }))
}

export async function syncDraft(id: string, draft: NoteDraft, signal: AbortSignal): Promise<void> {
  const { title, body, baseRevision } = draft
  const { data: saved } = await saveNote({
    path: { id },
    body: { title, body, baseRevision, editorId: getEditorId() },
    signal,
  })
  const isConflict = saved.id !== id
  const origin = isConflict && { conflictOfId: id }
  const note = getCachedNote(saved.id) ?? createBlankNote(saved.id)
  const savedNote = { ...note, ...saved, ...origin, title, body }
  setCachedNote(savedNote)
  // The list must have the note before the draft is removed, and the refetch may fail or be skipped.
  setCachedListItem(savedNote)
  await invalidateTopic('notes')

  const latestDraft = useNoteDrafts.getState()[id]
  if (signal.aborted || !latestDraft) return
  const hasNewerText = latestDraft !== draft
  if (hasNewerText) void putRecord(saved.id, { ...latestDraft, baseRevision: saved.revision })
  if (!hasNewerText || isConflict) void removeRecord(id)
  if (isConflict) {
    useLatestConflict.setState({ noteId: id, copyId: saved.id })
    showToast({ message: i18n.t('notes:conflictSaved') })
  }
}
