import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { StorageUsage } from '@/api/generated'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const ALMOST_FULL_FRACTION = 0.9

const kinds = [
  { kind: 'drive', color: 'barDrive' },
  { kind: 'mail', color: 'barMail' },
  { kind: 'notes', color: 'barNotes' },
  { kind: 'vault', color: 'textSecondary' },
] as const

/** Without `usage` it draws the empty bar, so that the card keeps its height while loading. */
export function StorageUsageView({ usage }: { usage?: StorageUsage }): ReactElement {
  const { t } = useTranslation('drive')
  const { formatSize } = useFormatters()
  const { colors } = useTheme()
  const usedFraction = usage ? usage.usedBytes / usage.quotaBytes : 0
  // Inbound mail may exceed the quota.
  const barBytes = usage ? Math.max(usage.quotaBytes, usage.usedBytes) : 1
  const parts = kinds.map((part) => ({ ...part, sizeBytes: usage?.[`${part.kind}Bytes`] ?? 0 }))
  return (
    <View style={styles.usage}>
      <View style={styles.heading}>
        <Text variant="secondary" weight="medium">
          {t('usage.title')}
        </Text>
        {usage && (
          <Text color="textTertiary" variant="mono">
            {t('usage.amount', {
              used: formatSize(usage.usedBytes),
              quota: formatSize(usage.quotaBytes),
            })}
          </Text>
        )}
      </View>
      <ProgressBar
        label={t('usage.title')}
        segments={parts.map(({ color, sizeBytes }) => ({ color, value: sizeBytes / barBytes }))}
      />
      <View style={styles.legend}>
        {parts.map(({ kind, color, sizeBytes }) => (
          <View key={kind} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text color="textSecondary" variant="caption">
              {t(`usage.kinds.${kind}`)}
            </Text>
            {usage && (
              <Text color="textTertiary" variant="mono">
                {formatSize(sizeBytes)}
              </Text>
            )}
          </View>
        ))}
      </View>
      {usedFraction >= ALMOST_FULL_FRACTION && (
        <Text color={usedFraction >= 1 ? 'danger' : 'accentNotes'} variant="caption">
          {t(usedFraction >= 1 ? 'usage.full' : 'usage.almostFull')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  usage: { gap: spacing.sm },
  heading: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  legendItem: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    minWidth: '50%',
    paddingRight: spacing.md,
  },
  dot: { borderRadius: radius.full, height: 8, width: 8 },
})
