import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { FLOATING_BUTTON_CLEARANCE } from './floating-button'
import { ScreenHeader, type ScreenHeaderProps } from './screen-header'

/** The space kept between a focused field and the keyboard: its error text and a footer. */
const FOCUSED_FIELD_OFFSET = 104

interface ScreenProps extends ScreenHeaderProps {
  /** Controls fixed under the header, such as a search field or a segmented control. */
  toolbar?: ReactNode
  /** Controls fixed above the keyboard or the bottom safe area. */
  footer?: ReactNode
  floatingButton?: ReactNode
  /** Scrolls the children. Leave it unset around a list. */
  isScrollable?: boolean
  /** Centres the screen in a column in a wide window, as a scrollable screen does by default. */
  hasReadableWidth?: boolean
  children: ReactNode
}

export function Screen({
  toolbar,
  footer,
  floatingButton,
  isScrollable = false,
  hasReadableWidth,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const safeAreaStyle = {
    // A footer has its own padding.
    paddingBottom: footer ? insets.bottom : Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  }
  // A tab with a toolbar keeps the full width, so that the toolbar does not move between sections.
  const isTabWithToolbar = !!toolbar && !headerProps.onBack
  const columnStyle = (hasReadableWidth ?? (isScrollable && !isTabWithToolbar)) && styles.column
  const floatingSlot = !!floatingButton && <View style={styles.floating}>{floatingButton}</View>

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.screen, safeAreaStyle]}>
        <View style={columnStyle}>
          <ScreenHeader {...headerProps} hasToolbar={!!toolbar} />
          {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        </View>
        <View style={styles.body}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={FOCUSED_FIELD_OFFSET}
              contentContainerStyle={[
                styles.content,
                columnStyle,
                styles.scrollContent,
                !!floatingButton && styles.floatingClearance,
              ]}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.body, styles.content, columnStyle]}>{children}</View>
          )}
          {floatingSlot}
        </View>
        {!!footer && (
          <KeyboardStickyView enabled={isScrollable} offset={{ opened: insets.bottom }}>
            <View style={[styles.footer, columnStyle]}>{footer}</View>
          </KeyboardStickyView>
        )}
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.chrome, flex: 1 },
  toolbar: { gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  body: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  column: { alignSelf: 'center', maxWidth: 680, width: '100%' },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.sm },
  floatingClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floating: {
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    position: 'absolute',
    right: spacing.lg + spacing.xs,
  },
  footer: {
    backgroundColor: colors.chrome,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}))
