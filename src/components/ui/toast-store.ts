import { create } from 'zustand'

import { i18n } from '@/i18n/i18n'

import type { Action } from './action'

export interface ToastOptions {
  message: string
  action?: Action
  durationMs?: number
}

export const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }))

/** Shows a toast in place of the current one. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast })
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: i18n.t('undo'), onPress: onUndo } })
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}
