import CircleCheck from 'lucide-react-native/icons/circle-check'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import type { FreeUpResult } from './free-up-space'
import { JobProgress } from './JobProgress'

export interface FreeUpProgressViewProps {
  checkedCount: number
  totalCount: number
  /** Set once the work has ended. */
  result?: FreeUpResult
  isApplePhotos: boolean
  onCancel: () => void
  onBack: () => void
}

function Progress({ checkedCount, totalCount }: FreeUpProgressViewProps): ReactElement {
  const { t } = useTranslation('backup')
  return (
    <Card style={styles.card}>
      <IconTile color="accentDrive" icon={ShieldCheck} size={64} />
      <View style={styles.texts}>
        <Text align="center" role="heading" variant="title">
          {t('freeUp.checking')}
        </Text>
        <Text align="center" color="textSecondary" variant="secondary">
          {t('freeUp.checkingMessage')}
        </Text>
      </View>
      <View style={styles.progress}>
        <JobProgress
          doneCount={checkedCount}
          label={t('freeUp.checking')}
          totalCount={totalCount}
        />
      </View>
    </Card>
  )
}

function Outcome({
  result,
  isApplePhotos,
}: {
  result: FreeUpResult
  isApplePhotos: boolean
}): ReactElement {
  const { removedCount, freedBytes, keptCount, interruption } = result
  const { t } = useTranslation('backup')
  const { formatSize } = useFormatters()
  const hasRemoved = removedCount > 0
  return (
    <>
      <Card style={styles.card}>
        <IconTile
          color={hasRemoved ? 'accentDrive' : 'textSecondary'}
          icon={hasRemoved ? CircleCheck : ShieldCheck}
          size={64}
        />
        <View style={styles.texts}>
          <Text align="center" role="heading" variant={hasRemoved ? 'largeTitle' : 'title'}>
            {hasRemoved
              ? t('freeUp.removedTitle', { size: formatSize(freedBytes) })
              : t('freeUp.nothingRemovedTitle')}
          </Text>
          {hasRemoved && (
            <Text align="center" color="textSecondary" variant="secondary">
              {t('freeUp.removedCount', { count: removedCount })}
            </Text>
          )}
        </View>
      </Card>
      {interruption && <Banner message={t(`freeUp.interruptions.${interruption}`)} />}
      {keptCount > 0 && <Banner message={t('freeUp.keptCount', { count: keptCount })} />}
      {hasRemoved && isApplePhotos && <Banner message={t('freeUp.recentlyDeleted')} tone="info" />}
    </>
  )
}

export function FreeUpProgressView(props: FreeUpProgressViewProps): ReactElement {
  const { result, onBack } = props
  const { t } = useTranslation(['backup', 'common'])
  const footer = result ? (
    <Button label={t('common:done')} onPress={onBack} />
  ) : (
    <Button label={t('common:cancel')} onPress={props.onCancel} variant="secondary" />
  )
  return (
    <Screen footer={footer} isScrollable onBack={onBack} title={t('freeUp.title')}>
      {result ? (
        <Outcome isApplePhotos={props.isApplePhotos} result={result} />
      ) : (
        <Progress {...props} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    minHeight: 260,
    padding: spacing.xxl,
  },
  texts: { gap: spacing.xs },
  progress: { maxWidth: 360, width: '100%' },
})
