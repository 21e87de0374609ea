import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Sheet } from '@/components/ui/sheet'
import { EmptyState } from '@/components/ui/states'
import { spacing } from '@/theme/tokens'

import { CaptureTile } from './CaptureTile'
import type { Size } from './screenshot-model'
import type { PageCapture } from './use-page-capture'

export interface ScreenshotViewProps extends PageCapture {
  tileSize: Size
  onShareLink: () => void
  onClose: () => void
}

export function ScreenshotView({
  progress,
  failure,
  onShareLink,
  onClose,
  ...tileProps
}: ScreenshotViewProps): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(failure ? 'screenshot.title' : 'screenshot.capturing')}
    >
      {failure ? (
        <EmptyState
          action={{ label: t('screenshot.useLink'), onPress: onShareLink }}
          icon={ImageOff}
          title={t(`screenshot.${failure}`)}
        />
      ) : (
        <View style={styles.content}>
          <CaptureTile {...tileProps} />
          <View style={styles.controls}>
            <ProgressBar color="barMail" label={t('screenshot.capturing')} value={progress} />
            <Button label={t('common:cancel')} onPress={onClose} variant="secondary" />
          </View>
        </View>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  controls: { gap: spacing.lg, paddingHorizontal: spacing.sm },
})
