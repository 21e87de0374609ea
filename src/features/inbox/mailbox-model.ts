import type { TFunction } from 'i18next'

import type { Account, Folder, FolderRole, MailSummary } from '@/api/generated'
import { getFolderName } from '@/features/mail/mail-labels'
import type { MailSource } from '@/features/mail/mail-list-query'
import type { ListState } from '@/lib/list-state'
import { getDomain } from '@/lib/mail-address'

/** A list that a chip selects: a folder, the starred mail, or the Inbox of all accounts. */
export interface Mailbox {
  id: string
  role: FolderRole | 'starred'
  unreadCount: number
  source: MailSource
  folder?: Folder
}

export interface MailList {
  /** Changes with the source of the rows, so that a different list starts at its top. */
  key?: string
  mails: MailSummary[]
  state: ListState
  /** The search text that produced the rows. */
  query?: string
  isOfflineSearch?: boolean
}

const rolesWithCount: FolderRole[] = ['inbox', 'spam', 'archive', 'custom']

function toMailbox(folder: Folder): Mailbox {
  return {
    id: folder.id,
    role: folder.role,
    unreadCount: rolesWithCount.includes(folder.role) ? folder.unreadCount : 0,
    source: { kind: 'folder', folderId: folder.id },
    folder,
  }
}

function createStarredMailbox(accountId: string | undefined): Mailbox {
  return { id: 'starred', role: 'starred', unreadCount: 0, source: { kind: 'starred', accountId } }
}

/** Returns the mailboxes of one account, Inbox first, or none until `folders` has its folders. */
export function listAccountMailboxes(accountId: string | undefined, folders: Folder[]): Mailbox[] {
  const mailboxes = folders.filter((folder) => folder.accountId === accountId).map(toMailbox)
  if (mailboxes.length === 0) return []
  return [
    ...mailboxes.filter(({ role }) => role !== 'custom'),
    createStarredMailbox(accountId),
    ...mailboxes.filter(({ role }) => role === 'custom'),
  ]
}

export function listCombinedMailboxes(accounts: Account[]): Mailbox[] {
  const unreadCount = accounts.reduce((sum, account) => sum + account.unreadCount, 0)
  return [
    { id: 'inbox', role: 'inbox', unreadCount, source: { kind: 'allInboxes' } },
    createStarredMailbox(undefined),
  ]
}

export function getMailboxName(t: TFunction<'mail'>, { role, folder }: Mailbox): string {
  return role === 'starred' ? t('starred') : getFolderName(t, { role, name: folder?.name ?? '' })
}

/** Names a row's account by its domain, or by its address if another account shares the domain. */
export function getAccountTag(accountId: string, accounts: Account[]): string | undefined {
  const address = accounts.find(({ id }) => id === accountId)?.address
  if (!address) return undefined
  const domain = getDomain(address)
  const sameDomainCount = accounts.filter((account) => getDomain(account.address) === domain).length
  return sameDomainCount > 1 ? address : domain
}
