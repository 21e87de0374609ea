import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'

import type { Segment } from '@/api/generated'

import { getSpeaker, type SpokenText } from './note-model'
import { type SegmentActions, SegmentRow } from './SegmentRow'

/** Follows new text only while the reader is near the end. */
const livePosition = { autoscrollToBottomThreshold: 0.2 }

interface TranscriptListProps extends SpokenText, SegmentActions {
  /** Set while recording, even if empty. The list then follows new text. */
  pendingText?: string
  placeholder: string
  /** The segment that is being played. The list keeps it in view. */
  playingIndex?: number
}

export function TranscriptList({
  speakers,
  segments,
  pendingText,
  playingIndex = -1,
  ...rowProps
}: TranscriptListProps): ReactElement {
  const listRef = useRef<FlashListRef<Segment>>(null)
  const isLive = pendingText !== undefined
  useEffect(() => {
    if (playingIndex < 0) return
    void listRef.current?.scrollToIndex({ index: playingIndex, viewPosition: 0.3, animated: true })
  }, [playingIndex])

  // The row that shows the pending text must be a new item, or the list does not follow its growth.
  const items = segments.map((segment, index) =>
    pendingText && index === segments.length - 1 ? { ...segment } : segment,
  )
  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={items}
      keyboardDismissMode="on-drag"
      keyExtractor={({ startMs }) => String(startMs)}
      maintainVisibleContentPosition={isLive ? livePosition : undefined}
      onLoad={() => isLive && listRef.current?.scrollToEnd({ animated: false })}
      ref={listRef}
      renderItem={({ item, index }) => (
        <SegmentRow
          {...rowProps}
          isPlaying={index === playingIndex}
          pendingText={index === segments.length - 1 ? (pendingText ?? '') : ''}
          segment={item}
          speaker={getSpeaker(speakers, item.speaker)}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: 4 },
})
