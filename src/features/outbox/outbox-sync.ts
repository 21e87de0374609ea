import { getErrorCode, isTransientError } from '@/api/api-error'
import { createFetch } from '@/api/client'
import { deleteDraft, saveDraft, sendMail } from '@/api/generated'
import { getDraftQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { listPendingMutations } from '@/api/pending-mutations'
import { invalidateTopic, queryClient } from '@/api/query-client'
import { listUploads, removeUpload } from '@/features/uploads/upload-queue'

import { getUploadState, resolveUploadIds } from './attachment-uploads'
import { getLocalDraft, type LocalDraft, localDrafts, useOpenComposerCount } from './local-drafts'
import { getQueuedSend, listQueuedSends, queuedSends, updateQueuedSend } from './queued-sends'

/** The server encodes and stores up to 50 MB before it answers. */
export const SEND_TIMEOUT_MS = 120_000

/**
 * Submits the due sends, then uploads the changed drafts, one request at a time: a draft's save can
 * therefore not overtake its send. Resolves to false if a temporary error left work undone.
 */
export async function syncOutbox(signal: AbortSignal): Promise<boolean> {
  // An older save that waits in the mutation queue must not overwrite a newer one.
  if (listPendingMutations().some(({ operation }) => operation === 'saveDraft')) return false
  const tasks = [
    ...listQueuedSends().map(
      ({ id }) =>
        () =>
          submitSend(id, signal),
    ),
    ...Object.keys(localDrafts.useRecords.getState()).map((id) => () => syncDraft(id, signal)),
  ]
  let isComplete = true
  for (const runTask of tasks) {
    if (signal.aborted) return false
    if (!(await runTask())) isComplete = false
  }
  if (!signal.aborted && useOpenComposerCount.getState() === 0) await removeUnusedRecords()
  return isComplete
}

async function submitSend(id: string, signal: AbortSignal): Promise<boolean> {
  const send = getQueuedSend(id)
  if (!send || send.refusalCode || send.releaseTimeMs > Date.now()) return true
  const uploadState = getUploadState(send.composition)
  if (uploadState === 'failed') await updateQueuedSend(id, { refusalCode: 'uploadFailed' })
  if (uploadState !== 'done') return true

  await updateQueuedSend(id, { isSubmitted: true })
  const body = { composition: resolveUploadIds(send.composition), draftId: send.draftId }
  try {
    await sendMail({ path: { id }, body, signal, fetch: createFetch(SEND_TIMEOUT_MS) })
  } catch (error) {
    const code = getErrorCode(error)
    const isRefusal = code === 'dailySendLimit' || (code !== undefined && !isTransientError(error))
    if (signal.aborted) return false
    await updateQueuedSend(
      id,
      isRefusal ? { isSubmitted: false, refusalCode: code } : { isDelayed: true },
    )
    return isRefusal
  }
  await queuedSends.removeRecord(id)
  void invalidateTopic('outbox')
  void invalidateTopic('mails')
  return true
}

async function syncDraft(id: string, signal: AbortSignal): Promise<boolean> {
  const draft = getLocalDraft(id)
  if (!draft || !needsUpload(draft)) return true
  const composition = resolveUploadIds(draft.composition)
  const isDeleted = draft.state === 'deleted'
  const hasAllFiles = getUploadState(draft.composition) === 'done'
  let state: LocalDraft['state'] = hasAllFiles ? 'synced' : 'syncedText'
  try {
    if (isDeleted) await deleteDraft({ path: { id }, signal })
    else await saveDraft({ path: { id }, body: composition, signal })
  } catch (error) {
    if (signal.aborted || isTransientError(error)) return false
    state = 'refused'
  }
  // The user may have edited, sent or discarded the draft during the request.
  if (getLocalDraft(id) !== draft) return true
  if (!isDeleted) queryClient.setQueryData(getDraftQueryKey({ path: { id } }), composition)
  await (isDeleted ? localDrafts.removeRecord(id) : localDrafts.putRecord(id, { ...draft, state }))
  void invalidateTopic('mails')
  return true
}

function needsUpload({ state, composition }: LocalDraft): boolean {
  if (state === 'syncedText') return getUploadState(composition) === 'done'
  return state === 'changed' || state === 'deleted'
}

async function removeUnusedRecords(): Promise<void> {
  const drafts = Object.values(localDrafts.useRecords.getState())
  const owners = [...drafts.filter(({ state }) => state !== 'synced'), ...listQueuedSends()]
  const usedIds = new Set(
    owners.flatMap(({ composition }) => composition.attachments.map(({ id }) => id)),
  )
  await Promise.all([
    ...drafts
      .filter(({ state }) => state === 'synced')
      .map(({ id }) => localDrafts.removeRecord(id)),
    ...listUploads('composer')
      .filter(({ id }) => !usedIds.has(id))
      .map(({ id }) => removeUpload(id)),
  ])
}
