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

export interface FileLinkViewProps {
  fileName: string
  link?: Pick<ShareLink, 'url' | 'expiresAt'>
  errorMessage?: string
  onShare: (url: string) => void
  onCopy: (url: string) => void
  onRevoke: () => void
  onRetry: () => void
  onClose: () => void
}

export function FileLinkView({
  fileName,
  link,
  errorMessage,
  ...props
}: FileLinkViewProps): ReactElement {
  const { t } = useTranslation('drive')
  const { formatDate } = useFormatters()
  const styles = useStyles()
  return (
    <Sheet isOpen onClose={props.onClose} title={t('link.title', { name: fileName })}>
      {!!errorMessage && <ErrorState message={errorMessage} onRetry={props.onRetry} />}
      {!errorMessage && !link && <SkeletonRows leading="none" rowCount={4} />}
      {link && (
        <>
          <View style={styles.summary}>
            <Text color="textTertiary" variant="secondary">
              {t('link.expiry', { date: formatDate(link.expiresAt) })}
            </Text>
            <View style={styles.url}>
              <Text numberOfLines={1} variant="mono">
                {link.url}
              </Text>
            </View>
          </View>
          <ListRow icon={Share} onPress={() => props.onShare(link.url)} title={t('link.share')} />
          <ListRow icon={Copy} onPress={() => props.onCopy(link.url)} title={t('link.copy')} />
          <ListRow icon={Unlink} isDestructive onPress={props.onRevoke} title={t('link.revoke')} />
        </>
      )}
    </Sheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  url: { backgroundColor: colors.inset, borderRadius: radius.md, padding: spacing.md },
}))
