import CloudOff from 'lucide-react-native/icons/cloud-off'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Mail from 'lucide-react-native/icons/mail'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ExportKind } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Footnote } from '@/components/ui/footnote'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { ProgressBar } from '@/components/ui/progress-bar'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

const archives = [
  { kind: 'mail', icon: Mail, color: 'accentMail' },
  { kind: 'files', icon: HardDrive, color: 'accentDrive' },
  { kind: 'notes', icon: NotebookPen, color: 'accentNotes' },
] as const

/** The archive is streamed, so its size is an estimate and the bar must not reach its end early. */
const MAX_ESTIMATED_FRACTION = 0.95

export interface ExportDownload {
  kind: ExportKind
  receivedBytes: number
}

export interface ExportViewProps {
  download?: ExportDownload
  estimatedBytes: Partial<Record<ExportKind, number>>
  failedKind?: ExportKind
  isOnline: boolean
  onExport: (kind: ExportKind) => void
  onCancel: () => void
  onBack: () => void
}

function ArchiveRow({
  archive: { kind, icon, color },
  download,
  estimatedBytes,
  isOnline,
  onExport,
  onCancel,
}: ExportViewProps & { archive: (typeof archives)[number] }): ReactElement {
  const { t } = useTranslation(['accountData', 'common'])
  const { formatSize } = useFormatters()
  const title = t(`export.${kind}.title`)
  const isDownloading = download?.kind === kind
  const totalBytes = estimatedBytes[kind]
  const buttonProps = isDownloading
    ? { label: t('common:cancel'), onPress: onCancel }
    : {
        label: t('export.action'),
        accessibilityLabel: t('export.actionLabel', { name: title }),
        disabled: !isOnline || download !== undefined,
        onPress: () => onExport(kind),
      }
  return (
    <>
      <ListRow
        leading={<IconTile color={color} icon={icon} />}
        subtitle={
          isDownloading
            ? t('export.progress', { size: formatSize(download.receivedBytes) })
            : t(`export.${kind}.contents`)
        }
        title={title}
        trailing={<Button {...buttonProps} size="small" variant="secondary" />}
      />
      {isDownloading && !!totalBytes && (
        <View style={styles.progress}>
          <ProgressBar
            label={title}
            value={Math.min(MAX_ESTIMATED_FRACTION, download.receivedBytes / totalBytes)}
          />
        </View>
      )}
    </>
  )
}

export function ExportView(props: ExportViewProps): ReactElement {
  const { failedKind, isOnline, onExport, onBack } = props
  const { t } = useTranslation(['accountData', 'common'])
  return (
    <Screen isScrollable onBack={onBack} title={t('export.title')}>
      {!isOnline && <Banner icon={CloudOff} message={t('export.offline')} />}
      {isOnline && failedKind && (
        <Banner
          action={{ label: t('common:retry'), onPress: () => onExport(failedKind) }}
          message={t('export.failed')}
          tone="error"
        />
      )}
      <Footnote text={t('export.introduction')} />
      <RowGroup separatorInset={68}>
        {archives.map((archive) => (
          <ArchiveRow {...props} archive={archive} key={archive.kind} />
        ))}
      </RowGroup>
      <Footnote text={t('export.omissions')} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.md, paddingLeft: 68, paddingRight: spacing.md },
})
