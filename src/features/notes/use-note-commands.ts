import Mail from 'lucide-react-native/icons/mail'
import TextIcon from 'lucide-react-native/icons/text-align-start'
import { useTranslation } from 'react-i18next'

import { showErrorToast } from '@/api/error-message'
import { type Note, requestMinutes, retryRecording, stopRecording } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { confirmAction, showActionSheet } from '@/components/ui/dialogs'
import { useServices } from '@/device/services'
import { openComposer } from '@/features/composer/open-composer'
import { useFormatters } from '@/lib/use-formatters'

import { formatNoteContent } from './note-model'

export interface NoteCommands {
  /** Unset while the note is blank. */
  onShare: (() => void) | undefined
  onRetry: () => void
  onRequestMinutes: () => void
  /** Finishes a recording that another device left open. */
  onStopElsewhere: () => void
}

async function submitChange(request: Promise<unknown>): Promise<void> {
  try {
    await request
    await invalidateTopic('notes')
  } catch (error) {
    showErrorToast(error, 'notes')
  }
}

export function useNoteCommands(note: Note): NoteCommands {
  const { t } = useTranslation('notes')
  const { formatDuration } = useFormatters()
  const { shareSheet } = useServices()
  const { id, title, body, segments } = note

  function showShareMenu(): void {
    const content = formatNoteContent(t, formatDuration, note)
    const text = `${title}\n\n${content}`.trim()
    showActionSheet({
      actions: [
        {
          icon: TextIcon,
          label: t('shareAsText'),
          onPress: () => void shareSheet.shareText({ text, title }).catch(showErrorToast),
        },
        {
          icon: Mail,
          label: t('shareAsMail'),
          onPress: () => openComposer({ subject: title, body: content }),
        },
      ],
    })
  }

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('stopElsewhere.title'),
      message: t('stopElsewhere.message'),
      confirmLabel: t('stopElsewhere.confirm'),
    })
    if (!isConfirmed) return
    await submitChange(
      stopRecording({ path: { id }, body: { totalBytes: 0, generateMinutes: false } }),
    )
  }

  return {
    onShare: title || body || segments.length > 0 ? showShareMenu : undefined,
    onRetry: () => void submitChange(retryRecording({ path: { id } })),
    onRequestMinutes: () => void submitChange(requestMinutes({ path: { id } })),
    onStopElsewhere: () => void confirmStop(),
  }
}
