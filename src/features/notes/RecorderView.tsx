import AudioLines from 'lucide-react-native/icons/audio-lines'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import MicOff from 'lucide-react-native/icons/mic-off'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Speaker, Transcript } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'

import { RecorderControls, type RecorderControlsProps } from './RecorderControls'
import { TranscriptList } from './TranscriptList'

export interface RecorderViewProps extends RecorderControlsProps {
  title: string
  transcript: Transcript | undefined
  isOnline: boolean
  /** Why the server does not take the audio. */
  refusalMessage?: string
  onBack?: () => void
  onRename: () => void
  onGrantAccess: () => void
  onPressSpeaker: (speaker: Speaker) => void
}

function RecorderBanner(props: RecorderViewProps): ReactElement | null {
  const { pauseReason, isOnline, refusalMessage, transcript, onGrantAccess, onResume } = props
  const { t } = useTranslation(['notes', 'common'])
  if (pauseReason && pauseReason !== 'user') {
    const action =
      pauseReason === 'denied'
        ? { label: t('common:grantAccess'), onPress: onGrantAccess }
        : { label: t('recorder.continue'), onPress: onResume }
    return (
      <Banner
        action={action}
        icon={MicOff}
        message={t(`pauseReasons.${pauseReason}`)}
        tone="error"
      />
    )
  }
  if (!isOnline) return <Banner icon={CloudOff} message={t('recorder.offline')} />
  if (refusalMessage) return <Banner message={t('keptOnDevice', { reason: refusalMessage })} />
  return transcript?.recording.transcriptionFailed ? (
    <Banner message={t('recorder.engineDown')} />
  ) : null
}

export function RecorderView(props: RecorderViewProps): ReactElement {
  const { title, transcript, pauseReason, onBack, onRename, onPressSpeaker } = props
  const { t } = useTranslation('notes')
  const isPaused = pauseReason !== null
  return (
    <Screen
      actions={
        <IconButton icon={Pencil} label={t('recorder.rename')} onPress={onRename} size={20} />
      }
      footer={<RecorderControls {...props} />}
      onBack={onBack}
      subtitle={isPaused ? t('statuses.paused') : undefined}
      title={title}
    >
      <RecorderBanner {...props} />
      <Card isFilling>
        {transcript && transcript.segments.length > 0 ? (
          <TranscriptList
            onPressSpeaker={onPressSpeaker}
            pendingText={transcript.pendingText}
            placeholder="…"
            segments={transcript.segments}
            speakers={transcript.speakers}
          />
        ) : (
          <EmptyState
            color="accentNotes"
            icon={AudioLines}
            message={transcript?.pendingText || t('recorder.emptyMessage')}
            title={t(isPaused ? 'recorder.notListening' : 'recorder.listening')}
          />
        )}
      </Card>
    </Screen>
  )
}
