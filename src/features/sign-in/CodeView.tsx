import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { COUNTRY_PREFIX, formatPhoneNumber } from '@/lib/phone-number'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { CodeField } from './CodeField'
import { FailureBanner } from './FailureBanner'
import type { SignInFailure } from './sign-in-model'
import { columnStyles } from './sign-in-styles'

interface CodeViewProps {
  phone: string
  code: string
  failure?: SignInFailure
  pendingRequest?: 'verify' | 'resend'
  resendWaitSeconds: number
  onChangeCode: (text: string) => void
  onResend: () => void
  onRetry: () => void
  onBack: () => void
}

export function CodeView(props: CodeViewProps): ReactElement {
  const { phone, code, failure, onChangeCode, onRetry, onBack } = props
  const { t } = useTranslation('signIn')
  return (
    <Screen isScrollable onBack={onBack}>
      <View style={[columnStyles.content, styles.content]}>
        <View style={columnStyles.heading}>
          <Text role="heading" variant="largeTitle">
            {t('codeTitle')}
          </Text>
          <View>
            <Text color="textSecondary">{t('codeSent')}</Text>
            <Text isMonospace>{`${COUNTRY_PREFIX} ${formatPhoneNumber(phone)}`}</Text>
          </View>
        </View>
        <CodeField
          code={code}
          error={failure?.kind === 'input' ? failure.message : undefined}
          isLocked={failure?.kind === 'locked'}
          onChange={onChangeCode}
        />
        <FailureBanner failure={failure} onRetry={onRetry} />
        <CodeStatus {...props} />
      </View>
    </Screen>
  )
}

function CodeStatus({ pendingRequest, resendWaitSeconds, onResend }: CodeViewProps): ReactElement {
  const { t } = useTranslation('signIn')
  const { colors } = useTheme()
  const { formatDuration } = useFormatters()
  const isVerifying = pendingRequest === 'verify'
  if (!isVerifying && resendWaitSeconds === 0) {
    const isLoading = pendingRequest === 'resend'
    return (
      <Button isLoading={isLoading} label={t('resend')} onPress={onResend} variant="secondary" />
    )
  }
  return (
    <View style={styles.status}>
      {isVerifying && <ActivityIndicator color={colors.textTertiary} />}
      <Text align="center" color="textTertiary" style={styles.statusText} variant="secondary">
        {isVerifying
          ? t('verifying')
          : t('resendTimer', { time: formatDuration(resendWaitSeconds * 1000) })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 48,
  },
  statusText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
})
