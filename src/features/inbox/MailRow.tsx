import Paperclip from 'lucide-react-native/icons/paperclip'
import Star from 'lucide-react-native/icons/star'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { MailSummary, TriageAction } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'
import { HighlightedText } from '@/components/ui/highlighted-text'
import { Icon } from '@/components/ui/icon'
import { SelectionMark } from '@/components/ui/selection-mark'
import { SwipeRow } from '@/components/ui/swipe-row'
import { Text } from '@/components/ui/text'
import {
  getCorrespondentLabel,
  getDisplayName,
  getSubject,
  isOutgoing,
} from '@/features/mail/mail-labels'
import { getDeleteAction, getReadAction } from '@/features/mail/triage-model'
import { useTriageControl } from '@/features/mail/use-triage-control'
import { trimToFirstMatch } from '@/lib/text-match'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

interface MailRowProps {
  mail: MailSummary
  /** The search text to highlight. */
  query: string | undefined
  /** Names the mail's folder or account, in a list that spans several. */
  tag: string | undefined
  isSelecting: boolean
  isSelected: boolean
  onPress: (mail: MailSummary) => void
  onLongPress: (mail: MailSummary) => void
  onTriage: (mails: MailSummary[], action: TriageAction) => void
}

// FlashList renders every mounted row whenever the Inbox renders.
export const MailRow = memo(function MailRow(props: MailRowProps): ReactElement {
  const { mail, tag, isSelecting, isSelected, onPress, onLongPress, onTriage } = props
  const { t } = useTranslation('mail')
  const { formatDateTime } = useFormatters()
  const getControl = useTriageControl((action) => onTriage([mail], action))
  const labelParts = [
    !mail.read && t('unread'),
    mail.starred && t('starred'),
    getCorrespondentLabel(t, mail),
    getSubject(t, mail),
    mail.hasAttachments && t('hasAttachments'),
    formatDateTime(mail.receivedAt),
    tag,
    mail.snippet,
  ]
  return (
    <SwipeRow
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      isSelected={isSelected}
      leadingAction={
        isSelecting || mail.draft
          ? undefined
          : { ...getControl(getReadAction([mail])), color: 'accentMail' }
      }
      onLongPress={() => onLongPress(mail)}
      onPress={() => onPress(mail)}
      testID="mail-row"
      trailingAction={
        isSelecting ? undefined : { ...getControl(getDeleteAction([mail])), color: 'danger' }
      }
    >
      <MailRowContent {...props} />
    </SwipeRow>
  )
})

function MailRowContent({ mail, query, tag, isSelecting, isSelected }: MailRowProps): ReactElement {
  const { t } = useTranslation('mail')
  const { formatListTime } = useFormatters()
  const styles = useStyles()
  const correspondent = isOutgoing(mail) ? mail.to[0] : { name: mail.fromName, address: mail.from }
  const lineProps = { numberOfLines: 1, query, style: styles.text }
  return (
    <View style={styles.row}>
      {!mail.read && <View style={styles.unreadDot} />}
      {isSelecting ? (
        <SelectionMark isSelected={isSelected} size={40} />
      ) : (
        <Avatar name={correspondent && getDisplayName(correspondent)} />
      )}
      <View style={styles.text}>
        <View style={styles.line}>
          <HighlightedText
            {...lineProps}
            text={getCorrespondentLabel(t, mail)}
            variant="label"
            weight={mail.read ? 'medium' : 'semibold'}
          />
          {mail.hasAttachments && <Icon color="textTertiary" icon={Paperclip} size={14} />}
          <Text color="textTertiary" maxFontSizeMultiplier={1.3} variant="mono">
            {formatListTime(mail.receivedAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <HighlightedText
            {...lineProps}
            color={mail.read ? 'textSecondary' : 'textPrimary'}
            text={getSubject(t, mail)}
            variant="secondary"
          />
          {!!tag && (
            <Text color="textSecondary" numberOfLines={1} style={styles.tag} variant="tab">
              {tag}
            </Text>
          )}
          {mail.starred && <Icon color="barNotes" icon={Star} isFilled size={14} />}
        </View>
        <View style={styles.snippetLine}>
          <HighlightedText
            {...lineProps}
            color="textTertiary"
            text={query ? trimToFirstMatch(mail.snippet, query) : mail.snippet}
            variant="secondary"
          />
        </View>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  unreadDot: {
    backgroundColor: colors.accentMail,
    borderRadius: radius.full,
    height: 7,
    left: 5,
    position: 'absolute',
    top: 28,
    width: 7,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  snippetLine: { flexDirection: 'row', minHeight: 20 },
  text: { flex: 1 },
  tag: {
    backgroundColor: colors.fill,
    borderRadius: 5,
    maxWidth: '40%',
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
}))
