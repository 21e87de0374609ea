import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

const MAX_SHOWN_MINUTES = 90

interface JobProgressProps {
  label: string
  doneCount: number
  totalCount: number
  secondsLeft?: number
  isPaused?: boolean
}

export function JobProgress(props: JobProgressProps): ReactElement {
  const { label, doneCount, totalCount, secondsLeft = 0, isPaused } = props
  const { t } = useTranslation('backup')
  const { formatCount } = useFormatters()
  const minutesLeft = Math.ceil(secondsLeft / 60)
  return (
    <View style={styles.progress}>
      <ProgressBar
        color={isPaused ? 'disabled' : 'barDrive'}
        label={label}
        value={doneCount / totalCount}
      />
      <View style={styles.figures}>
        <Text color="textTertiary" variant="mono">
          {t('status.progressCount', {
            done: formatCount(doneCount),
            total: formatCount(totalCount),
          })}
        </Text>
        {minutesLeft > 0 && !isPaused && (
          <Text color="textTertiary" variant="mono">
            {minutesLeft > MAX_SHOWN_MINUTES
              ? t('status.hoursLeft', { count: Math.round(minutesLeft / 60) })
              : t('status.minutesLeft', { count: minutesLeft })}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  figures: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
})
