import type { Folder, MailSummary } from '@/api/generated'
import { getDraftQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { enqueueMutation } from '@/api/offline-mutations'

import { resolveUploadIds } from './attachment-uploads'
import { getLocalDraft, type LocalDraft, localDrafts } from './local-drafts'
import { queuedSends } from './queued-sends'

const MAX_SNIPPET_LENGTH = 160

function toSnippet(bodyHtml: string): string {
  const text = bodyHtml.replace(/<(br|\/div|\/li)>/g, ' ').replace(/<[^>]*>/g, '')
  const decoded = text
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&amp;', '&')
  return decoded.replace(/\s+/g, ' ').trim().slice(0, MAX_SNIPPET_LENGTH)
}

function toSummary({ id, composition, updatedAt }: LocalDraft, folder: Folder): MailSummary {
  return {
    id,
    accountId: folder.accountId,
    folderId: folder.id,
    folder: 'drafts',
    from: '',
    fromName: '',
    to: composition.to,
    subject: composition.subject,
    snippet: toSnippet(composition.bodyHtml),
    receivedAt: updatedAt,
    read: true,
    starred: false,
    draft: true,
    hasAttachments: composition.attachments.length > 0,
  }
}

/**
 * Returns the rows of `folder` as this device knows them. Drafts that were sent or discarded are left
 * out, and in Drafts, unsynced ones come first. `folders` holds the folders of every account.
 */
export function useRowsWithLocalDrafts(
  rows: MailSummary[],
  folder: Folder | undefined,
  folders: Folder[],
): MailSummary[] {
  const drafts = localDrafts.useRecords()
  const sends = queuedSends.useRecords()

  const sentIds = Object.values(sends).map(({ draftId }) => draftId)
  const remainingRows = rows.filter(
    ({ id }) => !sentIds.includes(id) && drafts[id]?.state !== 'deleted',
  )
  if (folder?.role !== 'drafts') return remainingRows

  // The draft of a removed account shows in every account.
  const isInFolder = ({ composition: { accountId } }: LocalDraft): boolean =>
    accountId === folder.accountId || !folders.some((other) => other.accountId === accountId)
  const localRows = Object.values(drafts)
    .filter((draft) => draft.state !== 'deleted' && isInFolder(draft))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
    .map((draft) => toSummary(draft, folder))
  return [...localRows, ...remainingRows.filter(({ id }) => !drafts[id])]
}

/** Queues the save of each unsynced draft in `mails` ahead of a triage action, which needs it on the server. */
export function queueDraftSaves(
  mails: MailSummary[],
  { leavesFolder }: { leavesFolder: boolean },
): void {
  for (const { id } of mails) {
    const draft = getLocalDraft(id)
    if (!draft) continue
    const options = { path: { id }, body: resolveUploadIds(draft.composition) }
    void enqueueMutation({
      operation: 'saveDraft',
      options,
      topics: ['mails'],
      updateCache: (client) =>
        client.setQueryData(getDraftQueryKey({ path: { id } }), options.body),
    })
    if (leavesFolder) void localDrafts.removeRecord(id)
  }
}
