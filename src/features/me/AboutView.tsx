import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BrandMark } from '@/components/ui/brand-mark'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

interface AboutViewProps {
  version?: string
  onOpenFeedback: () => void
  onOpenPrivacy: () => void
  onBack: () => void
}

export function AboutView({
  version,
  onOpenFeedback,
  onOpenPrivacy,
  onBack,
}: AboutViewProps): ReactElement {
  const { t } = useTranslation(['me', 'help', 'support'])
  return (
    <Screen isScrollable onBack={onBack} title={t('about.title')}>
      <Card isPadded style={styles.brand}>
        <BrandMark size={72} />
        <View style={styles.texts}>
          <Text align="center" variant="title">
            {t('about.name')}
          </Text>
          <Text align="center" color="textSecondary" variant="secondary">
            {t('about.tagline')}
          </Text>
        </View>
        {!!version && (
          <Text color="textTertiary" variant="mono">
            {t('about.version', { version })}
          </Text>
        )}
      </Card>
      <RowGroup separatorInset={48}>
        <ListRow
          hasChevron
          icon={MessageSquareText}
          onPress={onOpenFeedback}
          title={t('support:feedback.title')}
        />
        <ListRow
          hasChevron
          icon={ShieldCheck}
          onPress={onOpenPrivacy}
          title={t('help:articles.privacy.title')}
        />
      </RowGroup>
    </Screen>
  )
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.xxl },
  texts: { gap: spacing.xs },
})
