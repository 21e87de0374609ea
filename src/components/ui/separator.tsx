import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { createThemedStyles } from '@/theme/use-theme'

export function Separator({ inset = 0 }: { inset?: number }): ReactElement {
  const styles = useStyles()
  return <View style={[styles.separator, { marginLeft: inset }]} />
}

const useStyles = createThemedStyles((colors) => ({
  separator: { backgroundColor: colors.separator, height: StyleSheet.hairlineWidth },
}))
