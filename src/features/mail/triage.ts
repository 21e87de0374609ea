import { emptyFolder, type Folder, type MailSummary, type TriageAction } from '@/api/generated'
import { enqueueMutation } from '@/api/offline-mutations'
import { listPendingMutations } from '@/api/pending-mutations'
import { invalidateTopic, queryClient } from '@/api/query-client'
import { confirmAction, showActionSheet } from '@/components/ui/dialogs'
import { showToast, showUndoToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'

import { listCachedFolders, listCachedMails, updateMailCache } from './mail-cache'
import { folderIcons } from './mail-icons'
import { getFolderName } from './mail-labels'
import {
  listMoveTargets,
  planTriage,
  planUndo,
  type TriageCommand,
  type TriagePlan,
} from './triage-model'

const t = i18n.getFixedT(null, 'mail')

function submitPlan({ changes, requests }: TriagePlan): void {
  for (const body of requests) {
    const mailIds = new Set(body.mailIds)
    void enqueueMutation({
      operation: 'triageMails',
      options: { body },
      topics: ['mails', 'folders'],
      updateCache: (client) =>
        updateMailCache(
          client,
          changes.filter(({ before }) => mailIds.has(before.id)),
        ),
    })
  }
}

/** Returns the text of the Undo toast, or undefined for an action that offers no Undo. */
function getUndoMessage(
  { changes }: TriagePlan,
  action: TriageAction,
  folders: Folder[],
): string | undefined {
  const after = changes[0]?.after
  const count = changes.length
  if (!after || action === 'star' || action === 'unstar') return undefined
  if (action === 'markRead') return t('markedRead')
  if (action === 'markUnread') return t('markedUnread')
  if (action === 'restore') return t('restored', { count })
  const name = folders.find(({ id }) => id === after.folderId)?.name ?? ''
  return t('moved', { count, folder: getFolderName(t, { role: after.folder, name }) })
}

interface TriageOptions {
  mails: MailSummary[]
  action: TriageAction
  /** Runs just before the change, and not if the user cancels. */
  onConfirmed?: () => void
}

/** Applies `action` at once and offers Undo. It first asks for a move's target or a deletion's confirmation. */
export async function runTriage({ mails, action, onConfirmed }: TriageOptions): Promise<void> {
  const folders = listCachedFolders(queryClient)

  function applyCommand(command: TriageCommand): void {
    const plan = planTriage(mails, command, folders)
    const message = getUndoMessage(plan, action, folders)
    onConfirmed?.()
    submitPlan(plan)
    if (message) showUndoToast(message, () => submitPlan(planUndo(plan.changes, action)))
  }

  if (action === 'move') {
    showActionSheet({
      title: t('moveTitle'),
      actions: listMoveTargets(mails, folders).map((folder) => ({
        label: getFolderName(t, folder),
        icon: folderIcons[folder.role],
        onPress: () => applyCommand({ action, folderId: folder.id }),
      })),
    })
  } else if (action !== 'deleteForever' || (await confirmDeletion(mails.length))) {
    applyCommand({ action })
  }
}

function confirmDeletion(count: number): Promise<boolean> {
  return confirmAction({
    title: t('deleteForeverTitle', { count }),
    message: t('deleteForeverMessage'),
    confirmLabel: t('actions.deleteForever'),
    isDestructive: true,
  })
}

export function markMailRead(mail: MailSummary): void {
  submitPlan(planTriage([mail], { action: 'markRead' }, []))
}

/** Empties Trash or Spam. It is never queued: a later replay would delete mail that the user has not seen. */
export async function runEmptyFolder(folder: Folder): Promise<void> {
  const names = { folder: getFolderName(t, folder) }
  const isConfirmed = await confirmAction({
    title: t('emptyFolderTitle', names),
    message: t('emptyFolderMessage', names),
    confirmLabel: t('actions.deleteForever'),
    isDestructive: true,
  })
  if (!isConfirmed) return

  // A queued Restore or Undo must reach the server first, or its mail would be deleted too.
  const hasPendingTriage = listPendingMutations().some(
    ({ operation }) => operation === 'triageMails',
  )
  const response =
    !hasPendingTriage && (await emptyFolder({ path: { id: folder.id } }).catch(() => false))
  if (!response) {
    showToast({ message: t('emptyFolderFailed', names) })
    return
  }
  const deletedMails = listCachedMails(queryClient).filter(({ folderId }) => folderId === folder.id)
  updateMailCache(queryClient, planTriage(deletedMails, { action: 'deleteForever' }, []).changes)
  await Promise.all([invalidateTopic('mails'), invalidateTopic('folders')])
}
