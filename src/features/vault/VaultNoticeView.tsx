import CloudOff from 'lucide-react-native/icons/cloud-off'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { EmptyState, ErrorState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { VaultPanel, type VaultPanelProps } from './VaultPanel'

type Notice =
  | { kind: 'loading' }
  | { kind: 'offline'; onShowFiles: () => void }
  | { kind: 'error'; onRetry: () => void }
  | { kind: 'introduction'; onStart: () => void }
  | { kind: 'lockout'; remainingSeconds: number; onForgotPin: () => void }

function NoticeContent({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation(['vault', 'common'])
  const { colors } = useTheme()
  const { formatDuration } = useFormatters()
  switch (notice.kind) {
    case 'loading':
      return <ActivityIndicator aria-label={t('common:loading')} color={colors.textTertiary} />
    case 'offline':
      return (
        <EmptyState
          action={{ label: t('showFiles'), onPress: notice.onShowFiles }}
          color="accentNotes"
          icon={CloudOff}
          message={t('offline')}
          title={t('common:states.offlineTitle')}
        />
      )
    case 'error':
      return <ErrorState onRetry={notice.onRetry} />
    case 'introduction':
      return (
        <>
          <EmptyState
            color="accentDrive"
            icon={ShieldCheck}
            message={t('setUp.message')}
            title={t('setUp.title')}
          />
          <Banner message={t('setUp.warning')} />
          <Button label={t('setUp.start')} onPress={notice.onStart} />
        </>
      )
    case 'lockout':
      return (
        <>
          <EmptyState
            color="danger"
            icon={Timer}
            message={t('lockout.message')}
            title={t('lockout.title')}
          />
          <Text align="center" isMonospace role="timer" variant="largeTitle" weight="regular">
            {formatDuration(notice.remainingSeconds * 1000)}
          </Text>
          <Button
            color="textSecondary"
            label={t('pin.forgot')}
            onPress={notice.onForgotPin}
            variant="plain"
          />
        </>
      )
  }
}

/** The vault's states that take no PIN and show no file. */
export function VaultNoticeView({
  notice,
  ...panelProps
}: VaultPanelProps & { notice: Notice }): ReactElement {
  return (
    <VaultPanel {...panelProps}>
      <View style={styles.notice}>
        <NoticeContent notice={notice} />
      </View>
    </VaultPanel>
  )
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, maxWidth: 380, width: '100%' },
})
