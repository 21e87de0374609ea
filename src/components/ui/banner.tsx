import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  type ColorName,
  getTint,
  minTouchSize,
  radius,
  reducedMaxFontScale,
  spacing,
} from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { Action } from './action'
import { Button } from './button'
import { Icon } from './icon'
import { Text } from './text'

type BannerTone = 'warning' | 'error' | 'info' | 'success'

const tones: Record<BannerTone, { color: ColorName; icon: LucideIcon }> = {
  warning: { color: 'accentNotes', icon: TriangleAlert },
  error: { color: 'danger', icon: CircleAlert },
  info: { color: 'accentMail', icon: Info },
  success: { color: 'accentDrive', icon: CircleCheck },
}

interface BannerProps {
  message: string
  tone?: BannerTone
  icon?: LucideIcon
  action?: Action
}

export function Banner({ message, tone = 'warning', icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme()
  const { color, icon: toneIcon } = tones[tone]
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[color]) }]}>
      <View style={styles.content}>
        <Icon color={color} icon={icon ?? toneIcon} size={17} />
        <Text
          aria-live="polite"
          maxFontSizeMultiplier={reducedMaxFontScale}
          role={tone === 'error' ? 'alert' : undefined}
          style={styles.message}
          variant="secondary"
        >
          {message}
        </Text>
      </View>
      {/* The accent colours fall below 4.5:1 on their own tint, so the label stays neutral. */}
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          size="small"
          style={styles.action}
          variant="plain"
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radius.lg,
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
  },
  // An action that does not fit beside this basis wraps below the message.
  content: {
    alignItems: 'center',
    flexBasis: '56%',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: minTouchSize,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: 10 },
  action: { marginVertical: spacing.xs },
})
