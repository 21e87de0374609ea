import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Account, ImportProgress } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

interface AccountStatusBannerProps {
  account: Account
  onReenter: (account: Account) => void
  onRetry: (account: Account) => void
}

/** Says why an account's mail is not complete. It renders nothing for an account that is in sync. */
export function AccountStatusBanner({
  account,
  onReenter,
  onRetry,
}: AccountStatusBannerProps): ReactElement | null {
  const { t } = useTranslation(['accounts', 'common'])
  const { address, importProgress, status } = account
  if (status === 'authFailed') {
    const action = { label: t('reenter'), onPress: () => onReenter(account) }
    return <Banner action={action} message={t('banner.authFailed', { address })} tone="error" />
  }
  if (status === 'unreachable') {
    const action = { label: t('common:retry'), onPress: () => onRetry(account) }
    return <Banner action={action} icon={CloudOff} message={t('banner.unreachable', { address })} />
  }
  return importProgress ? <ImportStatus progress={importProgress} /> : null
}

function ImportStatus({ progress }: { progress: ImportProgress }): ReactElement {
  const { t } = useTranslation('accounts')
  const { formatCount } = useFormatters()
  const { importedCount, totalCount } = progress
  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Text color="textSecondary" style={styles.title} variant="caption">
          {t('importing')}
        </Text>
        {totalCount > 0 && (
          <Text color="textTertiary" variant="mono">
            {formatCount(importedCount)} / {formatCount(totalCount)}
          </Text>
        )}
      </View>
      <ProgressBar
        color="barMail"
        height={4}
        label={t('importing')}
        value={importedCount / totalCount}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  status: { gap: 6, paddingBottom: spacing.xs, paddingHorizontal: spacing.sm },
  line: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
})
