import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import type { Action } from '@/components/ui/action'
import { Button } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Keypad, type KeypadProps } from './Keypad'
import { PIN_LENGTH } from './vault-model'
import { VaultPanel, type VaultPanelProps } from './VaultPanel'

/** A shorter window needs the icon's space for the keypad. */
const minHeightForIcon = 760

export interface PinViewProps extends VaultPanelProps, Omit<KeypadProps, 'disabled'> {
  step: 'unlock' | 'choose' | 'current' | 'new' | 'confirm'
  digitCount: number
  isChecking: boolean
  errorMessage?: string
  secondaryAction: Action
}

export function PinView(props: PinViewProps): ReactElement {
  const { step, digitCount, isChecking, errorMessage } = props
  const { t } = useTranslation('vault')
  const styles = useStyles()
  const { height } = useWindowDimensions()
  const hint = isChecking ? t('pin.checking') : t(`pin.hints.${step}`)
  return (
    <VaultPanel banner={props.banner} segmentedControl={props.segmentedControl}>
      {height >= minHeightForIcon && <IconTile color="accentDrive" icon={LockKeyhole} />}
      <View style={styles.texts}>
        <Text align="center" role="heading" variant="headline">
          {t(`pin.titles.${step}`)}
        </Text>
        <Text
          align="center"
          aria-live="polite"
          color={errorMessage ? 'danger' : 'textTertiary'}
          variant="caption"
        >
          {errorMessage ?? hint}
        </Text>
      </View>
      <View
        accessible
        aria-label={t('pin.progress', { entered: String(digitCount), total: String(PIN_LENGTH) })}
        role="img"
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
        ))}
      </View>
      <Keypad
        biometricAction={props.biometricAction}
        disabled={isChecking}
        onDelete={props.onDelete}
        onDigit={props.onDigit}
      />
      <Button
        {...props.secondaryAction}
        color="textSecondary"
        disabled={isChecking}
        size="small"
        variant="plain"
      />
    </VaultPanel>
  )
}

const useStyles = createThemedStyles((colors) => ({
  texts: { gap: spacing.xs },
  dots: { flexDirection: 'row', gap: spacing.lg, marginBottom: spacing.md, marginTop: spacing.xs },
  dot: {
    borderColor: colors.textTertiary,
    borderRadius: radius.full,
    borderWidth: 1.5,
    height: 12,
    width: 12,
  },
  filledDot: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
}))
