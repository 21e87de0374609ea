import Delete from 'lucide-react-native/icons/delete'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { IconAction } from '@/components/ui/action'
import { Icon } from '@/components/ui/icon'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

const digitRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
]

export interface KeypadProps {
  disabled: boolean
  /** The key left of the zero. */
  biometricAction?: IconAction
  onDigit: (digit: string) => void
  onDelete: () => void
}

export function Keypad({
  disabled,
  biometricAction,
  onDigit,
  onDelete,
}: KeypadProps): ReactElement {
  const { t } = useTranslation('vault')
  const styles = useStyles()
  const renderDigit = (digit: string): ReactElement => (
    <PressableScale
      aria-label={digit}
      disabled={disabled}
      key={digit}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text maxFontSizeMultiplier={1.5} variant="title" weight="medium">
        {digit}
      </Text>
    </PressableScale>
  )
  const renderAction = ({ icon, label, onPress }: IconAction): ReactElement => (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.key}
    >
      <Icon icon={icon} size={24} />
    </PressableScale>
  )
  return (
    <View style={[styles.keypad, disabled && styles.disabled]}>
      {digitRows.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {biometricAction ? renderAction(biometricAction) : <View style={styles.key} />}
        {renderDigit('0')}
        {renderAction({ icon: Delete, label: t('pin.deleteDigit'), onPress: onDelete })}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { flexGrow: 1, gap: spacing.md, maxHeight: 292, maxWidth: 288, width: '100%' },
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row', flexGrow: 1, gap: spacing.md, minHeight: 44 },
  key: { alignItems: 'center', borderRadius: radius.card, flex: 1, justifyContent: 'center' },
  digitKey: { backgroundColor: colors.inset },
}))
