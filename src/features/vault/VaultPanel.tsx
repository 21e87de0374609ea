import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { spacing } from '@/theme/tokens'

export interface VaultPanelProps {
  segmentedControl: ReactNode
  banner?: ReactNode
}

/** The Drive tab with one card, whose centred column scrolls when it does not fit. */
export function VaultPanel({
  segmentedControl,
  banner,
  children,
}: VaultPanelProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('drive')
  return (
    <Screen title={t('title')} toolbar={segmentedControl}>
      {banner}
      <Card isFilling>
        <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.lg,
  },
})
