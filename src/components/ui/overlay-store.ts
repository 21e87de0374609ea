import type { ReactElement } from 'react'
import { create } from 'zustand'

import { hideToast } from './toast-store'

/**
 * Sheets and dialogs by ID, bottom first. They are views above the navigator, not native modals,
 * because iOS cannot present a picker or share sheet while a modal is being dismissed.
 */
export const useOverlayStore = create<{ overlays: ReadonlyMap<string, ReactElement> }>(() => ({
  overlays: new Map(),
}))

export function setOverlay(id: string, element: ReactElement): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, element) }))
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: new Map([...overlays].filter(([overlayId]) => overlayId !== id)),
  }))
}

export function resetOverlays(): void {
  useOverlayStore.setState({ overlays: new Map() })
  hideToast()
}
