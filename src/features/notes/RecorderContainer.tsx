import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/api/connectivity'
import { getTranscript, type Note, type Transcript } from '@/api/generated'
import { promptText } from '@/components/ui/dialogs'
import { PCM_BYTES_PER_MS } from '@/device/microphone'
import { useServices } from '@/device/services'
import { useIsAiBetaMember } from '@/session/use-current-user'

import { useLocalRecordings } from './local-recordings'
import { editNote } from './note-drafts'
import { MAX_TITLE_LENGTH } from './note-model'
import { getLiveTranscriptKey } from './note-queries'
import { finishRecording, pauseRecording, resumeRecording, useRecorder } from './recorder'
import { RecorderView } from './RecorderView'
import { useRefusalMessage } from './sync-loop'
import { promptSpeakerName } from './transcript-commands'

const POLL_INTERVAL_MS = 1000
const LIVE_WINDOW_MS = 10 * 60_000

function useLiveTranscript(id: string): Transcript | undefined {
  const isStarted = useLocalRecordings((recordings) => recordings[id]?.receivedBytes !== undefined)
  return useQuery({
    queryKey: getLiveTranscriptKey(id),
    queryFn: async ({ signal }) => {
      const elapsedMs = Math.floor(useRecorder.getState().sizeBytes / PCM_BYTES_PER_MS)
      const query = { fromMs: Math.max(0, elapsedMs - LIVE_WINDOW_MS) }
      return (await getTranscript({ path: { id }, query, signal })).data
    },
    enabled: isStarted,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  }).data
}

interface RecorderContainerProps {
  note: Note
  onBack: (() => void) | undefined
  onClose: () => void
}

export function RecorderContainer({ note, onBack, onClose }: RecorderContainerProps): ReactElement {
  const { t } = useTranslation(['notes', 'common'])
  const services = useServices()
  const { pauseReason, sizeBytes, levels } = useRecorder()
  const isBetaMember = useIsAiBetaMember()
  const isOnline = useIsOnline()
  const transcript = useLiveTranscript(note.id)
  const refusalMessage = useRefusalMessage(note.id)

  async function promptTitle(): Promise<void> {
    const title = await promptText({
      title: t('recorder.rename'),
      label: t('titleLabel'),
      initialValue: note.title,
      maxLength: MAX_TITLE_LENGTH,
      confirmLabel: t('common:save'),
    })
    if (title !== null) editNote(note, { title })
  }

  function stopRecorder(): void {
    if (sizeBytes === 0) onClose()
    void finishRecording({ generateMinutes: isBetaMember })
  }

  return (
    <RecorderView
      elapsedMs={sizeBytes / PCM_BYTES_PER_MS}
      isBetaMember={isBetaMember}
      isOnline={isOnline}
      levels={levels}
      onBack={onBack}
      onGrantAccess={() => void services.links.openSettings()}
      onPause={() => pauseRecording('user')}
      onPressSpeaker={(speaker) => void promptSpeakerName(note.id, speaker)}
      onRename={() => void promptTitle()}
      onResume={() => void resumeRecording(services)}
      onStop={stopRecorder}
      pauseReason={pauseReason}
      refusalMessage={refusalMessage}
      title={note.title}
      transcript={transcript}
    />
  )
}
