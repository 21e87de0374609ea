import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ShareLink } from '@/api/generated'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { SkeletonRows } from '@/components/ui/skeleton-rows'
import { ErrorState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

export interface LinkSheetViewProps {
  title: string
  link?: ShareLink
  errorMessage?: string
  onShare: (link: ShareLink) => void
  onCopy: (link: ShareLink) => void
  onRevoke: (link: ShareLink) => void
  onRetry: () => void
  onClose: () => void
}

export function LinkSheetView({
  title,
  link,
  errorMessage,
  ...props
}: LinkSheetViewProps): ReactElement {
  const { t } = useTranslation('sharing')
  const { formatDateTime } = useFormatters()
  const styles = useStyles()
  return (
    <Sheet isOpen onClose={props.onClose} title={title}>
      {!!errorMessage && <ErrorState message={errorMessage} onRetry={props.onRetry} />}
      {!errorMessage && !link && <SkeletonRows leading="none" rowCount={4} />}
      {link && (
        <>
          <View style={styles.summary}>
            <Text color="textTertiary" variant="secondary">
              {t(`link.access.${link.kind}`, { date: formatDateTime(link.expiresAt) })}
            </Text>
            <View style={styles.url}>
              <Text numberOfLines={1} variant="mono">
                {link.url}
              </Text>
            </View>
          </View>
          <ListRow icon={Share} onPress={() => props.onShare(link)} title={t('link.share')} />
          <ListRow icon={Copy} onPress={() => props.onCopy(link)} title={t('link.copy')} />
          <ListRow
            icon={Unlink}
            isDestructive
            onPress={() => props.onRevoke(link)}
            title={t('link.revoke')}
          />
        </>
      )}
    </Sheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  url: { backgroundColor: colors.inset, borderRadius: radius.md, padding: spacing.md },
}))
