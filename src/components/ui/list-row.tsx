import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, View } from 'react-native'

import { type ColorName, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { HighlightedText } from './highlighted-text'
import { Icon } from './icon'
import { Text } from './text'

export interface RowContentProps {
  title: string
  titleLineCount?: number
  /** A search query whose matches are highlighted in the title. */
  query?: string
  subtitle?: string
  subtitleLineCount?: number
  subtitleColor?: ColorName
  icon?: LucideIcon
  leading?: ReactNode
  value?: string
  hasChevron?: boolean
  isDestructive?: boolean
  isSelected?: boolean
}

export function RowContent({
  title,
  titleLineCount = 2,
  query,
  subtitle,
  subtitleLineCount,
  subtitleColor = 'textTertiary',
  icon,
  leading,
  value,
  hasChevron,
  isDestructive,
  isSelected,
}: RowContentProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.content}>
      {icon ? <Icon color={isDestructive ? 'danger' : 'textSecondary'} icon={icon} /> : leading}
      <View style={styles.texts}>
        <HighlightedText
          color={isDestructive ? 'danger' : 'textPrimary'}
          numberOfLines={titleLineCount}
          query={query}
          text={title}
          variant="label"
          weight={subtitle ? 'medium' : 'regular'}
        />
        {!!subtitle && (
          <Text color={subtitleColor} numberOfLines={subtitleLineCount} variant="caption">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text
          color="textTertiary"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={styles.value}
          variant="secondary"
        >
          {value}
        </Text>
      )}
      {isSelected && <Icon icon={Check} />}
      {hasChevron && <Icon color="disabled" icon={ChevronRight} size={18} />}
    </View>
  )
}

interface ListRowProps
  extends RowContentProps, Pick<PressableProps, 'accessibilityLabel' | 'disabled' | 'testID'> {
  /** Rendered beside the pressable area, so it may hold a control of its own. */
  trailing?: ReactNode
  onPress?: () => void
  onLongPress?: () => void
}

export function ListRow({
  trailing,
  onPress,
  onLongPress,
  accessibilityLabel,
  disabled,
  testID,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useStyles()
  const content = <RowContent {...contentProps} />
  return (
    <View style={[styles.row, disabled && styles.disabled]} testID={testID}>
      {onPress ? (
        <Pressable
          aria-label={accessibilityLabel}
          aria-selected={contentProps.isSelected}
          disabled={disabled}
          onLongPress={onLongPress}
          onPress={() => onPress()}
          role="button"
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  // A trailing control that does not fit beside this basis wraps below the text.
  main: { flexBasis: '58%', flexGrow: 1 },
  pressed: { backgroundColor: colors.inset },
  disabled: { opacity: 0.4 },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  trailing: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
}))
