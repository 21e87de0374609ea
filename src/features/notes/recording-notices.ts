import type { Recording } from '@/api/generated'

export type RecordingNotice =
  | 'uploading'
  | 'waitingForNetwork'
  | 'recordingElsewhere'
  | 'processing'
  | 'transcriptionFailed'
  | 'storageFull'
  | 'importUnavailable'
  | 'unsupported'
  | 'limitReached'

interface UploadState {
  /** This device still holds audio of the recording. */
  isUploading: boolean
  isOnline: boolean
}

/** Returns what a note must tell the user about its recording. */
export function listRecordingNotices(
  recording: Recording | undefined,
  { isUploading, isOnline }: UploadState,
): RecordingNotice[] {
  if (isUploading) return [isOnline ? 'uploading' : 'waitingForNetwork']
  if (!recording) return []
  const { status, audioStatus, transcriptionFailed, limitReached } = recording
  if (audioStatus === 'importUnavailable' || audioStatus === 'unsupported') return [audioStatus]
  if (status !== 'ready') return [status === 'recording' ? 'recordingElsewhere' : 'processing']
  const notices: RecordingNotice[] = []
  if (transcriptionFailed) notices.push('transcriptionFailed')
  if (audioStatus === 'storageFull') notices.push('storageFull')
  if (limitReached) notices.push('limitReached')
  return notices
}
