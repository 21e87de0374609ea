import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { ContentSource } from '@/device/file-storage'
import { spring } from '@/theme/tokens'

const MAX_SCALE = 6
const DOUBLE_TAP_SCALE = 2.5
const SWIPE_DISTANCE = 60

interface ZoomableImageProps {
  source: ContentSource
  label: string
  onError: () => void
  /** Called with -1 or 1 for a horizontal swipe while the image is not zoomed. */
  onSwipe?: (step: number) => void
}

export function ZoomableImage({
  source,
  label,
  onError,
  onSwipe,
}: ZoomableImageProps): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 })
  const scale = useSharedValue(1)
  const offset = useSharedValue({ x: 0, y: 0 })

  /** Keeps the edges of the zoomed image outside the frame. */
  function limitOffset(x: number, y: number): { x: number; y: number } {
    'worklet'
    const maxX = (frame.get().width * Math.max(scale.get() - 1, 0)) / 2
    const maxY = (frame.get().height * Math.max(scale.get() - 1, 0)) / 2
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  )
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) =>
      offset.set(limitOffset(offset.get().x + changeX, offset.get().y + changeY)),
    )
    .onEnd(({ translationX }) => {
      if (!onSwipe || scale.get() > 1 || Math.abs(translationX) < SWIPE_DISTANCE) return
      scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1)
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const { width, height } = frame.get()
      const growth = DOUBLE_TAP_SCALE - 1
      if (scale.get() === 1)
        offset.set({ x: (width / 2 - x) * growth, y: (height / 2 - y) * growth })
      scale.set(withSpring(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, spring))
    })
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get().x, offset.get().y)
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          {/* The file is already local, and a decrypted vault file must leave no cached copy. */}
          <Image
            accessibilityLabel={label}
            accessible
            cachePolicy="none"
            contentFit="contain"
            onError={onError}
            source={source}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
})
