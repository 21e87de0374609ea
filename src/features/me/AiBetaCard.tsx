import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { AiBetaStatus } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

interface AiBetaCardProps {
  status: AiBetaStatus
  isJoining: boolean
  onJoin: () => void
}

export function AiBetaCard({ status, isJoining, onJoin }: AiBetaCardProps): ReactElement {
  const { t } = useTranslation('me')
  const trailing =
    status === 'none' ? (
      <Button
        accessibilityLabel={t('beta.joinLabel')}
        isLoading={isJoining}
        label={t('beta.join')}
        onPress={onJoin}
        size="small"
        variant="secondary"
      />
    ) : (
      <Text
        aria-live="polite"
        color={status === 'active' ? 'accentAi' : 'textTertiary'}
        variant="secondary"
        weight="medium"
      >
        {t(`beta.badges.${status}`)}
      </Text>
    )
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile color="accentAi" icon={Sparkles} />}
        subtitle={t(`beta.${status}`)}
        title={t('beta.title')}
        trailing={trailing}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.xs },
})
