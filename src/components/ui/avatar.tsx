import type { LucideIcon } from 'lucide-react-native'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { radius } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Icon } from './icon'
import { Text } from './text'

interface AvatarProps {
  /** Its first letter is shown; a name without letters, such as a number, shows a silhouette. */
  name?: string
  /** Up to two characters, shown instead of the first letter of `name`. */
  monogram?: string
  icon?: LucideIcon
  size?: number
  isEmphasized?: boolean
}

export function Avatar({
  name = '',
  monogram,
  icon,
  size = 40,
  isEmphasized,
}: AvatarProps): ReactElement {
  const styles = useStyles()
  const initial = monogram ?? /^[^@]*?(\p{L})/u.exec(name)?.[1]?.toUpperCase()
  const color = isEmphasized ? 'onPrimary' : 'textSecondary'
  return (
    <View
      aria-hidden
      style={[styles.avatar, isEmphasized && styles.emphasized, { height: size, width: size }]}
    >
      {initial && !icon ? (
        <Text
          allowFontScaling={false}
          color={color}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
          weight="medium"
        >
          {initial}
        </Text>
      ) : (
        <Icon color={color} icon={icon ?? User} size={size * 0.48} />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.full,
    justifyContent: 'center',
  },
  emphasized: { backgroundColor: colors.textPrimary },
}))
