import { confirmAction } from '@/components/ui/dialogs'
import { hideToast, showToast, type ToastOptions, useToastStore } from '@/components/ui/toast-store'
import { discardDraft } from '@/features/outbox/local-drafts'
import { i18n } from '@/i18n/i18n'

import type { Draft } from './use-draft'

let savedToast: ToastOptions | undefined

async function confirmDiscard(draft: Draft): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('composer:discardTitle'),
    message: i18n.t('outbox:discardDialog.unsent'),
    confirmLabel: i18n.t('outbox:discard'),
    isDestructive: true,
  })
  if (isConfirmed) await discardDraft(draft.id, draft.getSnapshot())
}

export function showSavedToast(draft: Draft): void {
  savedToast = {
    message: i18n.t('composer:saved'),
    action: { label: i18n.t('outbox:discard'), onPress: () => void confirmDiscard(draft) },
  }
  showToast(savedToast)
}

/** Its Discard must not delete a draft that is open again. Other toasts, such as Undo send, stay. */
export function hideSavedToast(): void {
  if (useToastStore.getState().toast === savedToast) hideToast()
}
