import type { DeviceServices } from '@/device/services'

import { createStandInServices } from '../stand-ins/services'
import { previewFilePickers, previewFileStorage, previewShareSheet } from './files'
import { PreviewHtmlView } from './html-view'
import { previewMedia } from './media'
import { previewMicrophone } from './microphone'
import { capturePreviewView } from './view-capture'

const standIns = createStandInServices()

/** The shared stand-ins, with those that a browser can do better replaced. */
export const previewServices: DeviceServices = {
  ...standIns,
  captureView: capturePreviewView,
  clipboard: { setText: (text) => navigator.clipboard.writeText(text) },
  deviceName: 'Browser preview',
  files: previewFileStorage,
  HtmlView: PreviewHtmlView,
  links: { ...standIns.links, openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
  media: previewMedia,
  microphone: previewMicrophone,
  pickers: previewFilePickers,
  shareSheet: previewShareSheet,
}
