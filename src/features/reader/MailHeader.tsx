import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Star from 'lucide-react-native/icons/star'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Mail, MailSummary } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { getDisplayName, getSenderName, getSubject } from '@/features/mail/mail-labels'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { formatAddress, isOwnAddress } from './reader-model'

/** A list row's fields, plus the other address fields once the whole mail is loaded. */
type HeaderFields = MailSummary & Partial<Pick<Mail, 'cc' | 'bcc' | 'replyTo'>>

interface MailHeaderProps {
  mail: HeaderFields
  ownAddress: string | undefined
  onToggleStar: () => void
}

export function MailHeader({ mail, ownAddress, onToggleStar }: MailHeaderProps): ReactElement {
  const { t } = useTranslation('mail')
  const styles = useStyles()
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <>
      <View style={styles.subjectRow}>
        <Text role="heading" selectable style={styles.flexible} variant="title">
          {getSubject(t, mail)}
        </Text>
        <View style={styles.star}>
          <IconButton
            color={mail.starred ? 'barNotes' : 'textTertiary'}
            icon={Star}
            isIconFilled={mail.starred}
            label={t(mail.starred ? 'actions.unstar' : 'actions.star')}
            onPress={onToggleStar}
            size={20}
          />
        </View>
      </View>
      <Pressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        role="button"
        style={({ pressed }) => pressed && styles.pressed}
      >
        <SenderRow isExpanded={isExpanded} mail={mail} ownAddress={ownAddress} />
      </Pressable>
      {isExpanded && <AddressDetails mail={mail} />}
    </>
  )
}

function SenderRow({
  mail,
  ownAddress,
  isExpanded,
}: Omit<MailHeaderProps, 'onToggleStar'> & { isExpanded: boolean }): ReactElement {
  const { t } = useTranslation('reader')
  const { t: translateMail } = useTranslation('mail')
  const { formatListTime } = useFormatters()
  const styles = useStyles()
  const senderName = getSenderName(translateMail, mail)
  const names = [...mail.to, ...(mail.cc ?? [])]
    .map((recipient) =>
      isOwnAddress(recipient.address, ownAddress) ? t('me') : getDisplayName(recipient),
    )
    .join(translateMail('nameSeparator'))
  return (
    <View style={styles.senderRow}>
      <Avatar name={senderName} />
      <View style={styles.flexible}>
        <Text numberOfLines={1} variant="label" weight="semibold">
          {senderName}
        </Text>
        <View style={styles.recipients}>
          <Text color="textTertiary" numberOfLines={1} style={styles.shrinking} variant="caption">
            {names ? t('toRecipients', { names }) : t('undisclosedRecipients')}
          </Text>
          <Icon color="textTertiary" icon={isExpanded ? ChevronUp : ChevronDown} size={14} />
        </View>
      </View>
      <Text color="textTertiary" maxFontSizeMultiplier={1.3} variant="mono">
        {formatListTime(mail.receivedAt)}
      </Text>
    </View>
  )
}

function AddressDetails({ mail }: { mail: HeaderFields }): ReactElement {
  const { t } = useTranslation('reader')
  const { formatDateTime } = useFormatters()
  const styles = useStyles()
  const addressFields = (['replyTo', 'to', 'cc', 'bcc'] as const).map(
    (field) => [field, (mail[field] ?? []).map(formatAddress).join('\n')] as const,
  )
  const fields = [
    ['from', formatAddress({ name: mail.fromName, address: mail.from })] as const,
    ...addressFields,
    ['date', formatDateTime(mail.receivedAt)] as const,
  ]
  return (
    <View style={styles.details}>
      {fields
        .filter(([, value]) => value !== '')
        .map(([field, value]) => (
          <View key={field} style={styles.detail}>
            <Text color="textTertiary" style={styles.detailLabel} variant="caption">
              {t(`fields.${field}`)}
            </Text>
            <Text selectable style={styles.flexible} variant="caption">
              {value}
            </Text>
          </View>
        ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  flexible: { flex: 1 },
  shrinking: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
  subjectRow: { flexDirection: 'row' },
  star: { marginRight: -spacing.md, marginVertical: -spacing.sm },
  senderRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 44 },
  recipients: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  details: { backgroundColor: colors.inset, borderRadius: radius.lg, gap: 6, padding: spacing.md },
  detail: { flexDirection: 'row', gap: spacing.sm },
  detailLabel: { minWidth: 56 },
}))
