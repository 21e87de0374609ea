import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Attachment } from '@/api/generated'
import { getFileIcon } from '@/components/ui/file-icon'
import { Icon } from '@/components/ui/icon'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { minTouchSize, radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

interface AttachmentListProps {
  attachments: Attachment[]
  action: ReactNode
  onOpen: (attachment: Attachment) => void
}

export function AttachmentList({ attachments, action, onOpen }: AttachmentListProps): ReactElement {
  const { t } = useTranslation('reader')
  const { formatSize } = useFormatters()
  const styles = useStyles()
  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <Text color="textSecondary" role="heading" variant="caption">
          {t('attachmentCount', { count: attachments.length })}
        </Text>
        {action}
      </View>
      {attachments.map((attachment) => (
        <PressableScale key={attachment.id} onPress={() => onOpen(attachment)} style={styles.row}>
          <Icon color="textSecondary" icon={getFileIcon(attachment.mime, attachment.name)} />
          <Text
            ellipsizeMode="middle"
            numberOfLines={1}
            style={styles.name}
            variant="secondary"
            weight="medium"
          >
            {attachment.name}
          </Text>
          <Text color="textTertiary" variant="mono">
            {formatSize(attachment.sizeBytes)}
          </Text>
        </PressableScale>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 6 },
  header: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 34,
  },
  row: {
    alignItems: 'center',
    backgroundColor: colors.inset,
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: minTouchSize,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 1 },
}))
