import type { MailAddress, Send, SendFailure } from '@/api/generated'
import { outbox } from '@/i18n/en/outbox'

import type { UploadState } from './attachment-uploads'
import type { QueuedSend } from './queued-sends'

export type OutboxStatus = keyof typeof outbox.statuses
export type RefusalCode = keyof typeof outbox.refusals

/** One row of the outbox, for a send that is still on this device or already on the server. */
export interface OutboxItem {
  id: string
  location: 'device' | 'server'
  status: OutboxStatus
  subject: string
  recipients: MailAddress[]
  createdAt: string
  refusalCode?: RefusalCode
  failures: SendFailure[]
  /** Some recipient has the mail, or may have it. */
  mayBeDelivered: boolean
  canEdit: boolean
}

export function toRefusalCode(errorCode: string | undefined): RefusalCode {
  return errorCode !== undefined && errorCode in outbox.refusals
    ? (errorCode as RefusalCode)
    : 'unknown'
}

export function needsAttention(status: OutboxStatus): boolean {
  return status === 'failed' || status === 'partlyFailed' || status === 'uncertain'
}

function getDeviceStatus(
  send: QueuedSend,
  uploadState: UploadState,
  isOnline: boolean,
): OutboxStatus {
  if (send.refusalCode) return 'failed'
  if (!isOnline) return 'offline'
  if (uploadState !== 'done') return 'uploading'
  return send.isDelayed ? 'retrying' : 'sending'
}

export function toDeviceItem(
  send: QueuedSend,
  uploadState: UploadState,
  isOnline: boolean,
): OutboxItem {
  const { to, cc, bcc, subject } = send.composition
  return {
    id: send.id,
    location: 'device',
    status: getDeviceStatus(send, uploadState, isOnline),
    subject,
    recipients: [...to, ...cc, ...bcc],
    createdAt: send.createdAt,
    refusalCode: send.refusalCode ? toRefusalCode(send.refusalCode) : undefined,
    failures: [],
    mayBeDelivered: send.isSubmitted,
    canEdit: !send.isSubmitted,
  }
}

function getServerStatus({ state, failures, deliveredCount }: Send): OutboxStatus {
  if (state === 'uncertain') return 'uncertain'
  if (state === 'failed') return deliveredCount > 0 ? 'partlyFailed' : 'failed'
  return state === 'waiting' && failures.length > 0 ? 'retrying' : 'sending'
}

export function toServerItem(send: Send): OutboxItem {
  const status = getServerStatus(send)
  return {
    id: send.id,
    location: 'server',
    status,
    subject: send.subject,
    recipients: send.recipients,
    createdAt: send.createdAt,
    failures: status === 'sending' ? [] : send.failures,
    mayBeDelivered: send.deliveredCount > 0 || status === 'uncertain',
    canEdit: status !== 'sending',
  }
}

/** Lists both kinds newest first. The server's row wins over a send whose answer was lost. */
export function mergeItems(deviceItems: OutboxItem[], serverItems: OutboxItem[]): OutboxItem[] {
  const unconfirmed = deviceItems.filter(({ id }) => !serverItems.some((item) => item.id === id))
  return [...unconfirmed, ...serverItems].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  )
}

/** Joins the addresses that failed for the same reason and with the same server reply. */
export function groupFailures(failures: SendFailure[]): SendFailure[] {
  const groups = new Map<string, SendFailure>()
  for (const failure of failures) {
    const key = `${failure.reason} ${failure.serverReply}`
    const group = groups.get(key)
    groups.set(key, group ? { ...group, address: `${group.address}, ${failure.address}` } : failure)
  }
  return [...groups.values()]
}
