import { router } from 'expo-router'

import { showErrorToast } from '@/api/error-message'
import { type Account, syncAccount } from '@/api/generated'
import { listAccountsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/api/query-client'
import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'

export function openAddAccount(): void {
  router.push('/accounts/new')
}

export function openConnection({ id }: Account): void {
  router.push(`/accounts/${id}/connection`)
}

/** Asks the server to check the provider now. The outcome arrives as a live event. */
export async function retryAccount({ id }: Account): Promise<void> {
  try {
    await syncAccount({ path: { id } })
    showToast({ message: i18n.t('accounts:checking') })
  } catch (error) {
    showErrorToast(error, 'accounts')
  }
}

/** Puts a saved account into the cached list, so that the next screen shows it before any refetch. */
export function storeAccount(account: Account): void {
  queryClient.setQueryData(listAccountsOptions().queryKey, (list) => {
    const items = list?.items ?? []
    const isListed = items.some(({ id }) => id === account.id)
    return {
      items: isListed
        ? items.map((listed) => (listed.id === account.id ? account : listed))
        : [...items, account],
    }
  })
}
