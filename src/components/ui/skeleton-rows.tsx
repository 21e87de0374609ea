import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

const lineWidthPercentages = [38, 66, 88]

export interface SkeletonRowsProps {
  rowCount?: number
  lineCount?: 1 | 2 | 3
  leading?: 'avatar' | 'tile' | 'none'
}

export function SkeletonRows({
  rowCount = 12,
  lineCount = 2,
  leading = 'tile',
}: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible aria-busy aria-label={t('loading')} role="progressbar">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {leading !== 'none' && (
            <View style={[styles.leading, leading === 'avatar' && styles.round]} />
          )}
          <View style={styles.lines}>
            {lineWidthPercentages.slice(0, lineCount).map((width) => (
              <View
                key={width}
                style={[styles.line, { width: `${width - (rowIndex % 3) * 6}%` }]}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  leading: { backgroundColor: colors.fill, borderRadius: radius.md, height: 40, width: 40 },
  round: { borderRadius: radius.full },
  lines: { flex: 1, gap: 10, justifyContent: 'center', paddingVertical: spacing.xs },
  line: { backgroundColor: colors.fill, borderRadius: radius.full, height: 10 },
}))
