import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ColorName, getTint, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Icon } from './icon'
import { Text } from './text'

interface PanelProps {
  color: ColorName
  icon: LucideIcon
  title: string
  /** A control at the end of the title row. */
  action?: ReactNode
  children: ReactNode
}

export function Panel({ color, icon, title, action, children }: PanelProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.panel, { backgroundColor: getTint(colors[color]) }]}>
      <View style={styles.header}>
        <Icon color={color} icon={icon} size={15} />
        <Text color={color} role="heading" style={styles.title} variant="caption" weight="medium">
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.lg, gap: spacing.sm, padding: spacing.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  title: { flex: 1 },
  action: { flexDirection: 'row', marginRight: -spacing.sm, marginVertical: -spacing.md },
})
