import Check from 'lucide-react-native/icons/check'
import Gift from 'lucide-react-native/icons/gift'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Perk } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { PagedList } from '@/components/ui/paged-list'
import { EmptyState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

export interface PerkListProps {
  items: Perk[]
  state: ListState
  /** The perk whose claim awaits the carrier. */
  pendingId: string | undefined
  onClaim: (perkId: string) => void
}

export function PerkList(props: PerkListProps): ReactElement {
  const { t } = useTranslation('bills')
  return (
    <PagedList
      empty={
        <EmptyState
          color="accentBills"
          icon={Gift}
          message={t('perks.emptyMessage')}
          title={t('perks.emptyTitle')}
        />
      }
      getKey={(perk) => perk.id}
      items={props.items}
      renderItem={(perk) => <PerkRow {...props} perk={perk} />}
      skeleton={{ lineCount: 3 }}
      state={props.state}
    />
  )
}

function PerkRow({ perk, pendingId, onClaim }: PerkListProps & { perk: Perk }): ReactElement {
  const { t } = useTranslation('bills')
  const { formatDate } = useFormatters()
  return (
    <View style={styles.row}>
      <IconTile color="accentBills" icon={Gift} />
      <View style={styles.texts}>
        <Text variant="label">{perk.title}</Text>
        {!!perk.description && (
          <Text color="textSecondary" variant="secondary">
            {perk.description}
          </Text>
        )}
        <View style={styles.footer}>
          <Text color="textTertiary" variant="caption">
            {t('perks.expiry', { date: formatDate(perk.expiresAt) })}
          </Text>
          {perk.claimed ? (
            <View style={styles.claimed}>
              <Icon color="accentDrive" icon={Check} size={16} />
              <Text aria-live="polite" color="accentDrive" variant="secondary" weight="medium">
                {t('perks.claimed')}
              </Text>
            </View>
          ) : (
            <Button
              accessibilityLabel={t('perks.claimLabel', { title: perk.title })}
              disabled={pendingId !== undefined && pendingId !== perk.id}
              isLoading={pendingId === perk.id}
              label={t('perks.claim')}
              onPress={() => onClaim(perk.id)}
              size="small"
            />
          )}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  texts: { flex: 1, gap: 2 },
  footer: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  claimed: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, minHeight: 34 },
})
