import { useEffect } from 'react'

import { useServices } from '@/device/services'
import { useReportUnsentWork } from '@/session/unsent-work'

import { useLocalRecordings } from './local-recordings'
import { syncDeletion, useNoteDeletions } from './note-deletions'
import { syncDraft, useNoteDrafts } from './note-drafts'
import { syncImport, useNoteImports } from './note-imports'
import { openRecorder } from './recorder'
import { syncRecording } from './recording-sync'
import { startSyncLoop } from './sync-loop'
import { useNotePrefetch } from './use-note-prefetch'

function countRecords(records: object): number {
  return Object.keys(records).length
}

/** Takes this device's edits, recordings, imports and deletions to the server. */
export function NotesWorker(): null {
  const { files, microphone } = useServices()
  useEffect(() => {
    const stopFunctions = [
      openRecorder({ files, microphone }),
      startSyncLoop(useNoteDrafts, syncDraft),
      startSyncLoop(useNoteDeletions, syncDeletion),
      startSyncLoop(useNoteImports, syncImport),
      startSyncLoop(useLocalRecordings, (id, recording, signal) =>
        syncRecording({ ...recording, id, files, signal }),
      ),
    ]
    return () => stopFunctions.forEach((stop) => stop())
  }, [files, microphone])

  useNotePrefetch()
  useReportUnsentWork('notes', useNoteDrafts(countRecords) + useLocalRecordings(countRecords))
  return null
}
