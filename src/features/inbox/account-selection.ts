import { useQuery } from '@tanstack/react-query'

import type { Account } from '@/api/generated'
import { listAccountsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { createUserStore } from '@/storage/user-store'

export const ALL_INBOXES = 'all'

const useSelectionStore = createUserStore<{ accountId: string | null }>('account-selection', {
  accountId: null,
})

interface AccountSelection {
  accounts: Account[]
  /** Undefined for "All inboxes", and until the accounts are loaded. */
  account: Account | undefined
  isAllInboxes: boolean
}

/** `accountId` is an account's ID or `ALL_INBOXES`. The choice survives a restart. */
export function selectAccount(accountId: string): void {
  useSelectionStore.setState({ accountId })
}

/** Falls back to the home account, which is listed first, when the selected one is removed. */
export function useAccountSelection(): AccountSelection {
  const accountId = useSelectionStore((state) => state.accountId)
  const accounts = useQuery(listAccountsOptions()).data?.items ?? []
  const isAllInboxes = accountId === ALL_INBOXES && accounts.length > 1
  const account = isAllInboxes
    ? undefined
    : (accounts.find(({ id }) => id === accountId) ?? accounts[0])
  return { accounts, account, isAllInboxes }
}
