import type { View } from 'react-native'

/** Resolves to a PNG data URL of `view`, which must be on screen and not collapsable. */
export type CaptureView = (view: View) => Promise<string>
