import { Image } from 'expo-image'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { sumSizes } from './asset-content'
import { PhotoGrid } from './PhotoGrid'
import type { BackedUpAsset } from './space-plan'

export interface FreeUpViewProps {
  assets: BackedUpAsset[]
  partialCount: number
  cloudOnlyCount: number
  listState: ListState
  isApplePhotos: boolean
  getThumbnailUri: (assetId: string) => string
  onFreeUp: () => void
  onBack: () => void
}

/** Explains the backed-up items that are not offered for removal. */
function useRemainingItemNotes({ partialCount, cloudOnlyCount }: FreeUpViewProps): string[] {
  const { t } = useTranslation('backup')
  const sentences = [
    partialCount > 0 && t('freeUp.partialCount', { count: partialCount }),
    cloudOnlyCount > 0 && t('freeUp.cloudOnlyCount', { count: cloudOnlyCount }),
  ]
  return sentences.filter((sentence) => sentence !== false)
}

function Summary(props: FreeUpViewProps): ReactElement {
  const { assets, isApplePhotos } = props
  const { t } = useTranslation('backup')
  const { formatSize } = useFormatters()
  const styles = useStyles()
  const remainingItemNotes = useRemainingItemNotes(props)
  const notes = [
    t('freeUp.check'),
    ...(isApplePhotos ? [t('freeUp.livePhotos')] : []),
    ...remainingItemNotes,
  ]
  return (
    <View style={styles.summary}>
      <Text variant="largeTitle">{formatSize(sumSizes(assets))}</Text>
      <Text>{t('freeUp.summary', { count: assets.length })}</Text>
      {isApplePhotos && <Banner message={t('freeUp.iCloud')} />}
      {notes.map((note) => (
        <Text color="textTertiary" key={note} variant="caption">
          {note}
        </Text>
      ))}
    </View>
  )
}

/** Shows every item that "Free up space" would remove. */
export function FreeUpView(props: FreeUpViewProps): ReactElement {
  const { assets, listState } = props
  const { t } = useTranslation(['backup', 'common'])
  const { formatSize } = useFormatters()
  const styles = useStyles()
  const remainingItemNotes = useRemainingItemNotes(props)
  const label = t('freeUp.action', { size: formatSize(sumSizes(assets)) })
  return (
    <Screen
      footer={
        assets.length > 0 && <Button label={label} onPress={props.onFreeUp} variant="danger" />
      }
      onBack={props.onBack}
      title={t('freeUp.title')}
    >
      <PhotoGrid
        empty={
          <EmptyState
            action={{ label: t('common:done'), onPress: props.onBack }}
            icon={Smartphone}
            message={remainingItemNotes.join('\n') || t('freeUp.emptyMessage')}
            title={t('freeUp.emptyTitle')}
          />
        }
        getTime={({ capturedAtMs }) => capturedAtMs}
        introduction={<Summary {...props} />}
        items={assets}
        renderTile={({ id, name }) => (
          <Image
            accessibilityLabel={name}
            accessible
            recyclingKey={id}
            source={{ uri: props.getThumbnailUri(id) }}
            style={styles.thumbnail}
          />
        )}
        state={listState}
      />
    </Screen>
  )
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  thumbnail: {
    aspectRatio: 1,
    backgroundColor: colors.fill,
    borderRadius: radius.lg,
    width: '100%',
  },
}))
