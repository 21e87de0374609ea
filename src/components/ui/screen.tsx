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
  /** Scrolls the children in a column of readable width. Leave it unset around a list. */
  isScrollable?: boolean
  children: ReactNode
}

export function Screen({
  toolbar,
  footer,
  floatingButton,
  isScrollable = false,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const safeAreaStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  }
  // In a wide window, a back button and a toolbar stay at the edge.
  const isHeaderInColumn = isScrollable && !toolbar && !headerProps.onBack
  const floatingSlot = !!floatingButton && <View style={styles.floating}>{floatingButton}</View>

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.screen, safeAreaStyle]}>
        <View style={isHeaderInColumn && styles.column}>
          <ScreenHeader {...headerProps} hasToolbar={!!toolbar} />
        </View>
        {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <View style={styles.body}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={FOCUSED_FIELD_OFFSET}
              contentContainerStyle={[
                styles.content,
                styles.column,
                styles.scrollContent,
                !!floatingButton && styles.floatingClearance,
              ]}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.body, styles.content]}>{children}</View>
          )}
          {floatingSlot}
        </View>
        {!!footer && (
          <KeyboardStickyView enabled={isScrollable} offset={{ opened: insets.bottom }}>
            <View style={[styles.footer, isScrollable && styles.column]}>{footer}</View>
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
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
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
