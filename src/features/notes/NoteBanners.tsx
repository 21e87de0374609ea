import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Note } from '@/api/generated'
import { Banner } from '@/components/ui/banner'

import { MAX_BODY_LENGTH } from './note-model'
import type { RecordingNotice } from './recording-notices'

export interface NoteBannersProps {
  note: Note
  notices: RecordingNotice[]
  /** Why the server does not take this device's changes. */
  refusalMessage?: string
  onOpenNote: (noteId: string) => void
  onRetry: () => void
  onStopElsewhere: () => void
  /** Set after the audio has failed to load. */
  onRetryPlayback?: () => void
}

type BannerOptions = Pick<Parameters<typeof Banner>[0], 'tone' | 'action'>

export function NoteBanners(props: NoteBannersProps): ReactElement {
  const { note, notices, refusalMessage, onOpenNote, onRetry, onRetryPlayback } = props
  const { t } = useTranslation(['notes', 'common'])
  const { conflictOfId, body } = note
  const retry = { label: t('common:retry'), onPress: onRetry }
  const optionsByNotice: Record<RecordingNotice, BannerOptions> = {
    uploading: { tone: 'info' },
    waitingForNetwork: {},
    recordingElsewhere: {
      tone: 'info',
      action: { label: t('recorder.stop'), onPress: props.onStopElsewhere },
    },
    processing: { tone: 'info' },
    transcriptionFailed: { action: retry },
    storageFull: { action: retry },
    importUnavailable: { action: retry },
    unsupported: { tone: 'error' },
    limitReached: { tone: 'info' },
  }
  return (
    <>
      {refusalMessage ? (
        <Banner message={t('keptOnDevice', { reason: refusalMessage })} />
      ) : (
        notices.map((notice) => (
          <Banner {...optionsByNotice[notice]} key={notice} message={t(`notices.${notice}`)} />
        ))
      )}
      {!!conflictOfId && (
        <Banner
          action={{ label: t('openOriginal'), onPress: () => onOpenNote(conflictOfId) }}
          message={t('conflictCopy')}
        />
      )}
      {body.length >= MAX_BODY_LENGTH && <Banner message={t('bodyFull')} />}
      {onRetryPlayback && (
        <Banner action={{ ...retry, onPress: onRetryPlayback }} message={t('playbackFailed')} />
      )}
    </>
  )
}
