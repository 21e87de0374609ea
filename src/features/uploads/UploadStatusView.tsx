import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { minTouchSize, spacing } from '@/theme/tokens'

import { getProblemMessage } from './upload-messages'
import type { QueuedUpload } from './upload-queue'
import { hasProblem, summariseUploads, type UploadSummary } from './upload-summary'

export interface UploadStatusViewProps {
  uploads: QueuedUpload[]
  isOnline: boolean
  onShowAll: () => void
  onPause: (uploads: QueuedUpload[]) => void
  onResume: (uploads: QueuedUpload[]) => void
  onRemove: (uploads: QueuedUpload[]) => void
}

function ProgressCard({
  summary: { status, unfinishedUploads, uploadedBytes, totalBytes },
  onShowAll,
  onPause,
  onResume,
}: UploadStatusViewProps & { summary: UploadSummary }): ReactElement {
  const { t } = useTranslation('uploads')
  const { formatSize } = useFormatters()
  const isPaused = status === 'paused'
  const uploadingTitle =
    unfinishedUploads.length > 1
      ? t('uploadingFiles', { count: unfinishedUploads.length })
      : t('uploadingFile', { name: unfinishedUploads[0]?.name ?? '' })
  return (
    <Card>
      <View style={styles.row}>
        <Pressable
          accessibilityHint={t('showAll')}
          onPress={onShowAll}
          role="button"
          style={styles.texts}
        >
          <Text numberOfLines={1} style={styles.title} variant="secondary" weight="medium">
            {status === 'uploading' ? uploadingTitle : t(status)}
          </Text>
          <Text color="textTertiary" maxFontSizeMultiplier={1.2} variant="mono">
            {formatSize(uploadedBytes)} / {formatSize(totalBytes)}
          </Text>
        </Pressable>
        <IconButton
          color="textSecondary"
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'resumeAll' : 'pauseAll')}
          onPress={() => (isPaused ? onResume : onPause)(unfinishedUploads)}
          size={18}
        />
      </View>
      <View style={styles.bar}>
        <ProgressBar height={4} label={t('progress')} value={uploadedBytes / totalBytes} />
      </View>
    </Card>
  )
}

function ProblemCard({ uploads, onShowAll, onRemove }: UploadStatusViewProps): ReactElement {
  const { t } = useTranslation('uploads')
  const hasFailure = uploads.some(({ state }) => state === 'failed')
  const color = hasFailure ? 'danger' : 'textTertiary'
  return (
    <Card role="alert">
      <ListRow
        leading={<Icon color={color} icon={hasFailure ? CircleAlert : Info} />}
        onPress={onShowAll}
        subtitle={[...new Set(uploads.map(getProblemMessage))].join(' · ')}
        subtitleColor={color}
        title={
          uploads.length > 1
            ? t('problemCount', { count: uploads.length })
            : (uploads[0]?.name ?? '')
        }
        titleLineCount={1}
        trailing={
          <View style={styles.dismiss}>
            <IconButton
              color="textSecondary"
              icon={X}
              label={t('dismiss')}
              onPress={() => onRemove(uploads)}
              size={18}
            />
          </View>
        }
      />
    </Card>
  )
}

/** The cards above a file list: the uploads under way, and those that added no file. */
export function UploadStatusView(props: UploadStatusViewProps): ReactElement {
  const summary = summariseUploads(props.uploads, props.isOnline)
  const problemUploads = props.uploads.filter(hasProblem)
  return (
    <>
      {summary && <ProgressCard {...props} summary={summary} />}
      {problemUploads.length > 0 && <ProblemCard {...props} uploads={problemUploads} />}
    </>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: {
    alignItems: 'center',
    flex: 1,
    alignContent: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: minTouchSize,
  },
  title: { flexBasis: 100, flexGrow: 1 },
  bar: { marginTop: -spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  dismiss: { marginRight: -spacing.sm },
})
