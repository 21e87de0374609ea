import Link from 'lucide-react-native/icons/link'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OutgoingAttachment } from '@/api/generated'
import { getFileIcon } from '@/components/ui/file-icon'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

export interface AttachmentItem extends OutgoingAttachment {
  /** Present until the upload has finished. */
  uploadedBytes?: number
  uploadError?: string
}

interface AttachmentRowProps {
  attachment: AttachmentItem
  onRetry: () => void
  onRemove: () => void
}

export function AttachmentRow({ attachment, onRetry, onRemove }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation(['composer', 'common'])
  const { formatSize } = useFormatters()
  const styles = useStyles()
  const { name, mime, sizeBytes, isLink, uploadedBytes, uploadError } = attachment
  return (
    <View style={styles.row}>
      <Icon color="textSecondary" icon={isLink ? Link : getFileIcon(mime, name)} />
      <View style={styles.details}>
        <Text ellipsizeMode="middle" numberOfLines={1} variant="secondary" weight="medium">
          {name}
        </Text>
        {isLink && (
          <Text color="textTertiary" variant="caption">
            {t('attach.asLink')}
          </Text>
        )}
        {!!uploadError && (
          <Text color="danger" role="alert" variant="caption">
            {uploadError}
          </Text>
        )}
        {!uploadError && uploadedBytes !== undefined && (
          <ProgressBar
            color="barMail"
            height={4}
            label={t('attach.uploading', { name })}
            value={uploadedBytes / sizeBytes}
          />
        )}
      </View>
      <Text color="textTertiary" maxFontSizeMultiplier={1.2} variant="mono">
        {formatSize(sizeBytes)}
      </Text>
      <View style={styles.actions}>
        {!!uploadError && (
          <IconButton icon={RotateCw} label={t('common:retry')} onPress={onRetry} size={18} />
        )}
        <IconButton
          color="textSecondary"
          icon={X}
          label={t('common:removeItem', { name })}
          onPress={onRemove}
          size={18}
        />
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: 'center',
    backgroundColor: colors.inset,
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  details: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', marginLeft: -spacing.sm },
}))
