import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useServices } from '@/device/services'
import { palettes, radius, spacing } from '@/theme/tokens'

import type { Size } from './screenshot-model'
import type { PageCapture } from './use-page-capture'

interface CaptureTileProps extends Pick<
  PageCapture,
  'viewRef' | 'html' | 'onMessage' | 'stepIndex'
> {
  tileSize: Size
}

/** The part of the mail that is being captured, on a sheet of white paper. */
export function CaptureTile({
  viewRef,
  html,
  onMessage,
  stepIndex,
  tileSize,
}: CaptureTileProps): ReactElement {
  const { t } = useTranslation('sharing')
  const { HtmlView } = useServices()
  return (
    <View aria-hidden style={styles.paper}>
      <View collapsable={false} ref={viewRef} style={tileSize}>
        {/* The key keeps a message from the previous tile's page from counting for this one. */}
        <HtmlView
          height={tileSize.height}
          html={html}
          key={stepIndex}
          label={t('screenshot.title')}
          onMessage={onMessage}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    backgroundColor: palettes.light.surface,
    borderColor: palettes.light.separator,
    borderRadius: radius.lg,
    borderWidth: 1,
    padding: spacing.md,
    pointerEvents: 'none',
  },
})
