import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { getDisplayName } from '@/features/mail/mail-labels'
import { useFormatters } from '@/lib/use-formatters'
import { type ColorName, radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { groupFailures, needsAttention, type OutboxItem, type OutboxStatus } from './outbox-model'

const appearances: Record<OutboxStatus, { icon: LucideIcon; color: ColorName }> = {
  offline: { icon: CloudOff, color: 'accentNotes' },
  uploading: { icon: CloudUpload, color: 'accentMail' },
  sending: { icon: SendHorizontal, color: 'accentMail' },
  retrying: { icon: Clock, color: 'accentNotes' },
  failed: { icon: CircleAlert, color: 'danger' },
  partlyFailed: { icon: CircleAlert, color: 'danger' },
  uncertain: { icon: CircleQuestionMark, color: 'accentNotes' },
}

export interface OutboxActions {
  onRetry: (item: OutboxItem) => void
  onEdit: (item: OutboxItem) => void
  onDiscard: (item: OutboxItem) => void
}

interface OutboxRowProps {
  item: OutboxItem
  actions: OutboxActions
}

export function OutboxRow({ item, actions }: OutboxRowProps): ReactElement {
  const { t } = useTranslation(['outbox', 'mail'])
  const { formatListTime } = useFormatters()
  const styles = useStyles()
  const { icon, color } = appearances[item.status]
  const names = item.recipients.map(getDisplayName).join(', ')
  return (
    <View style={styles.row}>
      <IconTile color={color} icon={icon} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text numberOfLines={1} style={styles.subject} variant="label">
            {item.subject || t('mail:noSubject')}
          </Text>
          <Text color="textTertiary" variant="mono">
            {formatListTime(item.createdAt)}
          </Text>
        </View>
        <Text color="textTertiary" numberOfLines={1} variant="secondary">
          {t('recipients', { names })}
        </Text>
        <Text color={color} variant="secondary" weight="medium">
          {t(`statuses.${item.status}`)}
        </Text>
        <Reasons item={item} />
        <Buttons actions={actions} item={item} />
      </View>
    </View>
  )
}

function Reasons({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation('outbox')
  const styles = useStyles()
  return (
    <>
      {item.refusalCode && (
        <View style={styles.reason}>
          <Text variant="secondary">{t(`refusals.${item.refusalCode}`)}</Text>
        </View>
      )}
      {groupFailures(item.failures).map(({ address, reason, serverReply }) => (
        <View key={address} style={styles.reason}>
          <Text color="textSecondary" numberOfLines={6} selectable variant="mono">
            {address}
          </Text>
          <Text variant="secondary">{t(`reasons.${reason}`)}</Text>
          {!!serverReply && (
            <Text color="textTertiary" selectable variant="caption">
              {serverReply}
            </Text>
          )}
        </View>
      ))}
    </>
  )
}

function Buttons({ item, actions }: OutboxRowProps): ReactElement | null {
  const { t } = useTranslation(['outbox', 'common'])
  const styles = useStyles()
  if (item.status === 'sending' && !item.canEdit) return null
  const canRetry = needsAttention(item.status) || item.status === 'retrying'
  const retryLabel = item.status === 'uncertain' ? t('sendAgain') : t('common:retry')
  return (
    <View style={styles.buttons}>
      {canRetry && (
        <Button
          label={retryLabel}
          onPress={() => actions.onRetry(item)}
          size="small"
          variant="secondary"
        />
      )}
      {item.canEdit && (
        <Button
          label={t('common:edit')}
          onPress={() => actions.onEdit(item)}
          size="small"
          variant="secondary"
        />
      )}
      <Button
        color="danger"
        label={t('discard')}
        onPress={() => actions.onDiscard(item)}
        size="small"
        variant="secondary"
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  content: { flex: 1, gap: 2 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  subject: { flex: 1 },
  reason: {
    backgroundColor: colors.inset,
    borderRadius: radius.md,
    gap: 2,
    marginTop: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
}))
