import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

interface AccountLabelProps {
  /** Undefined for "All inboxes". */
  address: string | undefined
  onPress: () => void
}

/** The line under the Inbox title, which opens the list of accounts. */
export function AccountLabel({ address, onPress }: AccountLabelProps): ReactElement {
  const { t } = useTranslation(['accounts', 'inbox'])
  const label = address ?? t('inbox:allInboxes')
  return (
    <PressableScale aria-label={t('switchFrom', { label })} onPress={onPress} style={styles.button}>
      <Text
        color="textTertiary"
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
        style={styles.text}
        variant="mono"
      >
        {label}
      </Text>
      <Icon color="textTertiary" icon={ChevronsUpDown} size={13} />
    </PressableScale>
  )
}

/** The touch area extends over the title, since a hit slop cannot leave the header. */
const TOUCH_OVERLAP = 28

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: -TOUCH_OVERLAP,
    maxWidth: '100%',
    paddingTop: TOUCH_OVERLAP,
  },
  text: { flexShrink: 1 },
})
