import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useServices } from '@/device/services'
import { type ColorName, getTint, spacing, spring } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { IconAction } from './action'
import { Icon } from './icon'
import { Text } from './text'

/** The drag distance past which releasing the row runs its action. */
const ACTION_THRESHOLD = 88

export interface SwipeAction extends IconAction {
  color: ColorName
}

interface SwipeActions {
  /** Revealed by a swipe to the right. */
  leadingAction?: SwipeAction
  /** Revealed by a swipe to the left. */
  trailingAction?: SwipeAction
}

interface SwipeRowProps
  extends SwipeActions, Pick<PressableProps, 'accessibilityLabel' | 'testID'> {
  isSelected?: boolean
  onPress: () => void
  onLongPress?: () => void
  children: ReactNode
}

function createSwipeGesture(
  offset: SharedValue<number>,
  { leadingAction, trailingAction }: SwipeActions,
  onThreshold: () => void,
): PanGesture {
  const minOffset = trailingAction ? -Infinity : 0
  const maxOffset = leadingAction ? Infinity : 0
  const runAction = (distance: number): void =>
    (distance > 0 ? leadingAction : trailingAction)?.onPress()

  return Gesture.Pan()
    .enabled(minOffset !== maxOffset)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate((event) => {
      const distance = Math.min(maxOffset, Math.max(minOffset, event.translationX))
      const hasCrossedThreshold =
        Math.abs(distance) >= ACTION_THRESHOLD && Math.abs(offset.get()) < ACTION_THRESHOLD
      if (hasCrossedThreshold) scheduleOnRN(onThreshold)
      offset.set(distance)
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && Math.abs(offset.get()) >= ACTION_THRESHOLD)
        scheduleOnRN(runAction, offset.get())
      offset.set(withSpring(0, { ...spring, overshootClamping: true }))
    })
}

/** A pressable row with swipe actions, which screen readers get as accessibility actions. */
export function SwipeRow({
  leadingAction,
  trailingAction,
  isSelected,
  onPress,
  onLongPress,
  accessibilityLabel,
  testID,
  children,
}: SwipeRowProps): ReactElement {
  const { colors } = useTheme()
  const offset = useSharedValue(0)
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const actions = [leadingAction, trailingAction].filter((action) => action !== undefined)
  const { haptics } = useServices()
  const gesture = createSwipeGesture(offset, { leadingAction, trailingAction }, () =>
    haptics.play('impact'),
  )
  const restingColor = isSelected ? getTint(colors.accentMail) : colors.surface
  const isDisplaced = (): boolean => Math.abs(offset.get()) >= 1

  return (
    <View style={styles.row}>
      {leadingAction && <ActionBackground action={leadingAction} direction={1} offset={offset} />}
      {trailingAction && (
        <ActionBackground action={trailingAction} direction={-1} offset={offset} />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.surface }, offsetStyle]}>
          <Pressable
            accessibilityActions={actions.map(({ label }) => ({ label, name: label }))}
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            onLongPress={onLongPress && (() => !isDisplaced() && onLongPress())}
            onPress={() => !isDisplaced() && onPress()}
            role="button"
            style={({ pressed }) => ({
              backgroundColor: pressed ? colors.inset : restingColor,
            })}
            testID={testID}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

interface ActionBackgroundProps {
  action: SwipeAction
  /** The sign of the offset that reveals this action. */
  direction: 1 | -1
  offset: SharedValue<number>
}

function ActionBackground({ action, direction, offset }: ActionBackgroundProps): ReactElement {
  const { colors } = useTheme()
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: offset.get() * direction > 0 ? 1 : 0,
  }))
  const sideStyle = {
    alignItems: direction > 0 ? 'flex-start' : 'flex-end',
    backgroundColor: colors[action.color],
  } as const
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, sideStyle, visibilityStyle]}>
      <View style={styles.action}>
        <Icon color="onPrimary" icon={action.icon} size={22} />
        <Text
          align="center"
          color="onPrimary"
          maxFontSizeMultiplier={1.2}
          variant="caption"
          weight="medium"
        >
          {action.label}
        </Text>
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  action: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    width: ACTION_THRESHOLD,
  },
})
