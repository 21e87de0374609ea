import AtSign from 'lucide-react-native/icons/at-sign'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { BrandMark } from '@/components/ui/brand-mark'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Screen } from '@/components/ui/screen'
import { useIsWide } from '@/components/ui/split-view'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { COUNTRY_PREFIX } from '@/lib/phone-number'
import { fontFamilies, reducedMaxFontScale, spacing } from '@/theme/tokens'

import { FailureBanner } from './FailureBanner'
import type { SignInFailure } from './sign-in-model'
import { columnStyles } from './sign-in-styles'

// The whole number still fits the field on the narrowest phone.
const MAX_DIGIT_SCALE = 1.3

interface SignInViewProps {
  phoneText: string
  homeAddress?: string
  failure?: SignInFailure
  hasSessionExpired: boolean
  isSubmitting: boolean
  onChangePhone: (text: string) => void
  onSubmit: () => void
}

export function SignInView(props: SignInViewProps): ReactElement {
  const { failure, hasSessionExpired, isSubmitting, onSubmit } = props
  const { t } = useTranslation('signIn')
  // On a tablet the bottom edge is too far from the field.
  const isWide = useIsWide()
  const submitControls = (
    <View style={[columnStyles.footer, isWide && styles.wideControls]}>
      <Button isLoading={isSubmitting} label={t('oneTap')} onPress={onSubmit} />
      <Text
        align="center"
        color="textTertiary"
        maxFontSizeMultiplier={reducedMaxFontScale}
        variant="caption"
      >
        {t('oneTapHint')}
      </Text>
    </View>
  )
  return (
    <Screen footer={!isWide && submitControls} isScrollable>
      <View style={isWide ? styles.wideTopSpace : styles.topSpace} />
      <View style={columnStyles.content}>
        <BrandMark />
        <View style={columnStyles.heading}>
          <Text role="heading" variant="largeTitle">
            {t('title')}
          </Text>
          <Text color="textSecondary" variant="label" weight="regular">
            {t('subtitle')}
          </Text>
        </View>
        <PhoneField {...props} />
        <FailureBanner failure={failure} onRetry={onSubmit} />
        {hasSessionExpired && !failure && <Banner message={t('sessionExpired')} tone="info" />}
      </View>
      {isWide && submitControls}
    </Screen>
  )
}

function PhoneField(props: SignInViewProps): ReactElement {
  const { phoneText, homeAddress, failure, isSubmitting, onChangePhone, onSubmit } = props
  const { t } = useTranslation('signIn')
  return (
    <View style={styles.phoneField}>
      <TextField
        autoComplete="tel"
        error={failure?.kind === 'input' ? failure.message : undefined}
        inputMode="tel"
        isLabelHidden
        label={t('phoneLabel')}
        maxFontSizeMultiplier={MAX_DIGIT_SCALE}
        onChangeText={onChangePhone}
        onSubmitEditing={onSubmit}
        placeholder={t('phoneLabel')}
        prefix={
          <Text color="textTertiary" maxFontSizeMultiplier={MAX_DIGIT_SCALE} style={styles.digits}>
            {COUNTRY_PREFIX}
          </Text>
        }
        readOnly={isSubmitting}
        style={[styles.digits, styles.input]}
        value={phoneText}
      />
      {!!homeAddress && (
        <View style={styles.address}>
          <Icon color="textTertiary" icon={AtSign} size={14} />
          <Text
            color="textTertiary"
            maxFontSizeMultiplier={MAX_DIGIT_SCALE}
            style={styles.addressText}
            variant="mono"
          >
            {homeAddress}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // The space shrinks on a small screen, so that the field stays visible.
  topSpace: { flexGrow: 1, maxHeight: 72, minHeight: spacing.lg },
  wideTopSpace: { height: '16%' },
  wideControls: { marginTop: spacing.lg },
  phoneField: { gap: spacing.md },
  digits: { fontFamily: fontFamilies.mono, fontSize: 18 },
  input: { minHeight: 54 },
  address: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.xs },
  addressText: { flexShrink: 1 },
})
