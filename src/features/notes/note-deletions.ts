import { getErrorCode } from '@/api/api-error'
import { deleteNote, restoreNote } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { showUndoToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'
import { createRecordStore } from '@/storage/record-store'

import { getUnfinishedRecordingId, useLocalRecordings } from './local-recordings'
import { useNoteDrafts } from './note-drafts'
import { discardImport, useNoteImports } from './note-imports'
import { finishRecording } from './recorder'

/** A deletion, or the undoing of one, that the server has not confirmed. */
interface NoteDeletion {
  isDeleted: boolean
}

const { useRecords, putRecord, removeRecord } = createRecordStore<NoteDeletion>('noteDeletions')

export const useNoteDeletions = useRecords

/** An import has no note to restore yet, so it is only discarded. */
export function deleteNoteWithUndo(id: string): void {
  if (id in useNoteImports.getState()) return discardImport(id)
  if (id === getUnfinishedRecordingId()) void finishRecording({ generateMinutes: false })
  void putRecord(id, { isDeleted: true })
  showUndoToast(i18n.t('notes:deleted'), () => void putRecord(id, { isDeleted: false }))
}

export async function syncDeletion(
  id: string,
  deletion: NoteDeletion,
  signal: AbortSignal,
): Promise<void> {
  // Saving a note restores it, so its text and audio go first. Undo then finds them on the server.
  const hasUnsentContent = id in useNoteDrafts.getState() || id in useLocalRecordings.getState()
  if (deletion.isDeleted && hasUnsentContent) return
  try {
    await (deletion.isDeleted ? deleteNote : restoreNote)({ path: { id }, signal })
  } catch (error) {
    // A note that stayed blank never reached the server.
    if (getErrorCode(error) !== 'notFound') throw error
  }
  await invalidateTopic('notes')
  if (useNoteDeletions.getState()[id] === deletion) await removeRecord(id)
}
