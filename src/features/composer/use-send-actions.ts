import { router } from 'expo-router'
import { randomUUID } from 'expo-crypto'
import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'

import { getErrorCode } from '@/api/api-error'
import { createFetch } from '@/api/client'
import { useIsOnline } from '@/api/connectivity'
import { type Composition, sendViaMessenger } from '@/api/generated'
import { confirmAction } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import { getUploadState, resolveUploadIds } from '@/features/outbox/attachment-uploads'
import { discardDraft } from '@/features/outbox/local-drafts'
import { editQueuedSend } from '@/features/outbox/outbox-actions'
import { toRefusalCode } from '@/features/outbox/outbox-model'
import { SEND_TIMEOUT_MS } from '@/features/outbox/outbox-sync'
import { queueSend, UNDO_PERIOD_MS } from '@/features/outbox/queued-sends'
import { i18n } from '@/i18n/i18n'

import { findSendProblem, isBlank, listRecipients } from './composer-model'
import type { Draft } from './use-draft'
import { showSaveFailure } from './use-draft-saving'

export interface SendActions {
  errorMessage?: string
  isSharing: boolean
  onSend: () => void
  onSendViaMessenger: () => void
}

type ReportProblem = (message: string) => void

function confirmBlankMail(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('composer:emptyMail.title'),
    message: i18n.t('composer:emptyMail.message'),
    confirmLabel: i18n.t('composer:send'),
  })
}

async function sendDraft(
  draft: Draft,
  isOnline: boolean,
  reportProblem: ReportProblem,
): Promise<boolean> {
  const composition = draft.getSnapshot()
  const problem =
    findSendProblem(composition) ??
    (getUploadState(composition) === 'failed' ? 'uploadFailed' : null)
  if (problem) reportProblem(i18n.t(`outbox:refusals.${problem}`))
  if (problem || (isBlank(composition) && !(await confirmBlankMail()))) return false

  draft.setSavingEnabled(false)
  const sendId = await queueSend(draft.id, composition).catch(() => null)
  if (sendId === null) {
    draft.setSavingEnabled(true)
    showSaveFailure()
    return false
  }
  router.back()
  showToast({
    message: i18n.t(isOnline ? 'composer:sending' : 'composer:queuedOffline'),
    action: { label: i18n.t('undo'), onPress: () => void editQueuedSend(sendId) },
    durationMs: UNDO_PERIOD_MS,
  })
  return true
}

function findMessengerProblem(composition: Composition, isOnline: boolean): string | null {
  if (isBlank(composition)) return i18n.t('composer:messenger.empty')
  if (!isOnline) return i18n.t('composer:messenger.offline')
  return getUploadState(composition) === 'done' ? null : i18n.t('composer:messenger.uploading')
}

function useMessengerSend(
  draft: Draft,
  reportProblem: ReportProblem,
): { isSharing: boolean; shareDraft: () => void } {
  const { shareSheet } = useServices()
  const isOnline = useIsOnline()
  // A retry of the same content repeats its ID, so that Sent gets one copy.
  const requestRef = useRef({ id: '', json: '' })
  const { mutate, isPending } = useMutation({
    mutationFn: async (composition: Composition) => {
      const json = JSON.stringify(composition)
      if (requestRef.current.json !== json) requestRef.current = { id: randomUUID(), json }
      // A mail with recipients stays open, because the link does not reach them.
      const keepsDraft = listRecipients(composition).length > 0
      const { data: link } = await sendViaMessenger({
        path: { id: requestRef.current.id },
        body: {
          composition: resolveUploadIds(composition),
          draftId: keepsDraft ? undefined : draft.id,
        },
        fetch: createFetch(SEND_TIMEOUT_MS),
      })
      if (!keepsDraft) {
        draft.setSavingEnabled(false)
        await discardDraft(draft.id, composition)
      }
      await shareSheet.shareLink({ url: link.url, title: composition.subject })
      return keepsDraft
    },
    onError: (error) => {
      draft.setSavingEnabled(true)
      reportProblem(i18n.t(`outbox:refusals.${toRefusalCode(getErrorCode(error))}`))
    },
  })

  function shareDraft(): void {
    const composition = draft.getSnapshot()
    const problem = findMessengerProblem(composition, isOnline)
    if (problem) return reportProblem(problem)
    mutate(composition, {
      onSuccess: (keepsDraft) => {
        if (!keepsDraft) router.back()
        showToast({
          message: i18n.t(`composer:messenger.${keepsDraft ? 'recipientsPending' : 'keptInSent'}`),
        })
      },
    })
  }
  return { isSharing: isPending, shareDraft }
}

export function useSendActions(draft: Draft): SendActions {
  const isOnline = useIsOnline()
  const isSendingRef = useRef(false)
  // A problem is shown until the next edit.
  const [problem, setProblem] = useState<{ message: string; composition: Composition } | null>(null)
  function reportProblem(message: string): void {
    const composition = draft.getSnapshot()
    draft.updateContent(() => ({ composition, recipientInput: null }))
    setProblem({ message, composition })
  }
  const { isSharing, shareDraft } = useMessengerSend(draft, reportProblem)

  async function sendOnce(): Promise<void> {
    if (isSendingRef.current) return
    isSendingRef.current = true
    const isQueued = await sendDraft(draft, isOnline, reportProblem)
    if (!isQueued) isSendingRef.current = false
  }

  return {
    errorMessage: problem?.composition === draft.composition ? problem.message : undefined,
    isSharing,
    onSend: () => void sendOnce(),
    onSendViaMessenger: shareDraft,
  }
}
