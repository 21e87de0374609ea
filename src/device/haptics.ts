export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error'

export interface Haptics {
  play: (feedback: HapticFeedback) => void
}
