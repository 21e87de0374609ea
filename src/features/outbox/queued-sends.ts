import { randomUUID } from 'expo-crypto'

import type { Composition } from '@/api/generated'
import { resumeUpload } from '@/features/uploads/upload-queue'
import { createRecordStore } from '@/storage/record-store'

import { discardDraft, localDrafts, saveLocalDraft } from './local-drafts'

export const UNDO_PERIOD_MS = 5000

/** A send that the server has not yet confirmed. */
export interface QueuedSend {
  /** The idempotency key of every request for this send. */
  id: string
  draftId: string
  composition: Composition
  createdAt: string
  /** The end of the undo period, in epoch milliseconds. */
  releaseTimeMs: number
  /** A request has left without an answer, so the server may already have the send. */
  isSubmitted: boolean
  /** The last request got no answer or a temporary error. */
  isDelayed?: boolean
  /** The code of the refusal that stops the send until the user acts. */
  refusalCode?: string
}

export const queuedSends = createRecordStore<QueuedSend>('outbox')

export function getQueuedSend(id: string): QueuedSend | undefined {
  return queuedSends.useRecords.getState()[id]
}

export function listQueuedSends(records = queuedSends.useRecords.getState()): QueuedSend[] {
  return Object.values(records).sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  )
}

export async function updateQueuedSend(id: string, changes: Partial<QueuedSend>): Promise<void> {
  const send = getQueuedSend(id)
  if (send) await queuedSends.putRecord(id, { ...send, ...changes })
}

/** Replaces a draft with a send, and resolves to the send's ID once it would survive a restart. */
export async function queueSend(draftId: string, composition: Composition): Promise<string> {
  const id = randomUUID()
  const createdAt = new Date().toISOString()
  const releaseTimeMs = Date.now() + UNDO_PERIOD_MS
  try {
    await queuedSends.putRecord(id, {
      id,
      draftId,
      composition,
      createdAt,
      releaseTimeMs,
      isSubmitted: false,
    })
    await localDrafts.removeRecord(draftId)
  } catch (error) {
    // The caller keeps the composer open, so this copy must not be sent as well.
    await queuedSends.removeRecord(id)
    throw error
  }
  return id
}

/** Turns a send back into its draft and resolves to the draft's ID, or to null if it is too late. */
export async function recallQueuedSend(id: string): Promise<string | null> {
  const send = getQueuedSend(id)
  if (!send || send.isSubmitted) return null
  await Promise.all([saveLocalDraft(send.draftId, send.composition), queuedSends.removeRecord(id)])
  return send.draftId
}

export async function discardQueuedSend(id: string): Promise<void> {
  const send = getQueuedSend(id)
  if (send)
    await Promise.all([discardDraft(send.draftId, send.composition), queuedSends.removeRecord(id)])
}

export async function retryQueuedSend(id: string): Promise<void> {
  const attachments = getQueuedSend(id)?.composition.attachments ?? []
  await Promise.all(attachments.map((attachment) => resumeUpload(attachment.id)))
  await updateQueuedSend(id, { refusalCode: undefined, isDelayed: false })
}

/** Ends every undo period, because the system may suspend an app that leaves the foreground. */
export async function releaseQueuedSends(): Promise<void> {
  const undoableSends = listQueuedSends().filter(({ releaseTimeMs }) => releaseTimeMs > Date.now())
  await Promise.all(undoableSends.map(({ id }) => updateQueuedSend(id, { releaseTimeMs: 0 })))
}
