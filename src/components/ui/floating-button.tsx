import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { floatingShadow, radius, spacing, spring } from '@/theme/tokens'

import type { IconAction } from './action'
import { Button } from './button'
import { useToastStore } from './toast-store'

/** The bottom padding that lets the end of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 80

const TOAST_CLEARANCE = 56

export function FloatingButton(action: IconAction): ReactElement {
  const hasToast = useToastStore((state) => state.toast !== null)
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(hasToast ? -TOAST_CLEARANCE : 0, spring) }],
  }))
  return (
    <Animated.View style={offsetStyle}>
      <Button {...action} style={styles.button} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full, boxShadow: floatingShadow, paddingRight: spacing.lg + 2 },
})
