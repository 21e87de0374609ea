import AudioLines from 'lucide-react-native/icons/audio-lines'
import FileText from 'lucide-react-native/icons/file-text'
import Play from 'lucide-react-native/icons/play'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { HighlightedText } from '@/components/ui/highlighted-text'
import { Icon } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { SwipeRow } from '@/components/ui/swipe-row'
import { Text } from '@/components/ui/text'
import { trimToFirstMatch } from '@/lib/text-match'
import { useFormatters } from '@/lib/use-formatters'
import { type ColorName, spacing } from '@/theme/tokens'

import type { LocalStatus, NoteSummary } from './note-model'

type RowStatus = LocalStatus | 'processing' | 'notTranscribed' | 'conflict'

const statusColors: Partial<Record<RowStatus, ColorName>> = {
  recording: 'danger',
  failed: 'danger',
  paused: 'accentNotes',
  notTranscribed: 'accentNotes',
  conflict: 'accentNotes',
}

function getRowStatus({ localStatus, recording, conflictOfId }: NoteSummary): RowStatus | null {
  if (localStatus) return localStatus
  if (conflictOfId) return 'conflict'
  if (!recording) return null
  const { status, audioStatus, transcriptionFailed } = recording
  if (audioStatus === 'importUnavailable' || audioStatus === 'unsupported') return 'notTranscribed'
  if (status !== 'ready') return status
  return transcriptionFailed ? 'notTranscribed' : null
}

interface NoteRowProps {
  note: NoteSummary
  query: string
  isSelected: boolean
  onOpen: (noteId: string) => void
  onDelete: (noteId: string) => void
}

export function NoteRow({ note, query, isSelected, onOpen, onDelete }: NoteRowProps): ReactElement {
  const { t } = useTranslation(['notes', 'common'])
  const { formatListTime, formatDateTime, formatDuration } = useFormatters()
  const { id, recording, updatedAt } = note
  const status = getRowStatus(note)
  const excerpt = query ? trimToFirstMatch(note.snippet, query) : note.snippet
  // The text of a note without a title takes the title's position.
  const title = note.title || excerpt || t('untitled')
  const snippet = note.title ? excerpt : ''
  const duration = recording?.status === 'ready' && formatDuration(recording.durationMs)
  const statusLabel = status && t(`statuses.${status}`)
  const hasAudio = !!recording || ['recording', 'paused', 'uploading'].includes(status ?? '')
  const labelParts = [title, statusLabel, duration, formatDateTime(updatedAt), snippet]
  return (
    <SwipeRow
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={() => onOpen(id)}
      trailingAction={{
        color: 'danger',
        icon: Trash2,
        label: t('common:delete'),
        onPress: () => onDelete(id),
      }}
    >
      <View style={styles.row}>
        <IconTile
          color={hasAudio ? 'accentNotes' : undefined}
          icon={hasAudio ? AudioLines : FileText}
        />
        <View style={styles.texts}>
          <View style={styles.line}>
            <HighlightedText
              numberOfLines={note.title ? 1 : 2}
              query={query}
              style={styles.title}
              text={title}
              variant="label"
            />
            <Text color="textTertiary" maxFontSizeMultiplier={1.3} variant="mono">
              {formatListTime(updatedAt)}
            </Text>
          </View>
          {snippet !== '' && (
            <HighlightedText
              color="textTertiary"
              numberOfLines={2}
              query={query}
              text={snippet}
              variant="secondary"
            />
          )}
          {!!(duration || status) && (
            <View style={styles.line}>
              {!!duration && (
                <View style={styles.duration}>
                  <Icon color="textSecondary" icon={Play} isFilled size={10} />
                  <Text color="textSecondary" variant="mono">
                    {duration}
                  </Text>
                </View>
              )}
              {status && (
                <Text
                  color={statusColors[status] ?? 'textSecondary'}
                  style={styles.title}
                  variant="caption"
                >
                  {statusLabel}
                </Text>
              )}
            </View>
          )}
        </View>
      </View>
    </SwipeRow>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  duration: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
})
