import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { radius } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Icon } from './icon'

interface SelectionMarkProps {
  isSelected: boolean
  size?: number
}

export function SelectionMark({ isSelected, size = 24 }: SelectionMarkProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.mark, isSelected && styles.selected, { height: size, width: size }]}>
      {isSelected && <Icon color="onPrimary" icon={Check} size={size * 0.6} strokeWidth={2.5} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    alignItems: 'center',
    borderColor: colors.disabled,
    borderRadius: radius.full,
    borderWidth: 1.5,
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
}))
