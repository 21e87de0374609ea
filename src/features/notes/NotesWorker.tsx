import { useEffect } from 'react'

import { useServices } from '@/device/services'
import { useReportUnsentWork } from '@/session/unsent-work'
import { countRecords } from '@/storage/record-store'

import { useLocalRecordings } from './local-recordings'
import { syncDeletion, useNoteDeletions } from './note-deletions'
import { syncDraft, useNoteDrafts } from './note-drafts'
import { syncImport, useNoteImports } from './note-imports'
import { restoreRecorder } from './recorder'
import { syncRecording } from './recording-sync'
import { startSyncLoop } from './sync-loop'
import { useNotePrefetch } from './use-note-prefetch'

/** Takes this device's edits, recordings, imports and deletions to the server. */
export function NotesWorker(): null {
  const { files, microphone } = useServices()
  useEffect(() => {
    const stopFunctions = [
      restoreRecorder({ files, microphone }),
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
  // The upload queue reports the imports.
  const recordsByNoteId = { ...useNoteDrafts(), ...useLocalRecordings(), ...useNoteDeletions() }
  useReportUnsentWork('notes', countRecords(recordsByNoteId))
  return null
}
