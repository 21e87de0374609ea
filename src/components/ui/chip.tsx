import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { type ColorName, getTint, radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Icon } from './icon'
import { PressableScale } from './pressable-scale'
import { Text } from './text'

const HIT_SLOP = 6
const MAX_COUNT = 999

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
          numberOfLines={1}
          style={styles.label}
          variant="secondary"
          weight="medium"
        >
          {label}
        </Text>
        {count > 0 && (
          <Text color={color} variant="mono">
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        )}
      </PressableScale>
    </View>
  )
}

/** Scrolls its chips horizontally, to the edges of a container with 16 points of padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <ScrollView
      contentContainerStyle={styles.rowContent}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {children}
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
