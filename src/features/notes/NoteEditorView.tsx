import Share from 'lucide-react-native/icons/share'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { TextInput } from '@/components/ui/text-input'
import { AudioControls } from '@/features/viewer/AudioControls'
import { useFormatters } from '@/lib/use-formatters'
import { minTouchSize, spacing, typography } from '@/theme/tokens'

import { MinutesPane } from './MinutesPane'
import { isOnServer, MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type NoteText } from './note-model'
import { NoteBanners, type NoteBannersProps } from './NoteBanners'
import { TranscriptPane, type TranscriptPaneProps } from './TranscriptPane'
import type { NoteCommands } from './use-note-commands'

type NoteTab = 'transcript' | 'minutes' | 'text'

export interface NoteEditorViewProps extends NoteCommands, NoteBannersProps, TranscriptPaneProps {
  hasRecording: boolean
  hasUnsyncedText: boolean
  isBetaMember: boolean
  isOnline: boolean
  initialTab?: NoteTab
  onBack?: () => void
  onChangeText: (changes: Partial<NoteText>) => void
  onDelete: () => void
}

function listTabs({ note, hasRecording, isBetaMember }: NoteEditorViewProps): NoteTab[] {
  if (!hasRecording) return ['text']
  return isBetaMember || note.summary ? ['transcript', 'minutes', 'text'] : ['transcript', 'text']
}

function NoteHeading(props: NoteEditorViewProps): ReactElement {
  const { note, hasUnsyncedText, isOnline, onChangeText } = props
  const { t } = useTranslation('notes')
  const { formatDateTime } = useFormatters()
  const savedStatus = isOnServer(note) && t('saveStatuses.saved')
  const details = [
    formatDateTime(note.updatedAt),
    note.speakers.length > 0 && t('speakerCount', { count: note.speakers.length }),
    hasUnsyncedText ? t(isOnline ? 'saveStatuses.saving' : 'saveStatuses.local') : savedStatus,
  ]
  return (
    <View>
      <TextInput
        aria-label={t('titleLabel')}
        maxLength={MAX_TITLE_LENGTH}
        multiline
        onChangeText={(title) => onChangeText({ title: title.replace(/[\r\n]+/g, ' ') })}
        placeholder={t('titleLabel')}
        returnKeyType="done"
        style={styles.title}
        submitBehavior="blurAndSubmit"
        value={note.title}
        variant="title"
      />
      <Text color="textTertiary" variant="caption">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  )
}

export function NoteEditorView(props: NoteEditorViewProps): ReactElement {
  const { note, playback, hasRecording, onBack, onChangeText, onDelete, onShare } = props
  const { t } = useTranslation(['notes', 'common'])
  const [selectedTab, setSelectedTab] = useState(props.initialTab ?? 'transcript')
  const tabs = listTabs(props)
  const tab = tabs.includes(selectedTab) ? selectedTab : 'text'
  const isNew = !hasRecording && !isOnServer(note)
  return (
    <Screen
      actions={
        <>
          {onShare && <IconButton icon={Share} label={t('common:share')} onPress={onShare} />}
          <IconButton icon={Trash2} label={t('deleteNote')} onPress={onDelete} />
        </>
      }
      footer={playback && tab !== 'text' && <AudioControls {...playback} />}
      onBack={onBack}
    >
      <NoteBanners {...props} />
      <Card isFilling>
        <View style={styles.header}>
          <NoteHeading {...props} />
          {tabs.length > 1 && (
            <SegmentedControl
              onChange={setSelectedTab}
              options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
            />
          )}
        </View>
        {tab === 'transcript' && <TranscriptPane {...props} />}
        {tab === 'minutes' && <MinutesPane {...props} />}
        {tab === 'text' && (
          <TextInput
            aria-label={t('bodyLabel')}
            autoFocus={isNew}
            maxLength={MAX_BODY_LENGTH}
            multiline
            onChangeText={(body) => onChangeText({ body })}
            placeholder={t('bodyPlaceholder')}
            style={styles.body}
            value={note.body}
          />
        )}
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // A title of more than three lines scrolls, so that the body stays visible above the keyboard.
  title: {
    maxHeight: 3 * typography.title.lineHeight + 2 * spacing.sm,
    minHeight: minTouchSize,
    paddingVertical: spacing.sm,
  },
  body: {
    flex: 1,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
})
