import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { MailSummary } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Separator } from '@/components/ui/separator'
import { Text } from '@/components/ui/text'
import { getSenderName } from '@/features/mail/mail-labels'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

interface ConversationListProps {
  mails: MailSummary[]
  onOpen: (mailId: string) => void
}

export function ConversationList({ mails, onOpen }: ConversationListProps): ReactElement {
  const { t } = useTranslation('reader')
  const { t: translateMail } = useTranslation('mail')
  const { formatListTime } = useFormatters()
  return (
    <View style={styles.list}>
      <Separator />
      <Text color="textSecondary" role="heading" variant="caption">
        {t('conversationCount', { count: mails.length })}
      </Text>
      {mails.map((mail) => (
        <PressableScale key={mail.id} onPress={() => onOpen(mail.id)} style={styles.row}>
          <Avatar name={getSenderName(translateMail, mail)} size={32} />
          <View style={styles.texts}>
            <Text numberOfLines={1} variant="secondary" weight={mail.read ? 'medium' : 'semibold'}>
              {getSenderName(translateMail, mail)}
            </Text>
            <Text color="textTertiary" numberOfLines={1} variant="caption">
              {mail.snippet}
            </Text>
          </View>
          <Text color={mail.read ? 'textTertiary' : 'accentMail'} variant="mono">
            {formatListTime(mail.receivedAt)}
          </Text>
        </PressableScale>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 44 },
  texts: { flex: 1 },
})
