import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ColorName, getTint } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Icon } from './icon'

interface IconTileProps {
  icon: LucideIcon
  color?: ColorName
  size?: number
}

export function IconTile({
  icon,
  color = 'textSecondary',
  size = 40,
}: IconTileProps): ReactElement {
  const { colors } = useTheme()
  const tileStyle = {
    backgroundColor: getTint(colors[color]),
    borderRadius: size / 4,
    height: size,
    width: size,
  }
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon color={color} icon={icon} size={size / 2} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
