import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { listAccountsOptions, listFoldersOptions } from '@/api/generated/@tanstack/react-query.gen'
import { getListState, type ListState } from '@/lib/list-state'

import { useAccountSelection } from './account-selection'
import { listAccountMailboxes, listCombinedMailboxes, type Mailbox } from './mailbox-model'

interface Mailboxes {
  mailboxes: Mailbox[]
  /** Undefined until the accounts and folders are loaded; `loadState` then tells why. */
  mailbox: Mailbox | undefined
  loadState: ListState
  selectMailbox: (mailboxId: string) => void
}

export function useMailboxes(): Mailboxes {
  const { accounts, account, isAllInboxes } = useAccountSelection()
  const [mailboxId, selectMailbox] = useState<string>()
  const accountsQuery = useQuery(listAccountsOptions())
  const foldersQuery = useQuery({
    ...listFoldersOptions({ path: { id: account?.id ?? '' } }),
    enabled: account !== undefined,
  })
  const mailboxes = isAllInboxes
    ? listCombinedMailboxes(accounts)
    : listAccountMailboxes(account?.id, foldersQuery.data?.items ?? [])
  return {
    mailboxes,
    mailbox: mailboxes.find(({ id }) => id === mailboxId) ?? mailboxes[0],
    loadState: getListState(account ? foldersQuery : accountsQuery),
    selectMailbox,
  }
}
