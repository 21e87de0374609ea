import type { LucideIcon } from 'lucide-react-native'
import { Children, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { type ColorName, getTint, radius, reducedMaxFontScale, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Icon } from './icon'
import { PressableScale } from './pressable-scale'
import { Text } from './text'

const HIT_SLOP = 6
const MAX_COUNT = 999
/** How much of the next chip stays visible after the selected one. */
const NEXT_CHIP_WIDTH = 48

interface ChipProps {
  label: string
  count?: number
  icon?: LucideIcon
  /** Set it, to either value, for a filter: an unselected filter has no background. */
  isSelected?: boolean
  isInvalid?: boolean
  accessibilityLabel?: string
  onPress?: () => void
}

function getContentColor({ isSelected, isInvalid }: ChipProps): ColorName {
  if (isInvalid) return 'danger'
  if (isSelected === undefined) return 'textPrimary'
  return isSelected ? 'onPrimary' : 'textSecondary'
}

export function Chip(props: ChipProps): ReactElement {
  const { label, count = 0, icon, isSelected, isInvalid, accessibilityLabel, onPress } = props
  const styles = useStyles()
  const color = getContentColor(props)
  return (
    <View
      style={[
        styles.chip,
        isSelected === undefined && styles.filled,
        isSelected && styles.selected,
        isInvalid && styles.invalid,
      ]}
    >
      <PressableScale
        aria-label={accessibilityLabel}
        aria-selected={isSelected}
        disabled={!onPress}
        hitSlop={HIT_SLOP}
        onPress={() => onPress?.()}
        role={onPress ? 'button' : undefined}
        style={styles.content}
      >
        {icon && <Icon color={color} icon={icon} size={15} />}
        <Text
          color={color}
          maxFontSizeMultiplier={reducedMaxFontScale}
          numberOfLines={1}
          style={styles.label}
          variant="secondary"
          weight="medium"
        >
          {label}
        </Text>
        {count > 0 && (
          <Text color={color} maxFontSizeMultiplier={reducedMaxFontScale} variant="mono">
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        )}
      </PressableScale>
    </View>
  )
}

interface ChipRowProps {
  /** The index of the chip to keep in view. */
  selectedIndex?: number
  children: ReactNode
}

/** Scrolls its chips horizontally, to the edges of a container with 16 points of padding. */
export function ChipRow({ selectedIndex = 0, children }: ChipRowProps): ReactElement {
  const styles = useStyles()
  const scrollView = useRef<ScrollView>(null)
  const [rowWidth, setRowWidth] = useState(Infinity)
  const [rightEdges, setRightEdges] = useState<Record<number, number>>({})
  const offset = Math.max(0, (rightEdges[selectedIndex] ?? 0) + NEXT_CHIP_WIDTH - rowWidth)
  useEffect(() => scrollView.current?.scrollTo({ x: offset }), [offset])

  return (
    <ScrollView
      contentContainerStyle={styles.rowContent}
      horizontal
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      ref={scrollView}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {Children.map(children, (chip, index) => (
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setRightEdges((edges) => ({ ...edges, [index]: layout.x + layout.width }))
          }
        >
          {chip}
        </View>
      ))}
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  chip: { alignItems: 'center', borderRadius: radius.full, flexDirection: 'row', maxWidth: '100%' },
  filled: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.textPrimary },
  invalid: { backgroundColor: getTint(colors.danger) },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -HIT_SLOP },
  rowContent: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: HIT_SLOP },
}))
