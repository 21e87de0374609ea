import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { floatingShadow, radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Backdrop } from './backdrop'
import { Button } from './button'
import { Text } from './text'

export interface DialogOptions {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface DialogProps extends DialogOptions {
  isSubmitting?: boolean
  isConfirmDisabled?: boolean
  onConfirm: () => void
  onCancel: () => void
  children?: ReactNode
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isSubmitting,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Backdrop onClose={onCancel} placement="center">
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <View style={styles.texts}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {!!message && (
              <Text color="textSecondary" variant="secondary">
                {message}
              </Text>
            )}
          </View>
          {children}
          <View style={styles.buttons}>
            <Button
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
              style={styles.button}
              variant="secondary"
            />
            <Button
              disabled={isConfirmDisabled}
              isLoading={isSubmitting}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
              variant={isDestructive ? 'danger' : 'primary'}
            />
          </View>
        </ScrollView>
      </View>
    </Backdrop>
  )
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    backgroundColor: colors.surface,
    borderRadius: radius.sheet,
    boxShadow: floatingShadow,
    maxHeight: '85%',
    maxWidth: 360,
    width: '88%',
  },
  content: { gap: spacing.lg, padding: 20 },
  texts: { gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
}))
