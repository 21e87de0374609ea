import Copy from 'lucide-react-native/icons/copy'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { User } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { formatPhoneNumber } from '@/lib/phone-number'
import { spacing } from '@/theme/tokens'

interface ProfileCardProps {
  user: User
  /** The sender name of the home account. Without one, the card shows the phone number. */
  displayName?: string
  onCopyAddress: (address: string) => void
  children: ReactNode
}

export function ProfileCard({
  user,
  displayName,
  onCopyAddress,
  children,
}: ProfileCardProps): ReactElement {
  const { t } = useTranslation('me')
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.identity}>
        <Avatar isEmphasized name={displayName} size={48} />
        <View style={styles.texts}>
          <Text numberOfLines={2} variant="headline">
            {displayName || formatPhoneNumber(user.phone)}
          </Text>
          <Text color="textTertiary" maxFontSizeMultiplier={1.3} variant="mono">
            {/* The zero-width space lets a narrow screen wrap before the domain. */}
            {user.homeAddress.replace('@', '\u200b@')}
          </Text>
        </View>
        <IconButton
          color="textSecondary"
          icon={Copy}
          label={t('copyAddress')}
          onPress={() => onCopyAddress(user.homeAddress)}
          size={18}
        />
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.md },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
})
