import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

/** An error inside a tinted panel, where a banner's own tint would clash. */
export function ErrorNote({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon color="danger" icon={CircleAlert} size={15} />
      <Text aria-live="polite" role="alert" style={styles.message} variant="secondary">
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingVertical: spacing.xs },
  message: { flex: 1 },
})
