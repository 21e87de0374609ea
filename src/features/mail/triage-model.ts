import type { Folder, FolderRole, MailSummary, TriageAction, TriageRequest } from '@/api/generated'
import { splitIntoBatches } from '@/lib/batches'

/** The API's limit on `mailIds` in one request. */
const MAX_REQUEST_MAIL_COUNT = 1000

/** The state of one mail on both sides of an action. `after` is undefined for a deletion. */
export interface MailChange {
  before: MailSummary
  after: MailSummary | undefined
}

export interface TriagePlan {
  changes: MailChange[]
  requests: TriageRequest[]
}

export type TriageCommand = Omit<TriageRequest, 'mailIds'>

type FlagAction = 'markRead' | 'markUnread' | 'star' | 'unstar'

const flagActions: Record<FlagAction, { flags: Partial<MailSummary>; inverse: FlagAction }> = {
  markRead: { flags: { read: true }, inverse: 'markUnread' },
  markUnread: { flags: { read: false }, inverse: 'markRead' },
  star: { flags: { starred: true }, inverse: 'unstar' },
  unstar: { flags: { starred: false }, inverse: 'star' },
}

const targetRoles: Partial<Record<TriageAction, FolderRole>> = {
  archive: 'archive',
  trash: 'trash',
  spam: 'spam',
  notSpam: 'inbox',
}

export function isFlagAction(action: TriageAction): action is FlagAction {
  return action in flagActions
}

function applyCommand(
  mail: MailSummary,
  { action, folderId }: TriageCommand,
  folders: Folder[],
): MailSummary | undefined {
  if (action === 'deleteForever') return undefined
  if (isFlagAction(action)) return { ...mail, ...flagActions[action].flags }

  const role = targetRoles[action]
  const target = folders.find(
    (folder) =>
      folder.id === folderId || (folder.accountId === mail.accountId && folder.role === role),
  )
  // Only the server knows where `restore` leads, so the mail is in no list until the refetch.
  return { ...mail, folderId: target?.id ?? '', folder: target?.role ?? role ?? 'custom' }
}

function hasEffect({ before, after }: MailChange): boolean {
  return (
    before.folderId !== after?.folderId ||
    before.read !== after.read ||
    before.starred !== after.starred
  )
}

function createRequests(changes: MailChange[], command: TriageCommand): TriageRequest[] {
  return splitIntoBatches(changes, MAX_REQUEST_MAIL_COUNT).map((batch) => ({
    ...command,
    mailIds: batch.map(({ before }) => before.id),
  }))
}

/** Plans `command` for those of `mails` that it changes. `folders` spans all of their accounts. */
export function planTriage(
  mails: MailSummary[],
  command: TriageCommand,
  folders: Folder[],
): TriagePlan {
  const changes = mails
    .map((mail) => ({ before: mail, after: applyCommand(mail, command, folders) }))
    .filter(hasEffect)
  return { changes, requests: createRequests(changes, command) }
}

/** Plans the reversal of `changes`, which `action` made. Each mail returns to its own folder. */
export function planUndo(changes: MailChange[], action: TriageAction): TriagePlan {
  const reversals = changes.flatMap(({ before, after }) =>
    after ? [{ before: after, after: before }] : [],
  )
  if (isFlagAction(action)) {
    return {
      changes: reversals,
      requests: createRequests(reversals, { action: flagActions[action].inverse }),
    }
  }
  const folderIds = [...new Set(reversals.map(({ after }) => after.folderId))]
  const requests = folderIds.flatMap((folderId) =>
    createRequests(
      reversals.filter(({ after }) => after.folderId === folderId),
      { action: 'move', folderId },
    ),
  )
  return { changes: reversals, requests }
}

export function getReadAction(mails: MailSummary[]): TriageAction {
  return mails.some(({ read }) => !read) ? 'markRead' : 'markUnread'
}

export function getStarAction(mails: MailSummary[]): TriageAction {
  return mails.some(({ starred }) => !starred) ? 'star' : 'unstar'
}

export function getDeleteAction(mails: MailSummary[]): TriageAction {
  return mails.every(({ folder }) => folder === 'trash') ? 'deleteForever' : 'trash'
}

/** Returns the actions that file all of `mails` elsewhere, the most likely first. */
export function listFilingActions(mails: MailSummary[]): TriageAction[] {
  const areAllIn = (role: FolderRole): boolean => mails.every(({ folder }) => folder === role)
  // An unsent draft only goes to Trash and back.
  const canFile = !mails.some(({ draft }) => draft)
  const isOneAccount = new Set(mails.map(({ accountId }) => accountId)).size === 1
  const availability: [TriageAction, boolean][] = [
    ['restore', areAllIn('trash')],
    ['notSpam', areAllIn('spam')],
    ['archive', canFile && !areAllIn('archive')],
    ['move', canFile && isOneAccount],
    ['spam', canFile && !areAllIn('spam') && !areAllIn('sent')],
  ]
  return availability.filter(([, isAvailable]) => isAvailable).map(([action]) => action)
}

export function listMoveTargets(mails: MailSummary[], folders: Folder[]): Folder[] {
  return folders.filter(
    (folder) =>
      folder.role !== 'drafts' &&
      mails.every(({ accountId }) => accountId === folder.accountId) &&
      mails.some(({ folderId }) => folderId !== folder.id),
  )
}
