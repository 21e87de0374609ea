import Camera from 'lucide-react-native/icons/camera'
import Folder from 'lucide-react-native/icons/folder'
import Images from 'lucide-react-native/icons/images'

import type { IconAction } from '@/components/ui/action'
import { confirmAction } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import type { PickedFile, PickOptions, PickResult } from '@/device/file-pickers'
import type { Links } from '@/device/links'
import { useServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

const sources = {
  documents: { icon: Folder, picker: 'pickDocuments' },
  photos: { icon: Images, picker: 'pickPhotos' },
  camera: { icon: Camera, picker: 'takePhoto' },
} as const

export type PickSource = keyof typeof sources

type PickFiles = (
  source: PickSource,
  options?: PickOptions & { imagesOnly?: boolean; mimeTypes?: string[] },
) => Promise<PickedFile[]>

/** Returns one action sheet row for each source of files. */
export function getPickActions(onSelect: (source: PickSource) => void): IconAction[] {
  return (Object.keys(sources) as PickSource[]).map((source) => ({
    icon: sources[source].icon,
    label: i18n.t(`uploads:sources.${source}`),
    onPress: () => onSelect(source),
  }))
}

async function offerCameraSettings(links: Links): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('uploads:cameraDenied.title'),
    message: i18n.t('uploads:cameraDenied.message'),
    confirmLabel: i18n.t('grantAccess'),
  })
  if (isConfirmed) await links.openSettings()
}

/** The returned function explains a denial or failure to the user, and then gives no files. */
export function usePickFiles(): PickFiles {
  const { links, pickers } = useServices()
  return async (source, options) => {
    const openPicker: (options?: PickOptions) => Promise<PickResult> =
      pickers[sources[source].picker]
    const result = await openPicker(options).catch(() => null)
    if (result?.status === 'picked') return result.files
    if (result) await offerCameraSettings(links)
    else showToast({ message: i18n.t('uploads:pickFailed') })
    return []
  }
}
