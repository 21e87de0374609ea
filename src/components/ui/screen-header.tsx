import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { IconButton } from './icon-button'
import { Text } from './text'

const MAX_HEADER_FONT_SCALE = 1.4

export interface ScreenHeaderProps {
  /** Rendered as a large title unless `onBack` is set. */
  title?: string
  subtitle?: ReactNode
  onBack?: () => void
  backIcon?: 'back' | 'close'
  actions?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'back',
  actions,
  hasToolbar,
}: ScreenHeaderProps & { hasToolbar: boolean }): ReactElement | null {
  const { t } = useTranslation()
  if (!title && !onBack && !actions) return null

  return (
    <View
      style={[
        styles.header,
        onBack ? styles.compact : styles.large,
        hasToolbar && styles.aboveToolbar,
      ]}
    >
      {onBack && (
        <IconButton
          icon={backIcon === 'back' ? ChevronLeft : X}
          label={t(backIcon)}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        {!!title && (
          <Text
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={1}
            role="heading"
            variant={onBack ? 'headline' : 'largeTitle'}
          >
            {title}
          </Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text
            color="textTertiary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={1}
            variant="caption"
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  compact: { minHeight: 52, paddingLeft: spacing.xs },
  large: { minHeight: 60, paddingLeft: spacing.lg },
  // Both kinds get one height, so that entering a selection mode does not shift the list.
  aboveToolbar: { minHeight: 68, paddingBottom: spacing.sm },
  titles: { flex: 1 },
  actions: { alignItems: 'center', flexDirection: 'row' },
})
