import { captureRef } from 'react-native-view-shot'

import type { CaptureView } from '../view-capture'

export const captureNativeView: CaptureView = (view) =>
  captureRef(view, { format: 'png', result: 'data-uri' })
