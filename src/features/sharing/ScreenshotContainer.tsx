import { randomUUID } from 'expo-crypto'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dimensions } from 'react-native'

import type { Mail } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { USER_CACHE_DIRECTORY } from '@/device/file-storage'
import { useServices } from '@/device/services'
import { createMailDocument } from '@/features/reader/mail-document'
import { toSafeFileName } from '@/features/viewer/viewer-model'

import { createScreenshotBody } from './screenshot-body'
import type { Size } from './screenshot-model'
import { ScreenshotView } from './ScreenshotView'
import { usePageCapture } from './use-page-capture'

const SHEET_HORIZONTAL_INSET = 42

/** Returns a size that stays wholly on screen in the sheet, beside its padding and controls. */
function getTileSize(): Size {
  const { width, height } = Dimensions.get('window')
  return {
    width: Math.floor(Math.min(width - SHEET_HORIZONTAL_INSET, 390)),
    height: Math.floor(height * 0.5),
  }
}

interface ScreenshotContainerProps {
  mail: Mail
  onShareLink: () => void
  onClose: () => void
}

/** Renders the whole of `mail` to a PNG, and then opens the system share sheet with it. */
export function ScreenshotContainer({
  mail,
  onShareLink,
  onClose,
}: ScreenshotContainerProps): ReactElement {
  const { t } = useTranslation('sharing')
  const { files, shareSheet } = useServices()
  const [tileSize] = useState(getTileSize)
  const [nonce] = useState(randomUUID)
  const bodyHtml = createScreenshotBody(mail)

  async function shareScreenshot(png: Uint8Array): Promise<void> {
    const name = toSafeFileName(`${mail.subject || t('screenshot.title')}.png`)
    const path = `${USER_CACHE_DIRECTORY}/screenshots/${mail.id}/${name}`
    await files.writeBytes(path, png)
    await shareSheet.shareFile({ path, mime: 'image/png' })
  }

  const capture = usePageCapture({
    tileSize,
    createDocument: (offsetTop) => createMailDocument({ ...mail, bodyHtml, nonce, offsetTop }),
    onCaptured(png) {
      onClose()
      shareScreenshot(png).catch(() => showToast({ message: t('screenshot.failed') }))
    },
  })
  return (
    <ScreenshotView {...capture} onClose={onClose} onShareLink={onShareLink} tileSize={tileSize} />
  )
}
