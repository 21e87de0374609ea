import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { spring } from '@/theme/tokens'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

const PRESSED_SCALE = 0.96

interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode
  style?: StyleProp<ViewStyle>
}

export function PressableScale({ style, ...props }: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, spring))}
      onPressOut={() => scale.set(withSpring(1, spring))}
      style={[style, scaleStyle]}
    />
  )
}
