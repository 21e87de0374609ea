import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { palettes, radius } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Icon } from './icon'

interface SelectionMarkProps {
  isSelected: boolean
  /** Uses colours that show on any picture, in both themes. */
  isOverImage?: boolean
  size?: number
}

export function SelectionMark({
  isSelected,
  isOverImage,
  size = 24,
}: SelectionMarkProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      style={[
        styles.mark,
        isOverImage && styles.overImage,
        isSelected && styles.selected,
        { height: size, width: size },
      ]}
    >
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
  overImage: { backgroundColor: palettes.light.scrim, borderColor: palettes.light.surface },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
}))
