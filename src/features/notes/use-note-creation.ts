import { format } from 'date-fns/format'
import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'

import { showActionSheet } from '@/components/ui/dialogs'
import type { PickedFile } from '@/device/file-pickers'
import { useServices } from '@/device/services'
import { getPickActions, type PickSource, usePickFiles } from '@/features/uploads/use-pick-files'
import { useFormatters } from '@/lib/use-formatters'

import { type ImportKind, startImport } from './note-imports'
import { createBlankNote } from './note-model'
import { setCachedNote } from './note-queries'
import { startLocalRecording } from './recorder'

export interface NoteCreation {
  onWrite: () => void
  onRecord: () => void
  onScanImage: () => void
  onImportAudio: () => void
}

/** Returns the four ways to make a note. Each calls `onCreated` with the note to open. */
export function useNoteCreation(onCreated: (noteId: string) => void): NoteCreation {
  const { t } = useTranslation('notes')
  const { formatDate } = useFormatters()
  const services = useServices()
  const pickFiles = usePickFiles()

  function createTitle(key: 'recordingTitle' | 'scanTitle'): string {
    const now = new Date()
    return t(key, { date: formatDate(now.toISOString()), time: format(now, 'HH:mm') })
  }

  async function importFile(kind: ImportKind, title: string, file: PickedFile): Promise<void> {
    const noteId = await startImport(services.files, { kind, title, file })
    if (noteId) onCreated(noteId)
  }

  async function scanImage(source: PickSource): Promise<void> {
    const options = { allowsMultiple: false, imagesOnly: true, mimeTypes: ['image/*'] }
    const [file] = await pickFiles(source, options)
    if (file) await importFile('image', createTitle('scanTitle'), file)
  }

  async function importAudio(): Promise<void> {
    const [file] = await pickFiles('documents', { allowsMultiple: false, mimeTypes: ['audio/*'] })
    if (file) await importFile('audio', file.name.replace(/\.\w+$/, ''), file)
  }

  return {
    onWrite: () => {
      const note = createBlankNote(randomUUID())
      setCachedNote(note)
      onCreated(note.id)
    },
    onRecord: () => onCreated(startLocalRecording(services, createTitle('recordingTitle'))),
    onScanImage: () =>
      showActionSheet({
        title: t('scanImage'),
        actions: getPickActions((source) => void scanImage(source)).reverse(),
      }),
    onImportAudio: () => void importAudio(),
  }
}
