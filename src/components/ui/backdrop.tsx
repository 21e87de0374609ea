import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated'

import { useBackHandler } from '@/lib/use-back-handler'
import { createThemedStyles } from '@/theme/use-theme'

interface BackdropProps {
  placement: 'center' | 'flex-end'
  onClose: () => void
  children: ReactNode
}

/** Dims the app behind a sheet or dialog, and closes it on an outside tap or a back gesture. */
export function Backdrop({ placement, onClose, children }: BackdropProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  useBackHandler(true, onClose)
  return (
    <Animated.View
      aria-modal
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(150)}
      onAccessibilityEscape={onClose}
      role="dialog"
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent: placement }]}
      >
        <Pressable
          aria-label={t('close')}
          onPress={() => onClose()}
          role="button"
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { alignItems: 'center', flex: 1 },
}))
