import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native'

import type { Note } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { IconButton } from '@/components/ui/icon-button'
import { Panel } from '@/components/ui/panel'
import { EmptyState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { parseMinutesLines } from './minutes-lines'

interface MinutesPaneProps {
  note: Note
  isBetaMember: boolean
  onRequestMinutes: () => void
}

export function MinutesPane({
  note,
  isBetaMember,
  onRequestMinutes,
}: MinutesPaneProps): ReactElement {
  const { t } = useTranslation('notes')
  const { colors } = useTheme()
  const { recording, summary, segments } = note
  const isPending = recording?.minutesStatus === 'pending'
  const isComplete = recording?.status === 'ready' && !recording.transcriptionFailed
  const hasTranscript = isComplete && segments.some(({ text }) => text !== '')
  const canRequest = isBetaMember && hasTranscript && !isPending
  const rewriteButton = canRequest && (
    <IconButton
      color="accentAi"
      icon={RefreshCw}
      label={t('minutes.rewrite')}
      onPress={onRequestMinutes}
      size={16}
    />
  )
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {recording?.minutesStatus === 'failed' && (
        <Banner message={t('minutes.failed')} tone="error" />
      )}
      {summary || isPending ? (
        <Panel
          action={rewriteButton}
          color="accentAi"
          icon={Sparkles}
          title={t(isPending ? 'minutes.pending' : 'minutes.title')}
        >
          {isPending ? (
            <ActivityIndicator color={colors.accentAi} style={styles.spinner} />
          ) : (
            <MinutesText minutes={summary ?? ''} />
          )}
        </Panel>
      ) : (
        <EmptyState
          action={canRequest ? { label: t('minutes.write'), onPress: onRequestMinutes } : undefined}
          color="accentAi"
          icon={Sparkles}
          message={t(hasTranscript ? 'minutes.emptyMessage' : 'minutes.needsTranscript')}
          title={t('minutes.emptyTitle')}
        />
      )}
    </ScrollView>
  )
}

/** One text element, so that a selection can span paragraphs. */
function MinutesText({ minutes }: { minutes: string }): ReactElement {
  return (
    <Text selectable>
      {parseMinutesLines(minutes).map(({ text, isHeading }, index) => (
        <Text key={index} weight={isHeading ? 'semibold' : undefined}>
          {index > 0 ? `\n${text}` : text}
        </Text>
      ))}
    </Text>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  spinner: { paddingVertical: spacing.xl },
})
