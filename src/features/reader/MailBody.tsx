import { randomUUID } from 'expo-crypto'
import ImageOff from 'lucide-react-native/icons/image-off'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import Minimize2 from 'lucide-react-native/icons/minimize-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Mail } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useServices } from '@/device/services'
import { maxFontScale, palettes, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { createMailDocument, parseMailDocumentMessage } from './mail-document'

/** Bounds the native view's memory. A longer mail scrolls inside the page. */
const MAX_HEIGHT = 20_000

interface MailBodyProps {
  mail: Mail
  onOpenLink: (url: string) => void
}

export function MailBody({ mail, onOpenLink }: MailBodyProps): ReactElement {
  const { t } = useTranslation('reader')
  const { HtmlView } = useServices()
  const { isDark } = useTheme()
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale)
  const [nonce] = useState(randomUUID)
  const [areRemoteImagesAllowed, setAreRemoteImagesAllowed] = useState(false)
  const [isActualSize, setIsActualSize] = useState(false)
  const [layout, setLayout] = useState({ height: 120, isWide: false })
  const html = createMailDocument({
    ...mail,
    nonce,
    areRemoteImagesAllowed,
    isDark,
    isActualSize,
    fontScale,
  })

  function handleMessage(data: string): void {
    const message = parseMailDocumentMessage(data)
    if (message.type === 'link') onOpenLink(message.url)
    else setLayout(message)
  }

  return (
    <>
      {mail.hasRemoteImages && !areRemoteImagesAllowed && (
        <Banner
          action={{ label: t('showImages'), onPress: () => setAreRemoteImagesAllowed(true) }}
          icon={ImageOff}
          message={t('imagesBlocked')}
          tone="info"
        />
      )}
      <View style={isDark && mail.hasOwnColors && styles.lightPage}>
        <HtmlView
          height={Math.min(Math.max(layout.height, 1), MAX_HEIGHT)}
          html={html}
          label={t('body')}
          onMessage={handleMessage}
        />
      </View>
      {layout.isWide && (
        <Button
          icon={isActualSize ? Minimize2 : Maximize2}
          label={t(isActualSize ? 'fitToScreen' : 'actualSize')}
          onPress={() => setIsActualSize(!isActualSize)}
          size="small"
          style={styles.sizeButton}
          variant="secondary"
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  lightPage: {
    backgroundColor: palettes.light.surface,
    borderRadius: radius.lg,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
  },
  sizeButton: { alignSelf: 'center' },
})
