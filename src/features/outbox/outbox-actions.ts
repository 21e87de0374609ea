import { router } from 'expo-router'

import { showErrorToast } from '@/api/error-message'
import { discardSend, recallSend, retrySend } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { confirmAction } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'

import type { OutboxItem } from './outbox-model'
import { discardQueuedSend, getQueuedSend, recallQueuedSend, retryQueuedSend } from './queued-sends'

async function submitChange(request: Promise<unknown>): Promise<void> {
  await request.catch((error: unknown) => showErrorToast(error, 'outbox'))
  await invalidateTopic('outbox')
}

function showTooLateToast(): void {
  showToast({ message: i18n.t('outbox:errors.sendInProgress') })
}

function openDraft(draftId: string): void {
  router.push({ pathname: '/compose', params: { draftId } })
}

/** Reopens a send that has not left this device. */
export async function editQueuedSend(id: string): Promise<void> {
  const draftId = await recallQueuedSend(id)
  if (draftId === null) showTooLateToast()
  else openDraft(draftId)
}

export function editItem({ id, location }: OutboxItem): Promise<void> {
  if (location === 'device') return editQueuedSend(id)
  return submitChange(recallSend({ path: { id } }).then(({ data }) => openDraft(data.draftId)))
}

export async function retryItem({ id, location, status }: OutboxItem): Promise<void> {
  const isConfirmed =
    status !== 'uncertain' ||
    (await confirmAction({
      title: i18n.t('outbox:sendAgainDialog.title'),
      message: i18n.t('outbox:sendAgainDialog.message'),
      confirmLabel: i18n.t('outbox:sendAgain'),
    }))
  if (!isConfirmed) return
  await (location === 'device' ? retryQueuedSend(id) : submitChange(retrySend({ path: { id } })))
}

export async function discardItem({ id, location, mayBeDelivered }: OutboxItem): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('outbox:discardDialog.title'),
    message: i18n.t(`outbox:discardDialog.${mayBeDelivered ? 'partlySent' : 'unsent'}`),
    confirmLabel: i18n.t('outbox:discard'),
    isDestructive: true,
  })
  if (!isConfirmed) return
  if (location === 'server') return submitChange(discardSend({ path: { id } }))
  // The send may have left while the dialog was open.
  if (getQueuedSend(id)?.isSubmitted === mayBeDelivered) await discardQueuedSend(id)
  else showTooLateToast()
}
