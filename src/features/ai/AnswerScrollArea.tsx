import { type ReactElement, useRef } from 'react'
import { ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native'

interface AnswerScrollAreaProps extends ScrollViewProps {
  /** The largest share of the window's height, from 0 to 1. */
  maxHeightRatio: number
}

/** Follows the end of a growing answer, and keeps the actions below it on the screen. */
export function AnswerScrollArea({
  maxHeightRatio,
  style,
  ...props
}: AnswerScrollAreaProps): ReactElement {
  const maxHeight = useWindowDimensions().height * maxHeightRatio
  const scrollRef = useRef<ScrollView>(null)
  return (
    <ScrollView
      {...props}
      nestedScrollEnabled
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      ref={scrollRef}
      style={[style, { maxHeight }]}
    />
  )
}
