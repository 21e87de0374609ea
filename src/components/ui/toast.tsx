import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import Animated, { FadeInDown, FadeInUp, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { floatingShadow, radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Button } from './button'
import { LIST_PANE_WIDTH, useIsWide } from './split-view'
import { Text } from './text'
import { hideToast, type ToastOptions } from './toast-store'

/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 66

interface ToastProps {
  toast: ToastOptions
  placement?: 'top' | 'bottom'
}

export function Toast({ toast, placement = 'bottom' }: ToastProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { message, action } = toast
  const isWide = useIsWide()
  const isAtTop = placement === 'top'
  const edgeStyle = isAtTop
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET }

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(hideToast, toast.durationMs ?? (toast.action ? 6000 : 4000))
    return () => clearTimeout(timer)
  }, [toast])

  function runAction(): void {
    hideToast()
    action?.onPress()
  }

  return (
    <View style={[styles.anchor, edgeStyle]}>
      <KeyboardStickyView
        enabled={!isAtTop}
        offset={{ opened: insets.bottom }}
        style={isWide && !isAtTop ? styles.listColumn : styles.column}
      >
        <Animated.View
          entering={(isAtTop ? FadeInUp : FadeInDown).duration(180)}
          exiting={FadeOut.duration(120)}
          style={styles.toast}
        >
          <Text color="onPrimary" style={styles.message} variant="label" weight="regular">
            {message}
          </Text>
          {action && (
            <Button color="onPrimary" label={action.label} onPress={runAction} variant="plain" />
          )}
        </Animated.View>
      </KeyboardStickyView>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  anchor: {
    alignItems: 'center',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  column: { maxWidth: 480, width: '100%' },
  // Over the list pane, so that it leaves the detail pane's footer uncovered.
  listColumn: { alignSelf: 'flex-start', width: LIST_PANE_WIDTH - 2 * spacing.lg },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.textPrimary,
    borderRadius: radius.lg,
    boxShadow: floatingShadow,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  message: { flex: 1, paddingVertical: 14 },
}))
