import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { TextInput } from '@/components/ui/text-input'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { CODE_LENGTH } from './sign-in-model'

interface CodeFieldProps {
  code: string
  error?: string
  isLocked: boolean
  onChange: (text: string) => void
}

/** One transparent input covers the cells, so that SMS autofill and paste fill them all. */
export function CodeField({ code, error, isLocked, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('signIn')
  const styles = useStyles()
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === code.length && styles.active,
                !!error && styles.invalid,
                isLocked && styles.locked,
              ]}
            >
              <Text isMonospace variant="title">
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('codeLabel')}
          autoComplete="one-time-code"
          autoFocus={!isLocked}
          caretHidden
          editable={!isLocked}
          inputMode="numeric"
          // Remounting restores the focus when a new code lifts the lock.
          key={String(isLocked)}
          onChangeText={onChange}
          style={[StyleSheet.absoluteFill, styles.input]}
          value={code}
        />
      </View>
      {!!error && (
        <Text aria-live="polite" color="danger" role="alert" variant="caption">
          {error}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    flex: 1,
    justifyContent: 'center',
    minHeight: 57,
  },
  active: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  locked: { backgroundColor: colors.fill, borderColor: colors.fill },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}))
