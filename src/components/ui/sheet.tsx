import { type ReactElement, type ReactNode, useEffect, useId, useLayoutEffect } from 'react'
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { radius, spacing, spring } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Backdrop } from './backdrop'
import { removeOverlay, setOverlay } from './overlay-store'
import { Text } from './text'

const DISMISS_DISTANCE = 80
const sheetSpring = { ...spring, overshootClamping: true }

interface SheetPanelProps {
  title?: string
  onClose: () => void
  /** Set it to false when the children hold a list that scrolls itself. */
  isScrollable?: boolean
  children: ReactNode
}

export function SheetPanel({
  title,
  onClose,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(useWindowDimensions().height / 2)
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  useEffect(() => offset.set(withSpring(0, sheetSpring)), [offset])

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose)
      offset.set(withSpring(0, sheetSpring))
    })
  const insetStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.sm,
  }

  return (
    <Backdrop onClose={onClose} placement="flex-end">
      <Animated.View
        style={[styles.panel, !isScrollable && styles.fullHeight, insetStyle, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            {!!title && (
              <Text numberOfLines={2} role="heading" variant="headline">
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </Backdrop>
  )
}

function OpenSheet(props: SheetPanelProps): null {
  const id = useId()
  useLayoutEffect(() => setOverlay(id, <SheetPanel {...props} />), [id, props])
  useLayoutEffect(() => {
    Keyboard.dismiss()
    return () => removeOverlay(id)
  }, [id])
  return null
}

/** A bottom sheet. Its children render in `OverlayHost`, so they see only the root's contexts. */
export function Sheet({
  isOpen,
  ...props
}: SheetPanelProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
    maxWidth: 560,
    width: '100%',
  },
  fullHeight: { flex: 1 },
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.disabled,
    borderRadius: radius.full,
    height: 4,
    width: 36,
  },
}))
