import { FlashList } from '@shopify/flash-list'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { FileIcon } from '@/components/ui/file-icon'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import { getProblemMessage } from './upload-messages'
import { isUnfinished, type QueuedUpload } from './upload-queue'
import { hasProblem } from './upload-summary'
import type { UploadStatusViewProps } from './UploadStatusView'

export interface UploadListViewProps extends Omit<UploadStatusViewProps, 'onShowAll'> {
  onClose: () => void
}

const rowActions = {
  queued: { icon: Pause, labelKey: 'pauseFile', handler: 'onPause' },
  uploading: { icon: Pause, labelKey: 'pauseFile', handler: 'onPause' },
  paused: { icon: Play, labelKey: 'resumeFile', handler: 'onResume' },
  failed: { icon: RotateCw, labelKey: 'retryFile', handler: 'onResume' },
  done: undefined,
  removed: undefined,
} as const

function UploadRow({
  upload,
  ...props
}: UploadListViewProps & { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation('uploads')
  const { formatSize } = useFormatters()
  const { name, state } = upload
  const action = rowActions[state]

  function getSubtitle(): string {
    const progress = `${formatSize(upload.uploadedBytes)} / ${formatSize(upload.sizeBytes)}`
    if (hasProblem(upload)) return getProblemMessage(upload)
    if (state === 'uploading') return progress
    if (state === 'paused') return `${t('paused')} · ${progress}`
    if (state === 'done') return t('done')
    return t(props.isOnline && !upload.errorCode ? 'queued' : 'waitingForNetwork')
  }

  return (
    <ListRow
      leading={<FileIcon mime={upload.mime} name={name} />}
      subtitle={getSubtitle()}
      subtitleColor={state === 'failed' ? 'danger' : undefined}
      title={name}
      titleLineCount={1}
      trailing={
        <>
          {action && (
            <IconButton
              icon={action.icon}
              label={t(action.labelKey, { name })}
              onPress={() => props[action.handler]([upload])}
              size={18}
            />
          )}
          <IconButton
            icon={X}
            label={t('removeFile', { name })}
            onPress={() => props.onRemove([upload])}
            size={18}
          />
        </>
      }
    />
  )
}

export function UploadListView(props: UploadListViewProps): ReactElement {
  const { t } = useTranslation('uploads')
  const unfinishedUploads = props.uploads.filter(isUnfinished)
  const failedUploads = props.uploads.filter(({ state }) => state === 'failed')
  return (
    <Sheet isOpen isScrollable={false} onClose={props.onClose} title={t('title')}>
      <FlashList
        data={props.uploads}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UploadRow {...props} upload={item} />}
      />
      <View style={styles.footer}>
        {failedUploads.length > 1 && (
          <Button label={t('retryAll')} onPress={() => props.onResume(failedUploads)} />
        )}
        {unfinishedUploads.length > 1 && (
          <Button
            label={t('cancelAll')}
            onPress={() => props.onRemove(unfinishedUploads)}
            variant="secondary"
          />
        )}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
