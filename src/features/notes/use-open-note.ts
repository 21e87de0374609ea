import { useQuery } from '@tanstack/react-query'

import { getErrorCode } from '@/api/api-error'
import type { Note } from '@/api/generated'
import { getNoteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { getListState, type ListState } from '@/lib/list-state'

import { useLocalRecordings } from './local-recordings'
import { useNoteDrafts } from './note-drafts'
import { createBlankNote, isOnServer } from './note-model'

interface OpenNote {
  /** The server's note under this device's text. Unset while it loads, or once it is deleted. */
  note: Note | undefined
  state: ListState
  isDeleted: boolean
  hasUnsyncedText: boolean
}

export function useOpenNote(id: string): OpenNote {
  const draft = useNoteDrafts((drafts) => drafts[id])
  const recordingTitle = useLocalRecordings((recordings) => recordings[id]?.title)
  const query = useQuery(getNoteOptions({ path: { id } }))

  const hasLocalContent = draft !== undefined || recordingTitle !== undefined
  const isNew = query.data !== undefined && !isOnServer(query.data)
  const isDeleted = getErrorCode(query.error) === 'notFound' && !hasLocalContent && !isNew
  const baseNote = query.data ?? (hasLocalContent ? createBlankNote(id, recordingTitle) : undefined)
  const draftText = draft && { title: draft.title, body: draft.body, updatedAt: draft.updatedAt }
  return {
    note: baseNote && !isDeleted ? { ...baseNote, ...draftText } : undefined,
    state: getListState(query),
    isDeleted,
    hasUnsyncedText: draft !== undefined,
  }
}
