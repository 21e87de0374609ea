import * as ExpoHaptics from 'expo-haptics'

import type { HapticFeedback, Haptics } from '../haptics'

const players: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
}

export const nativeHaptics: Haptics = {
  play: (feedback) => void players[feedback](),
}
