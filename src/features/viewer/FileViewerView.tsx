import { FlashList } from '@shopify/flash-list'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FileIcon } from '@/components/ui/file-icon'
import { IconButton } from '@/components/ui/icon-button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { ErrorState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import type { ContentSource } from '@/device/file-storage'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import type { FileContent } from './use-file-content'
import type { ViewableFile } from './viewer-model'
import { ZoomableImage } from './ZoomableImage'

export interface ViewerPosition {
  index: number
  fileCount: number
  onChange: (index: number) => void
}

export interface FileViewerViewProps {
  file: ViewableFile
  content: FileContent
  /** Renders the device's own view of a PDF, a video or an audio track. */
  renderMedia: (kind: 'pdf' | 'video' | 'audio', source: ContentSource) => ReactNode
  position?: ViewerPosition
  backIcon?: 'back' | 'close'
  onBack: () => void
  onShare: () => void
  onOpenInOtherApp: () => void
  onRetry: () => void
  onDecodeError: () => void
}

const noticeKeys = { other: 'noPreview', undecodable: 'previewFailed', empty: 'emptyFile' } as const

function FileSummary({
  file,
  children,
}: {
  file: ViewableFile
  children: ReactNode
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <View style={styles.summary}>
        <FileIcon mime={file.mime} name={file.name} size={72} />
        <Text align="center" numberOfLines={4} style={styles.fullWidth} variant="headline">
          {file.name}
        </Text>
        {children}
      </View>
    </ScrollView>
  )
}

function TextLines({ lines }: { lines: string[] }): ReactElement {
  return (
    <FlashList
      contentContainerStyle={styles.text}
      data={lines}
      renderItem={({ item }) => (
        <Text isMonospace selectable variant="secondary">
          {item || ' '}
        </Text>
      )}
    />
  )
}

function ViewerContent(props: FileViewerViewProps): ReactNode {
  const { file, content, position, renderMedia } = props
  const { t } = useTranslation(['viewer', 'common'])
  const { formatSize } = useFormatters()
  switch (content.kind) {
    case 'loading':
      return (
        <FileSummary file={file}>
          <View style={styles.fullWidth}>
            <ProgressBar label={t('downloading')} value={content.receivedBytes / file.sizeBytes} />
          </View>
          <Text color="textTertiary" variant="mono">
            {formatSize(content.receivedBytes)} / {formatSize(file.sizeBytes)}
          </Text>
          <Button
            label={t('common:cancel')}
            onPress={props.onBack}
            size="small"
            variant="secondary"
          />
        </FileSummary>
      )
    case 'image':
      return (
        <ZoomableImage
          label={file.name}
          onError={props.onDecodeError}
          onSwipe={(step) => position?.onChange(position.index + step)}
          source={content.source}
        />
      )
    case 'pdf':
    case 'video':
      return renderMedia(content.kind, content.source)
    case 'audio':
      return <FileSummary file={file}>{renderMedia('audio', content.source)}</FileSummary>
    case 'text':
      return <TextLines lines={content.lines} />
    case 'offline':
    case 'downloadFailed':
      return <ErrorState isOffline={content.kind === 'offline'} onRetry={props.onRetry} />
    default:
      return (
        <FileSummary file={file}>
          <Text align="center" color="textTertiary" variant="secondary">
            {t(noticeKeys[content.kind])}
          </Text>
          {content.kind !== 'empty' && (
            <Button
              icon={ExternalLink}
              label={t('openInOtherApp')}
              onPress={props.onOpenInOtherApp}
            />
          )}
        </FileSummary>
      )
  }
}

function PositionBar({ index, fileCount, onChange }: ViewerPosition): ReactElement {
  const { t } = useTranslation('viewer')
  return (
    <View style={styles.positionBar}>
      <IconButton
        disabled={index === 0}
        icon={ChevronLeft}
        label={t('previous')}
        onPress={() => onChange(index - 1)}
      />
      <Text color="textTertiary" maxFontSizeMultiplier={1.3} variant="caption">
        {t('position', { number: String(index + 1), total: String(fileCount) })}
      </Text>
      <IconButton
        disabled={index === fileCount - 1}
        icon={ChevronRight}
        label={t('next')}
        onPress={() => onChange(index + 1)}
      />
    </View>
  )
}

export function FileViewerView(props: FileViewerViewProps): ReactElement {
  const { file, position, backIcon, onBack, onShare, onOpenInOtherApp } = props
  const { t } = useTranslation(['viewer', 'common'])
  const { formatSize } = useFormatters()
  const hasSiblings = position !== undefined && position.fileCount > 1
  return (
    <Screen
      actions={
        <>
          <IconButton icon={ExternalLink} label={t('openInOtherApp')} onPress={onOpenInOtherApp} />
          <IconButton icon={Share} label={t('common:share')} onPress={onShare} />
        </>
      }
      backIcon={backIcon}
      footer={hasSiblings && <PositionBar {...position} />}
      onBack={onBack}
      subtitle={formatSize(file.sizeBytes)}
      title={file.name}
    >
      <Card isFilling>
        <ViewerContent {...props} />
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.lg, maxWidth: 360, width: '100%' },
  fullWidth: { width: '100%' },
  text: { padding: spacing.lg },
  positionBar: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
})
